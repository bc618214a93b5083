import { type ReactNode, useState } from 'react';
import { Chip, ChipGroup } from '@/components/Chip';
import { FormRow } from '@/components/FormRow';
import { convertFromMl, formatAmount, formatAmountValue } from '@/domain/amounts';
import { listPreferredAmounts } from '@/domain/preferredAmounts';
import { useDisplayFormat, useRuntime } from '@/store/hooks';
import { selectQuickAmountsMl } from '@/store/selectors';

interface PreferredAmountsProps {
  selectedMl: number | null;
  onSelect: (amountMl: number) => void;
}

export function PreferredAmounts({ selectedMl, onSelect }: PreferredAmountsProps): ReactNode {
  const { store } = useRuntime();
  const format = useDisplayFormat();
  // Read once, so that the chips do not reorder while the sheet is open.
  const [amountsMl] = useState(() => {
    const state = store.getState();
    return listPreferredAmounts(selectQuickAmountsMl(state), state.amountUsage, format.unit);
  });
  const selectedQuantity = selectedMl === null ? null : convertFromMl(selectedMl, format.unit);

  return (
    <FormRow label="Preferred amounts">
      <ChipGroup label="Preferred amounts">
        {amountsMl.map((amountMl) => (
          <Chip
            key={amountMl}
            text={formatAmountValue(amountMl, format)}
            label={formatAmount(amountMl, format)}
            isSelected={convertFromMl(amountMl, format.unit) === selectedQuantity}
            onPress={() => onSelect(amountMl)}
          />
        ))}
      </ChipGroup>
    </FormRow>
  );
}
