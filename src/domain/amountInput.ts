import {
  type AmountFormat,
  type AmountLimits,
  convertFromMl,
  convertToMl,
  DISPLAY_RESOLUTION,
  formatAmountValue,
  formatQuantity,
  isWithinLimits,
  UNIT_LABELS,
} from './amounts';
import type { Unit, Validation } from './model';
import { MAX_NUMBER_LENGTH, normalizeNumberText, parseNumber } from './numberInput';

/** The state of an amount field. */
export interface AmountDraft {
  text: string;
  /** The stored value behind `text`, or `null` once the user has typed or stepped. */
  exactMl: number | null;
}

const UNIT_SUFFIXES: Record<Unit, RegExp> = {
  ml: /ml\.?$/i,
  oz: /(fl\.? ?)?oz\.?$/i,
};

export function createAmountDraft(amountMl: number, format: AmountFormat): AmountDraft {
  return { text: formatAmountValue(amountMl, format), exactMl: amountMl };
}

/** The value of a valid draft is its amount in ml. */
export function validateAmountDraft(
  draft: AmountDraft,
  limits: AmountLimits,
  format: AmountFormat,
): Validation<number> {
  if (draft.exactMl !== null) return { isValid: true, value: draft.exactMl };

  const range = formatRange(limits, format);
  if (draft.text.length > MAX_NUMBER_LENGTH) {
    return { isValid: false, message: `That’s too long. Enter ${range}` };
  }
  if (draft.text.trim() === '') return { isValid: false, message: `Enter ${range}` };

  const quantity = parseQuantity(draft.text, format);
  if (quantity === null) return { isValid: false, message: `Use a plain number, ${range}` };
  if (format.unit === 'ml' && !Number.isInteger(quantity)) {
    return { isValid: false, message: `Use a whole number, ${range}` };
  }

  const amountMl = convertToMl(quantity, format.unit);
  if (!isWithinLimits(amountMl, limits)) return { isValid: false, message: `Enter ${range}` };
  return { isValid: true, value: amountMl };
}

/** Adds `delta`, in the user's unit, to the displayed number and clamps the result to `limits`. */
export function stepAmountDraft(
  draft: AmountDraft,
  delta: number,
  limits: AmountLimits,
  format: AmountFormat,
): AmountDraft {
  const { min, max } = getQuantityRange(limits, format.unit);
  const quantity = parseQuantity(draft.text, format) ?? 0;
  // A stored 5000 ml displays as 169.1 fl oz, above `max`: clamping would step the wrong way.
  const isAtLimit = delta > 0 ? quantity >= max : quantity <= min;
  if (isAtLimit && draft.exactMl !== null) return draft;

  const stepped = Math.min(Math.max(quantity + delta, min), max);
  return { text: formatQuantity(stepped, format), exactMl: null };
}

function parseQuantity(text: string, format: AmountFormat): number | null {
  const withoutUnit = normalizeNumberText(text).replace(UNIT_SUFFIXES[format.unit], '');
  return parseNumber(withoutUnit, format.decimalSeparator);
}

/** The lowest and highest displayable numbers that pass `limits` when typed. */
function getQuantityRange(limits: AmountLimits, unit: Unit): { min: number; max: number } {
  const isAccepted = (quantity: number): boolean =>
    isWithinLimits(convertToMl(quantity, unit), limits);
  const min = convertFromMl(limits.minMl, unit);
  const max = convertFromMl(limits.maxMl, unit);
  return {
    min: isAccepted(min) ? min : min + DISPLAY_RESOLUTION[unit],
    max: isAccepted(max) ? max : max - DISPLAY_RESOLUTION[unit],
  };
}

function formatRange(limits: AmountLimits, format: AmountFormat): string {
  const { min, max } = getQuantityRange(limits, format.unit);
  return `${formatQuantity(min, format)}–${formatQuantity(max, format)} ${UNIT_LABELS[format.unit]}`;
}
