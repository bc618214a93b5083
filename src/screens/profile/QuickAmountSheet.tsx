import type { ReactNode } from 'react';
import { ENTRY_LIMITS } from '@/domain/amounts';
import { suggestQuickAmount } from '@/domain/preferredAmounts';
import { validateQuickAmount } from '@/domain/quickAmounts';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { setQuickAmounts } from '@/store/preferences';
import { AmountSheet } from '@/features/forms/AmountSheet';

interface QuickAmountSheetProps {
  amountsMl: readonly number[];
  /** The amount to change. Without one, the sheet appends an amount. */
  editedMl?: number;
}

export function QuickAmountSheet({ amountsMl, editedMl }: QuickAmountSheetProps): ReactNode {
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const usage = useAppState((state) => state.amountUsage);
  const otherAmountsMl = amountsMl.filter((amountMl) => amountMl !== editedMl);

  return (
    <AmountSheet
      title={editedMl === undefined ? 'New quick amount' : 'Quick amount'}
      hint="One tap on Today logs this amount."
      initialMl={editedMl ?? suggestQuickAmount(amountsMl, usage, format.unit)}
      limits={ENTRY_LIMITS}
      validate={(draft) => validateQuickAmount(draft, otherAmountsMl, format)}
      onSave={({ amountMl: savedMl }) =>
        setQuickAmounts(
          runtime,
          editedMl === undefined
            ? [...amountsMl, savedMl]
            : amountsMl.map((amountMl) => (amountMl === editedMl ? savedMl : amountMl)),
        )
      }
    />
  );
}
