import { type AmountDraft, type ParsedAmount, validateAmountDraft } from './amountInput';
import {
  type AmountFormat,
  convertFromMl,
  convertToMl,
  ENTRY_LIMITS,
  formatAmount,
} from './amounts';
import { createId } from './ids';
import type { QuickAmount, Validation } from './model';

export const MIN_QUICK_AMOUNT_COUNT = 1;
export const MAX_QUICK_AMOUNT_COUNT = 4;
export const DEFAULT_QUICK_AMOUNTS_ML: readonly number[] = [150, 250, 350, 500];
export const ROUND_SIZES_OZ: readonly number[] = [8, 12, 16, 24];
export const ROUND_SIZES_ML = ROUND_SIZES_OZ.map((quantity) => convertToMl(quantity, 'oz'));

export function createQuickAmounts(amountsMl: readonly number[], now: Date): QuickAmount[] {
  return amountsMl.map((amountMl, position) => ({ id: createId(now), amountMl, position }));
}

export function moveAmount(
  amountsMl: readonly number[],
  fromIndex: number,
  toIndex: number,
): number[] {
  const reordered = [...amountsMl];
  const moved = reordered.splice(fromIndex, 1);
  reordered.splice(toIndex, 0, ...moved);
  return reordered;
}

/** Refuses an amount that displays the same as one of `otherAmountsMl`. */
export function validateQuickAmount(
  draft: AmountDraft,
  otherAmountsMl: readonly number[],
  format: AmountFormat,
): Validation<ParsedAmount> {
  const result = validateAmountDraft(draft, ENTRY_LIMITS, format);
  if (!result.isValid) return result;

  const { amountMl } = result.value;
  const quantity = convertFromMl(amountMl, format.unit);
  return otherAmountsMl.some((otherMl) => convertFromMl(otherMl, format.unit) === quantity)
    ? { isValid: false, message: `You already have ${formatAmount(amountMl, format)}` }
    : result;
}
