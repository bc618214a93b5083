import { type ReactNode, useState } from 'react';
import { Chip, ChipGroup } from '@/components/Chip';
import { FormRow } from '@/components/FormRow';
import { LinkButton } from '@/components/LinkButton';
import { formatAmount, formatAmountValue, includesAmount } from '@/domain/amounts';
import { listPreferredAmounts } from '@/domain/preferredAmounts';
import { MAX_QUICK_AMOUNT_COUNT } from '@/domain/quickAmounts';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { addQuickAmount } from '@/store/quickAmounts';
import { selectAmountUsage, selectQuickAmountsMl } from '@/store/selectors';
import { ReplaceButtonField } from './ReplaceButtonField';
import { UsualAmountHint } from './UsualAmountHint';

interface PreferredAmountsProps {
  selectedMl: number | null;
  onSelect: (amountMl: number) => void;
}

export function PreferredAmounts({ selectedMl, onSelect }: PreferredAmountsProps): ReactNode {
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const quickAmountsMl = useAppState(selectQuickAmountsMl);
  // Read once, so that saving an entry does not change the chips of the closing sheet.
  const [usage] = useState(() => selectAmountUsage(runtime.store.getState()));
  const [isReplacing, setIsReplacing] = useState(false);
  const amountsMl = listPreferredAmounts(quickAmountsMl, usage, format.unit);
  const hasButton = selectedMl !== null && includesAmount(quickAmountsMl, selectedMl, format.unit);
  const canKeep = selectedMl !== null && !hasButton;

  if (isReplacing && canKeep) {
    return <ReplaceButtonField newMl={selectedMl} onFinish={() => setIsReplacing(false)} />;
  }

  function keepAmount(): void {
    if (quickAmountsMl.length >= MAX_QUICK_AMOUNT_COUNT) setIsReplacing(true);
    else if (canKeep) void addQuickAmount(runtime, selectedMl);
  }

  return (
    <FormRow
      label="Preferred amounts"
      trailing={
        <LinkButton
          label={hasButton ? 'Has a button' : 'Keep as a button'}
          icon={hasButton ? 'star' : 'star-outline'}
          disabled={!canKeep}
          onPress={keepAmount}
        />
      }
    >
      <UsualAmountHint amountMl={selectedMl} />
      <ChipGroup label="Preferred amounts">
        {amountsMl.map((amountMl) => (
          <Chip
            key={amountMl}
            text={formatAmountValue(amountMl, format)}
            label={formatAmount(amountMl, format)}
            isSelected={selectedMl !== null && includesAmount([selectedMl], amountMl, format.unit)}
            columnCount={amountsMl.length > 6 ? 4 : 3}
            onPress={() => onSelect(amountMl)}
          />
        ))}
      </ChipGroup>
    </FormRow>
  );
}
