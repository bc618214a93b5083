import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormRow } from '@/components/FormRow';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/domain/dateFormat';
import { formatMinuteOfDay } from '@/domain/days';
import type { Schedule } from '@/domain/model';
import { describeSilencing } from '@/domain/reminders/descriptions';
import { getQuietHours, isQuietMinute } from '@/domain/reminders/quietHours';
import { listFiringMinutes } from '@/domain/reminders/schedule';
import { formatCount } from '@/domain/text';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';

/** The times at which `schedule` fires on each of its days, with the silenced ones struck out. */
export function FiringTimes({ schedule }: { schedule: Schedule }): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  const quietHours = useAppState((state) => getQuietHours(state.settings));
  const silencing = describeSilencing(schedule, quietHours);
  const times = listFiringMinutes(schedule).map((minute) => ({
    text: formatClockTime(formatMinuteOfDay(minute), format),
    isSilenced: isQuietMinute(minute, quietHours),
  }));
  const firingCount = times.filter(({ isSilenced }) => !isSilenced).length;

  return (
    <FormRow label={`${formatCount(firingCount, 'reminder')} a day`}>
      <View role="list" style={styles.list}>
        {times.map(({ text, isSilenced }) => (
          <View
            key={text}
            accessible
            role="listitem"
            aria-label={isSilenced ? `${text}, silenced` : text}
            style={[styles.time, isSilenced && styles.silencedTime]}
          >
            <Text
              variant="smallLabel"
              color={isSilenced ? 'secondaryText' : 'accent'}
              isTabular
              style={isSilenced && styles.silencedText}
            >
              {text}
            </Text>
          </View>
        ))}
      </View>
      {silencing !== null && (
        <View style={styles.note}>
          <Icon name="moon" size={14} color="warning" />
          <Text variant="label" color="warning" style={styles.noteText}>
            {silencing}
          </Text>
        </View>
      )}
    </FormRow>
  );
}

const useStyles = createStyleHook((palette) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  time: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentTint,
  },
  silencedTime: { backgroundColor: palette.field },
  silencedText: { textDecorationLine: 'line-through' },
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  noteText: { flexShrink: 1 },
}));
