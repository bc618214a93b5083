import type { ReactNode } from 'react';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { PeriodKind } from '@/domain/periods';

const KIND_LABELS: Record<PeriodKind, string> = {
  day: 'Day',
  week: 'Week',
  month: 'Month',
  year: 'Year',
  all: 'All time',
};

interface PeriodPickerProps<Kind extends PeriodKind> {
  kinds: readonly Kind[];
  value: Kind;
  onChange: (kind: Kind) => void;
}

export function PeriodPicker<Kind extends PeriodKind>({
  kinds,
  value,
  onChange,
}: PeriodPickerProps<Kind>): ReactNode {
  const options = kinds.map((kind) => ({ value: kind, label: KIND_LABELS[kind] }));
  return <SegmentedControl label="Period" options={options} value={value} onChange={onChange} />;
}
