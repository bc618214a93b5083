import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '@/components/Chip';
import { FormRow } from '@/components/FormRow';
import { PickerField, PickerPair } from '@/components/PickerField';
import { formatShortDay } from '@/domain/dateFormat';
import { EARLIEST_DAY, getClockTime, getDayKey } from '@/domain/days';
import type { ClockTime, DayKey, Timestamp } from '@/domain/model';
import type { TimeDraft } from '@/domain/timeInput';
import { useAppState } from '@/store/hooks';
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
  onChange: (draft: TimeDraft) => void;
}

export function EntryTimeField({ draft, loggedAt, onChange }: EntryTimeFieldProps): ReactNode {
  const today = useAppState((state) => state.today);
  const currentDay = getDayKey(loggedAt);
  const currentTime = getClockTime(loggedAt);

  function pickDateTime(dayKey: DayKey, clockTime: ClockTime): void {
    onChange({ kind: 'picked', dayKey, clockTime });
  }

  return (
    <FormRow label="When">
      <ChipGroup label="When">
        {RELATIVE_TIMES.map(({ text, minutesAgo }) => (
          <Chip
            key={text}
            text={text}
            isSelected={draft.kind === 'relative' && draft.minutesAgo === minutesAgo}
            onPress={() => onChange({ kind: 'relative', minutesAgo })}
          />
        ))}
      </ChipGroup>
      <PickerPair>
        <PickerField
          mode="date"
          label="Date"
          icon="calendar-outline"
          value={currentDay}
          valueText={formatShortDay(currentDay, today)}
          minimumDay={EARLIEST_DAY}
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
