import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '@/components/Chip';
import { FormRow } from '@/components/FormRow';
import { PickerField, PickerPair } from '@/components/PickerField';
import { formatShortDay } from '@/domain/dateFormat';
import { getClockTime, getDayKey, toClockTime } from '@/domain/days';
import type { ClockTime, DayKey, Timestamp } from '@/domain/model';
import { DAY_PARTS, type TimeDraft } from '@/domain/timeInput';
import { useCurrentMinute } from '@/features/clock/useCurrentMinute';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import { ClockTimeField } from '@/features/forms/ClockTimeField';

const RELATIVE_TIMES = [
  { text: 'Now', minutesAgo: 0 },
  { text: '15 min ago', minutesAgo: 15 },
  { text: '1 h ago', minutesAgo: 60 },
];

interface EntryTimeFieldProps {
  draft: TimeDraft;
  /** What `draft` currently resolves to. */
  loggedAt: Timestamp;
  earliestDay: DayKey;
  onChange: (draft: TimeDraft) => void;
}

export function EntryTimeField({
  draft,
  loggedAt,
  earliestDay,
  onChange,
}: EntryTimeFieldProps): ReactNode {
  const format = useDisplayFormat();
  const nowTime = toClockTime(useCurrentMinute());
  const today = useAppState((state) => state.today);
  const currentDay = getDayKey(loggedAt);
  const currentTime = getClockTime(loggedAt);
  // Another day has no relative chips, so a chip never moves an entry to today.
  const isToday = draft.kind === 'relative' || currentDay === today;
  const dayParts = DAY_PARTS.filter(({ clockTime }) => !isToday || clockTime <= nowTime);

  function pickDateTime(dayKey: DayKey, clockTime: ClockTime): void {
    onChange({ kind: 'picked', dayKey, clockTime });
  }

  return (
    <FormRow label="When">
      <ChipGroup label="When">
        {isToday &&
          RELATIVE_TIMES.map(({ text, minutesAgo }) => (
            <Chip
              key={text}
              text={text}
              columnCount={3}
              isSelected={draft.kind === 'relative' && draft.minutesAgo === minutesAgo}
              onPress={() => onChange({ kind: 'relative', minutesAgo })}
            />
          ))}
        {dayParts.map(({ name, clockTime }) => (
          <Chip
            key={name}
            text={name}
            isSelected={draft.kind !== 'relative' && clockTime === currentTime}
            onPress={() => pickDateTime(isToday ? today : currentDay, clockTime)}
          />
        ))}
      </ChipGroup>
      <PickerPair>
        <PickerField
          mode="date"
          label="Date"
          icon="calendar-outline"
          value={currentDay}
          valueText={formatShortDay(currentDay, today, format)}
          minimumDay={currentDay < earliestDay ? currentDay : earliestDay}
          maximumDay={currentDay > today ? currentDay : today}
          onChange={(dayKey) => pickDateTime(dayKey, currentTime)}
        />
        <ClockTimeField
          label="Time"
          icon="time-outline"
          value={currentTime}
          onChange={(clockTime) => pickDateTime(currentDay, clockTime)}
        />
      </PickerPair>
    </FormRow>
  );
}
