import { type AmountDraft, validateAmountDraft } from './amountInput';
import {
  type AmountFormat,
  convertToMl,
  ENTRY_LIMITS,
  formatAmount,
  formatAmountValue,
  includesAmount,
  UNIT_LABELS,
  UNITS,
} from './amounts';
import { createId } from './ids';
import type { QuickAmount, Unit, Validation } from './model';

export const MIN_QUICK_AMOUNT_COUNT = 1;
export const MAX_QUICK_AMOUNT_COUNT = 4;
export const DEFAULT_QUICK_AMOUNTS_ML: readonly number[] = [150, 250, 350, 500];
/** The quick amounts that read as round numbers in each unit. */
export const QUICK_AMOUNT_PRESETS: Record<Unit, readonly number[]> = {
  ml: DEFAULT_QUICK_AMOUNTS_ML,
  oz: [8, 12, 16, 24].map((quantity) => convertToMl(quantity, 'oz')),
};

/** The unit whose preset `amountsMl` is, or `null` if the user has changed or reordered it. */
export function findPresetUnit(amountsMl: readonly number[]): Unit | null {
  return UNITS.find((unit) => QUICK_AMOUNT_PRESETS[unit].join() === amountsMl.join()) ?? null;
}

/** "8, 12, 16, 24 fl oz". */
export function formatAmountList(amountsMl: readonly number[], format: AmountFormat): string {
  const values = amountsMl.map((amountMl) =>
    formatAmountValue(amountMl, format).replace(`${format.decimalSeparator}0`, ''),
  );
  return `${values.join(format.decimalSeparator === ',' ? '; ' : ', ')} ${UNIT_LABELS[format.unit]}`;
}

export function createQuickAmounts(amountsMl: readonly number[], now: Date): QuickAmount[] {
  return amountsMl.map((amountMl, position) => ({ id: createId(now), amountMl, position }));
}

export function removeAmount(amountsMl: readonly number[], amountMl: number): number[] {
  return amountsMl.filter((otherMl) => otherMl !== amountMl);
}

/** An amount that the list already has is moved to `index`. */
export function insertAmount(
  amountsMl: readonly number[],
  amountMl: number,
  index: number,
): number[] {
  const result = removeAmount(amountsMl, amountMl);
  result.splice(index, 0, amountMl);
  return result;
}

export function moveAmount(
  amountsMl: readonly number[],
  amountMl: number,
  offset: number,
): readonly number[] {
  const index = amountsMl.indexOf(amountMl);
  return index === -1 ? amountsMl : insertAmount(amountsMl, amountMl, Math.max(index + offset, 0));
}

export function replaceAmount(
  amountsMl: readonly number[],
  oldMl: number,
  newMl: number,
): number[] {
  return amountsMl.map((amountMl) => (amountMl === oldMl ? newMl : amountMl));
}

/** Refuses an amount that displays the same as one of `otherAmountsMl`. */
export function validateQuickAmount(
  draft: AmountDraft,
  otherAmountsMl: readonly number[],
  format: AmountFormat,
): Validation<number> {
  const result = validateAmountDraft(draft, ENTRY_LIMITS, format);
  if (!result.isValid) return result;

  const amountMl = result.value;
  return includesAmount(otherAmountsMl, amountMl, format.unit)
    ? { isValid: false, message: `You already have ${formatAmount(amountMl, format)}` }
    : result;
}
