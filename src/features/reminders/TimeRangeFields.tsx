import type { ReactNode } from 'react';
import { PickerPair } from '@/components/PickerField';
import type { TimeRange } from '@/domain/reminders/schedule';
import { ClockTimeField } from '../forms/ClockTimeField';

interface TimeRangeFieldsProps {
  /** The accessible names of the two fields. */
  labels: Record<keyof TimeRange, string>;
  value: TimeRange;
  onChange: (value: TimeRange) => void;
}

export function TimeRangeFields({ labels, value, onChange }: TimeRangeFieldsProps): ReactNode {
  return (
    <PickerPair>
      <ClockTimeField
        label={labels.start}
        prefix="From"
        value={value.start}
        onChange={(start) => onChange({ ...value, start })}
      />
      <ClockTimeField
        label={labels.end}
        prefix="Until"
        value={value.end}
        onChange={(end) => onChange({ ...value, end })}
      />
    </PickerPair>
  );
}
