import type { DeviceLocale, Unit } from './model';

export const ML_PER_OZ = 29.5735;

export interface AmountLimits {
  minMl: number;
  maxMl: number;
  /** The increment of the − and + buttons, in each unit. */
  steps: Record<Unit, number>;
}

export const ENTRY_LIMITS: AmountLimits = { minMl: 10, maxMl: 5000, steps: { ml: 10, oz: 0.5 } };
export const GOAL_LIMITS: AmountLimits = { minMl: 500, maxMl: 6000, steps: { ml: 50, oz: 2 } };

export const UNITS: readonly Unit[] = ['ml', 'oz'];
export const UNIT_LABELS: Record<Unit, string> = { ml: 'ml', oz: 'fl oz' };
export const US_OUNCES_NOTE = 'US fluid ounces, about 30 ml each';
/** The smallest difference that a displayed amount can show. */
export const DISPLAY_RESOLUTION: Record<Unit, number> = { ml: 1, oz: 0.1 };

export interface AmountFormat extends Pick<DeviceLocale, 'decimalSeparator' | 'groupSeparator'> {
  unit: Unit;
}

export function convertToMl(quantity: number, unit: Unit): number {
  return Math.round(unit === 'oz' ? quantity * ML_PER_OZ : quantity);
}

/** Rounded as it is displayed: whole ml, or fl oz to one decimal place. */
export function roundQuantity(quantity: number, unit: Unit): number {
  return unit === 'oz' ? Math.round(quantity * 10) / 10 : Math.round(quantity);
}

/** A displayed quantity as an integer, in ml or tenths of a fl oz, for exact division. */
export function toResolutionSteps(quantity: number, unit: Unit): number {
  return Math.round(quantity / DISPLAY_RESOLUTION[unit]);
}

/** For one amount or goal. A sum of entries is an `Intake`. */
export function convertFromMl(amountMl: number, unit: Unit): number {
  return roundQuantity(unit === 'oz' ? amountMl / ML_PER_OZ : amountMl, unit);
}

/** Whether one of `amountsMl` displays the same as `amountMl`. */
export function includesAmount(
  amountsMl: readonly number[],
  amountMl: number,
  unit: Unit,
): boolean {
  const quantity = convertFromMl(amountMl, unit);
  return amountsMl.some((otherMl) => convertFromMl(otherMl, unit) === quantity);
}

export function isWithinLimits(amountMl: number, limits: AmountLimits): boolean {
  return amountMl >= limits.minMl && amountMl <= limits.maxMl;
}

/** Formats a number that is already in the user's unit. Digits are grouped from five digits on. */
export function formatQuantity(quantity: number, format: AmountFormat): string {
  const [integer = '', fraction] = quantity.toFixed(format.unit === 'oz' ? 1 : 0).split('.');
  const grouped =
    integer.length > 4 ? integer.replace(/\B(?=(\d{3})+$)/g, format.groupSeparator) : integer;
  return fraction === undefined ? grouped : `${grouped}${format.decimalSeparator}${fraction}`;
}

/** As `formatQuantity`, followed by the unit. */
export function formatQuantityWithUnit(quantity: number, format: AmountFormat): string {
  return `${formatQuantity(quantity, format)} ${UNIT_LABELS[format.unit]}`;
}

/** "250" or "8.5". */
export function formatAmountValue(amountMl: number, format: AmountFormat): string {
  return formatQuantity(convertFromMl(amountMl, format.unit), format);
}

/** "250 ml" or "8.5 fl oz". */
export function formatAmount(amountMl: number, format: AmountFormat): string {
  return formatQuantityWithUnit(convertFromMl(amountMl, format.unit), format);
}
