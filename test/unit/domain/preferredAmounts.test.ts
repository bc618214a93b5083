import {
  countDrinksToGoal,
  getDefaultAmount,
  listPreferredAmounts,
  suggestQuickAmount,
} from '@/domain/preferredAmounts';

const QUICK_AMOUNTS_ML = [150, 250, 350, 500];

function buildUsage(amountsMl, entryCount = 3) {
  return amountsMl.map((amountMl) => ({ amountMl, entryCount }));
}

test('quick amounts come first, then logged amounts, then common sizes', () => {
  const amountsMl = listPreferredAmounts(QUICK_AMOUNTS_ML, buildUsage([420, 250, 600]), 'ml');

  expect(amountsMl).toEqual([150, 250, 350, 500, 420, 600, 200, 330]);
});

test('only four amounts follow the quick amounts', () => {
  const amountsMl = listPreferredAmounts([250], buildUsage([110, 120, 130, 140, 160]), 'ml');

  expect(amountsMl).toEqual([250, 110, 120, 130, 140]);
});

test('four amounts follow even when every quick amount is a common size', () => {
  expect(listPreferredAmounts([237, 355, 473, 710], [], 'oz')).toHaveLength(8);
});

test('amounts that display the same in fl oz are listed once', () => {
  const amountsMl = listPreferredAmounts([250, 251], buildUsage([252, 236]), 'oz');

  expect(amountsMl).toEqual([250, 236, 355, 591, 946]);
});

test('the suggested quick amount is the most logged one that is not yet a quick amount', () => {
  expect(suggestQuickAmount([150, 250], buildUsage([250, 420]), 'ml')).toBe(420);
});

test.each([
  [250, 'ml', 2],
  [237, 'oz', 2],
  [420, 'ml', 3],
])('the default is %i ml in %s after %i drinks of 420 ml', (expected, unit, entryCount) => {
  expect(getDefaultAmount(buildUsage([420], entryCount), unit)).toBe(expected);
});

test('the remainder in drinks rounds up', () => {
  expect(countDrinksToGoal(1400, { goalMl: 2000, metFromMl: 2000 }, 250)).toBe(3);
});

test('a 64 fl oz goal takes four drinks of 16 fl oz', () => {
  expect(countDrinksToGoal(0, { goalMl: 1893, metFromMl: 1888 }, 473)).toBe(4);
});
