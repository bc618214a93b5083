import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/components/Card';
import { ErrorText } from '@/components/FormRow';
import { SwitchRow } from '@/components/SwitchRow';
import { type TimeRange, validateTimeRange } from '@/domain/reminders/schedule';
import { useAppState, useRuntime } from '@/store/hooks';
import { updateSettings } from '@/store/preferences';
import { CARD_PADDING, SPACING } from '@/theme/metrics';
import { TimeRangeFields } from '@/features/reminders/TimeRangeFields';

export function QuietHoursCard(): ReactNode {
  const runtime = useRuntime();
  const { quietEnabled, quietStart, quietEnd } = useAppState((state) => state.settings);
  // Times that are invalid or still being written. The next change applies to them.
  const [draft, setDraft] = useState<TimeRange | null>(null);
  const isFocused = useIsFocused();
  const range = draft ?? { start: quietStart, end: quietEnd };
  const validation = validateTimeRange(range);
  if (!validation.isValid && !isFocused) setDraft(null);

  async function saveRange(newRange: TimeRange): Promise<void> {
    setDraft(newRange);
    if (!validateTimeRange(newRange).isValid) return;
    await updateSettings(runtime, { quietStart: newRange.start, quietEnd: newRange.end });
    setDraft((current) => (current === newRange ? null : current));
  }

  function saveEnabled(isEnabled: boolean): Promise<boolean> {
    if (!validation.isValid) setDraft(null);
    return updateSettings(runtime, { quietEnabled: isEnabled });
  }

  return (
    <ListCard>
      <View>
        <SwitchRow
          icon="moon-outline"
          title="Quiet hours"
          subtitle={quietEnabled ? 'No reminders in this period' : 'Off'}
          value={quietEnabled}
          onChange={saveEnabled}
        />
        <View style={styles.fields}>
          <TimeRangeFields
            labels={{ start: 'Quiet from', end: 'Quiet until' }}
            value={range}
            onChange={saveRange}
          />
          {!validation.isValid && <ErrorText message={validation.message} />}
        </View>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm, paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
});
