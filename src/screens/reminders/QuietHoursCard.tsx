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
  const [error, setError] = useState<string | null>(null);

  function saveRange(range: TimeRange): void {
    const result = validateTimeRange(range);
    setError(result.isValid ? null : result.message);
    if (result.isValid) {
      void updateSettings(runtime, { quietStart: range.start, quietEnd: range.end });
    }
  }

  return (
    <ListCard>
      <View>
        <SwitchRow
          icon="moon-outline"
          title="Quiet hours"
          subtitle={quietEnabled ? 'No reminders in this period' : 'Off'}
          value={quietEnabled}
          onChange={(value) => updateSettings(runtime, { quietEnabled: value })}
        />
        <View style={styles.fields}>
          <TimeRangeFields
            labels={{ start: 'Quiet from', end: 'Quiet until' }}
            value={{ start: quietStart, end: quietEnd }}
            onChange={saveRange}
          />
          {error !== null && <ErrorText message={error} />}
        </View>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm, paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
});
