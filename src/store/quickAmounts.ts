import { shallow } from 'zustand/vanilla/shallow';
import { formatAmount } from '@/domain/amounts';
import {
  createQuickAmounts,
  insertAmount,
  MAX_QUICK_AMOUNT_COUNT,
  MIN_QUICK_AMOUNT_COUNT,
  moveAmount,
  removeAmount,
  replaceAmount,
} from '@/domain/quickAmounts';
import { attemptTask } from './attemptTask';
import { putPreferences, SAVE_CHANGE_ERROR } from './preferences';
import type { Runtime } from './runtime';
import { selectDisplayFormat, selectQuickAmountsMl } from './selectors';
import { runUndoableChange } from './undo';

type AmountList = readonly number[];

interface QuickAmountChange {
  message: string;
  edit: (amountsMl: AmountList) => AmountList;
  /** Reverts `edit` alone. `previousMl` is the list that `edit` was applied to. */
  revert: (amountsMl: AmountList, previousMl: AmountList) => AmountList;
}

export function addQuickAmount(runtime: Runtime, amountMl: number): Promise<boolean> {
  return runQuickAmountChange(runtime, {
    message: `${describeAmount(runtime, amountMl)} is now a button`,
    edit: (amountsMl) => insertAmount(amountsMl, amountMl, amountsMl.length),
    revert: (amountsMl) => removeAmount(amountsMl, amountMl),
  });
}

export function removeQuickAmount(runtime: Runtime, amountMl: number): Promise<boolean> {
  return runQuickAmountChange(runtime, {
    message: `Removed the ${describeAmount(runtime, amountMl)} button`,
    edit: (amountsMl) => removeAmount(amountsMl, amountMl),
    revert: (amountsMl, previousMl) =>
      insertAmount(amountsMl, amountMl, previousMl.indexOf(amountMl)),
  });
}

export function replaceQuickAmount(
  runtime: Runtime,
  oldMl: number,
  newMl: number,
): Promise<boolean> {
  return runQuickAmountChange(runtime, {
    message: `Replaced ${describeAmount(runtime, oldMl)} with ${describeAmount(runtime, newMl)}`,
    edit: (amountsMl) => replaceAmount(amountsMl, oldMl, newMl),
    revert: (amountsMl) => replaceAmount(amountsMl, newMl, oldMl),
  });
}

export function replaceAllQuickAmounts(runtime: Runtime, amountsMl: AmountList): Promise<boolean> {
  return runQuickAmountChange(runtime, {
    message: 'Replaced your buttons',
    edit: () => amountsMl,
    revert: (_, previousMl) => previousMl,
  });
}

/** `offset` is -1 for one position earlier, or 1 for one later. */
export function moveQuickAmount(
  runtime: Runtime,
  amountMl: number,
  offset: -1 | 1,
): Promise<boolean> {
  return attemptTask(runtime, 'moveQuickAmount', SAVE_CHANGE_ERROR, () =>
    editQuickAmounts(runtime, (amountsMl) => moveAmount(amountsMl, amountMl, offset)),
  );
}

function describeAmount({ store }: Runtime, amountMl: number): string {
  return formatAmount(amountMl, selectDisplayFormat(store.getState()));
}

function runQuickAmountChange(
  runtime: Runtime,
  { message, edit, revert }: QuickAmountChange,
): Promise<boolean> {
  return runUndoableChange(runtime, {
    operation: 'editQuickAmounts',
    messages: { saving: 'Saving your buttons', saved: message, error: SAVE_CHANGE_ERROR },
    async apply() {
      const previousMl = await editQuickAmounts(runtime, edit);
      if (!previousMl) return null;
      return () => editQuickAmounts(runtime, (amountsMl) => revert(amountsMl, previousMl));
    },
  });
}

/** Applies `edit` to the latest list. Returns that list, or `null` if `edit` changed nothing. */
function editQuickAmounts(
  runtime: Runtime,
  edit: QuickAmountChange['edit'],
): Promise<AmountList | null> {
  return runtime.preferencesQueue.enqueue(async () => {
    const previousMl = selectQuickAmountsMl(runtime.store.getState());
    const amountsMl = edit(previousMl);
    if (shallow(amountsMl, previousMl)) return null;
    if (amountsMl.length < MIN_QUICK_AMOUNT_COUNT || amountsMl.length > MAX_QUICK_AMOUNT_COUNT) {
      throw new Error(`Quick amount count is out of range: count=${amountsMl.length}`);
    }
    await putPreferences(runtime, { quickAmounts: createQuickAmounts(amountsMl, new Date()) });
    return previousMl;
  });
}
