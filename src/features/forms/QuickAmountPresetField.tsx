import type { ReactNode } from 'react';
import { FormRow } from '@/components/FormRow';
import { RadioList } from '@/components/RadioList';
import { type AmountFormat, UNITS } from '@/domain/amounts';
import type { Unit } from '@/domain/model';
import { formatAmountList, QUICK_AMOUNT_PRESETS } from '@/domain/quickAmounts';

interface QuickAmountPresetFieldProps {
  format: AmountFormat;
  /** The unit in which the chosen preset is round. */
  value: Unit;
  onChange: (presetUnit: Unit) => void;
}

export function QuickAmountPresetField({
  format,
  value,
  onChange,
}: QuickAmountPresetFieldProps): ReactNode {
  const options = UNITS.map((unit) => ({
    value: unit,
    label: formatAmountList(QUICK_AMOUNT_PRESETS[unit], format),
    description: unit === format.unit ? 'Round sizes' : undefined,
  }));
  return (
    <FormRow label="Quick-add buttons">
      <RadioList label="Quick-add buttons" options={options} value={value} onChange={onChange} />
    </FormRow>
  );
}
