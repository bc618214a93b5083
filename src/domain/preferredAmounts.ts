import { convertFromMl, convertToMl, includesAmount } from './amounts';
import type { Unit, WaterEntry } from './model';

export interface AmountUsage {
  amountMl: number;
  entryCount: number;
}

/** Amount usage is counted over this many days, ending today. */
export const USAGE_WINDOW_DAYS = 30;

const SUGGESTED_AMOUNT_COUNT = 4;
const MIN_USUAL_ENTRY_COUNT = 3;
const GLASS_QUANTITY: Record<Unit, number> = { ml: 250, oz: 8 };

/** A suggestion this close to another amount, relative to the larger one, is left out. */
const MIN_RELATIVE_DIFFERENCE = 0.07;

/** Most useful first, and enough that four remain after any quick amounts. */
const COMMON_QUANTITIES: Record<Unit, readonly number[]> = {
  ml: [200, 330, 750, 1000, 250, 500, 400, 600, 300, 150, 100, 1500],
  oz: [8, 12, 16.9, 20, 32, 40, 24, 10, 6, 4, 14, 64],
};

/** Adds `entries`, which are newest first and newer than those counted in `usage`. */
export function addAmountUsage(
  usage: readonly AmountUsage[],
  entries: readonly WaterEntry[],
): AmountUsage[] {
  const entryCounts = new Map<number, number>();
  const addCount = (amountMl: number, entryCount: number): unknown =>
    entryCounts.set(amountMl, (entryCounts.get(amountMl) ?? 0) + entryCount);
  for (const { amountMl } of entries) addCount(amountMl, 1);
  for (const { amountMl, entryCount } of usage) addCount(amountMl, entryCount);

  // The sort is stable, so the more recently logged amount wins a tie.
  return Array.from(entryCounts, ([amountMl, entryCount]) => ({ amountMl, entryCount })).sort(
    (first, second) => second.entryCount - first.entryCount,
  );
}

/** The quick amounts and four suggestions, ascending. No two display the same. */
export function listPreferredAmounts(
  quickAmountsMl: readonly number[],
  usage: readonly AmountUsage[],
  unit: Unit,
): number[] {
  const distinctMl = quickAmountsMl.filter(
    (amountMl, index) => !includesAmount(quickAmountsMl.slice(0, index), amountMl, unit),
  );
  return [...distinctMl, ...listSuggestions(quickAmountsMl, usage, unit)].sort(
    (firstMl, secondMl) => firstMl - secondMl,
  );
}

export function suggestQuickAmount(
  quickAmountsMl: readonly number[],
  usage: readonly AmountUsage[],
  unit: Unit,
): number {
  return listSuggestions(quickAmountsMl, usage, unit)[0] ?? getGlassAmount(unit);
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

/** The most logged amounts, then common sizes. */
function listSuggestions(
  quickAmountsMl: readonly number[],
  usage: readonly AmountUsage[],
  unit: Unit,
): number[] {
  const candidatesMl = [
    ...usage.map(({ amountMl }) => amountMl),
    ...COMMON_QUANTITIES[unit].map((quantity) => convertToMl(quantity, unit)),
  ];
  const suggestionsMl: number[] = [];
  for (const candidateMl of candidatesMl) {
    const isRedundant = [...quickAmountsMl, ...suggestionsMl].some((amountMl) =>
      areSimilar(convertFromMl(amountMl, unit), convertFromMl(candidateMl, unit)),
    );
    if (!isRedundant) suggestionsMl.push(candidateMl);
    if (suggestionsMl.length === SUGGESTED_AMOUNT_COUNT) break;
  }
  return suggestionsMl;
}

function areSimilar(first: number, second: number): boolean {
  return Math.abs(first - second) <= Math.max(first, second) * MIN_RELATIVE_DIFFERENCE;
}
