import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '@/components/Chip';
import type { AmountDraft } from '@/domain/amountInput';
import { type AmountFormat, convertToMl, formatQuantity, UNIT_LABELS } from '@/domain/amounts';
import type { Unit } from '@/domain/model';

const COMMON_GOAL_QUANTITIES: Record<Unit, readonly number[]> = {
  ml: [1500, 2000, 2500, 3000],
  oz: [48, 64, 80, 96],
};

interface CommonGoalsProps {
  selectedMl: number | null;
  format: AmountFormat;
  onSelect: (draft: AmountDraft) => void;
}

export function CommonGoals({ selectedMl, format, onSelect }: CommonGoalsProps): ReactNode {
  return (
    <ChipGroup label="Common goals">
      {COMMON_GOAL_QUANTITIES[format.unit].map((quantity) => {
        const text = formatQuantity(quantity, format);
        return (
          <Chip
            key={quantity}
            text={text}
            label={`${text} ${UNIT_LABELS[format.unit]}`}
            isSelected={convertToMl(quantity, format.unit) === selectedMl}
            onPress={() => onSelect({ text, exactMl: null })}
          />
        );
      })}
    </ChipGroup>
  );
}
