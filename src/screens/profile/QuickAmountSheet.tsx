import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ENTRY_LIMITS } from '@/domain/amounts';
import { suggestQuickAmount } from '@/domain/preferredAmounts';
import { MAX_QUICK_AMOUNT_COUNT, removeAmount, validateQuickAmount } from '@/domain/quickAmounts';
import { AmountSheet } from '@/features/forms/AmountSheet';
import { MessageSheet } from '@/features/sheet/MessageSheet';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { addQuickAmount, replaceQuickAmount } from '@/store/quickAmounts';
import { selectAmountUsage, selectQuickAmountsMl } from '@/store/selectors';

/** Edits the quick amount that the `amountMl` parameter names. Without a match, it adds one. */
export function QuickAmountSheet(): ReactNode {
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const usage = useAppState(selectAmountUsage);
  const params = useLocalSearchParams();
  // Read once, so that the sheet keeps its content while it closes after Save.
  const [amountsMl] = useState(() => selectQuickAmountsMl(runtime.store.getState()));
  const editedMl = amountsMl.find((amountMl) => String(amountMl) === params.amountMl);

  if (editedMl === undefined && amountsMl.length >= MAX_QUICK_AMOUNT_COUNT) {
    return (
      <MessageSheet
        title="No room for another"
        message={`You can have up to ${MAX_QUICK_AMOUNT_COUNT} quick amounts. Change or remove one in Profile.`}
      />
    );
  }

  const otherAmountsMl = editedMl === undefined ? amountsMl : removeAmount(amountsMl, editedMl);
  return (
    <AmountSheet
      key={editedMl}
      title={editedMl === undefined ? 'New quick amount' : 'Quick amount'}
      hint="One tap on Today logs this amount."
      initialMl={editedMl ?? suggestQuickAmount(amountsMl, usage, format.unit)}
      limits={ENTRY_LIMITS}
      validate={(draft) => validateQuickAmount(draft, otherAmountsMl, format)}
      onSave={(amountMl) =>
        editedMl === undefined
          ? addQuickAmount(runtime, amountMl)
          : replaceQuickAmount(runtime, editedMl, amountMl)
      }
    />
  );
}
