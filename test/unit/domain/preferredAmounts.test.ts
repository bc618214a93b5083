import * as fc from 'fast-check';
import {
  getDefaultAmount,
  listPreferredAmounts,
  suggestQuickAmount,
} from '@/domain/preferredAmounts';

const QUICK_AMOUNTS_ML = [150, 250, 350, 500];

function buildUsage(amountsMl, entryCount = 3) {
  return amountsMl.map((amountMl) => ({ amountMl, entryCount }));
}

test('quick amounts, logged amounts and common sizes are sorted by size', () => {
  const amountsMl = listPreferredAmounts(QUICK_AMOUNTS_ML, buildUsage([420, 250, 600]), 'ml');

  expect(amountsMl).toEqual([150, 200, 250, 350, 420, 500, 600, 750]);
});

test('the four most logged amounts are suggested', () => {
  const amountsMl = listPreferredAmounts([250], buildUsage([900, 120, 140, 100, 160]), 'ml');

  expect(amountsMl).toEqual([100, 120, 140, 250, 900]);
});

test.each([
  [930, false],
  [929, true],
])('beside a button of 1000 ml, %i ml is suggested: %s', (amountMl, expected) => {
  expect(listPreferredAmounts([1000], buildUsage([amountMl]), 'ml').includes(amountMl)).toBe(
    expected,
  );
});

test('8 fl oz is not suggested beside 8.5', () => {
  expect(listPreferredAmounts([250], [], 'oz')).not.toContain(237);
});

test('the common fl oz sizes include 16.9 and 40', () => {
  expect(listPreferredAmounts([237, 355], [], 'oz')).toEqual([237, 355, 500, 591, 946, 1183]);
});

test.each(['ml', 'oz'])('any quick amounts leave four suggestions in %s', (unit) => {
  const quickAmounts = fc.uniqueArray(
    fc.integer({ min: 20, max: 240 }).map((step) => step * 5),
    { minLength: 1, maxLength: 4 },
  );
  fc.assert(
    fc.property(quickAmounts, (amountsMl) => {
      expect(listPreferredAmounts(amountsMl, [], unit)).toHaveLength(amountsMl.length + 4);
    }),
  );
});

test('quick amounts that display the same in fl oz are listed once', () => {
  expect(listPreferredAmounts([250, 251], [], 'oz')).not.toContain(251);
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
