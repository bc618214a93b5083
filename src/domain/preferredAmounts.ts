import { convertFromMl, convertToMl } from './amounts';
import type { Goal, Unit } from './model';

export interface AmountUsage {
  amountMl: number;
  entryCount: number;
}

/** Amount usage is counted over this many days, ending today. */
export const USAGE_WINDOW_DAYS = 30;

const SUGGESTED_AMOUNT_COUNT = 4;
const MIN_USUAL_ENTRY_COUNT = 3;
const GLASS_QUANTITY: Record<Unit, number> = { ml: 250, oz: 8 };

/** Eight for each unit, so that four remain after any four quick amounts. */
const COMMON_QUANTITIES: Record<Unit, readonly number[]> = {
  ml: [200, 330, 750, 1000, 250, 500, 400, 300],
  oz: [8, 12, 20, 32, 16, 24, 10, 6],
};

/** The quick amounts, then the most logged amounts, then common sizes. No two display the same. */
export function listPreferredAmounts(
  quickAmountsMl: readonly number[],
  usage: readonly AmountUsage[],
  unit: Unit,
): number[] {
  const candidatesMl = [
    ...quickAmountsMl,
    ...usage.map(({ amountMl }) => amountMl),
    ...COMMON_QUANTITIES[unit].map((quantity) => convertToMl(quantity, unit)),
  ];
  const quickAmountCount = removeDisplayDuplicates(quickAmountsMl, unit).length;
  return removeDisplayDuplicates(candidatesMl, unit).slice(
    0,
    quickAmountCount + SUGGESTED_AMOUNT_COUNT,
  );
}

/** The first preferred amount that is not already a quick amount. */
export function suggestQuickAmount(
  quickAmountsMl: readonly number[],
  usage: readonly AmountUsage[],
  unit: Unit,
): number {
  const suggestionsMl = listPreferredAmounts(quickAmountsMl, usage, unit);
  return suggestionsMl.at(-SUGGESTED_AMOUNT_COUNT) ?? getDefaultAmount(usage, unit);
}

/** The most logged amount, or `null` until one has been logged often enough to be a habit. */
export function findUsualAmount(usage: readonly AmountUsage[]): number | null {
  const [mostLogged] = usage;
  return mostLogged && mostLogged.entryCount >= MIN_USUAL_ENTRY_COUNT ? mostLogged.amountMl : null;
}

/** The amount that a new entry starts with: the usual one, or a glass. */
export function getDefaultAmount(usage: readonly AmountUsage[], unit: Unit): number {
  return findUsualAmount(usage) ?? getGlassAmount(unit);
}

export function getGlassAmount(unit: Unit): number {
  return convertToMl(GLASS_QUANTITY[unit], unit);
}

export function countDrinksToGoal(totalMl: number, goal: Goal, drinkMl: number): number {
  return Math.ceil((goal.metFromMl - totalMl) / drinkMl);
}

function removeDisplayDuplicates(amountsMl: readonly number[], unit: Unit): number[] {
  const quantities = amountsMl.map((amountMl) => convertFromMl(amountMl, unit));
  return amountsMl.filter(
    (amountMl, index) => quantities.indexOf(convertFromMl(amountMl, unit)) === index,
  );
}
