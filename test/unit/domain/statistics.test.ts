import { sumEntries } from '@/domain/intake';
import { formatLargeVolume } from '@/domain/largeVolumes';
import { findBusiestHour, getDailyAverage } from '@/domain/statistics';
import { BRITISH_LOCALE, GERMAN_LOCALE } from '../../standIns/testDevice';

test.each([
  [1000, 3, 333],
  [2000, 3, 667],
  [501, 2, 251],
  [0, 0, null],
])('%i ml over %i logged days averages %s', (totalMl, loggedDayCount, expected) => {
  expect(getDailyAverage({ totalMl, loggedDayCount }, 'ml')).toBe(expected);
});

test('a tie for the busiest hour goes to the earliest', () => {
  const hourTotals = [
    { hour: 0, totalMl: 500 },
    { hour: 9, totalMl: 250 },
    { hour: 18, totalMl: 500 },
  ];

  expect(findBusiestHour(hourTotals, 'ml')).toBe(0);
});

test.each([
  ['oz', 8],
  ['ml', 9],
])('in %s, the busiest of 16 fl oz at 8 and twice 8 fl oz at 9 is %i', (unit, expected) => {
  const hourTotals = [
    { hour: 8, ...sumEntries([{ amountMl: 473 }]) },
    { hour: 9, ...sumEntries([{ amountMl: 237 }, { amountMl: 237 }]) },
  ];

  expect(findBusiestHour(hourTotals, unit)).toBe(expected);
});

test('a period without entries has no busiest hour', () => {
  expect(findBusiestHour([], 'ml')).toBeNull();
});

test.each([
  [{ totalMl: 9999 }, null, { ...BRITISH_LOCALE, unit: 'ml' }],
  [{ totalMl: 10_050 }, '10.1 litres', { ...BRITISH_LOCALE, unit: 'ml' }],
  [{ totalMl: 838_390 }, '838,4 litres', { ...GERMAN_LOCALE, unit: 'ml' }],
  [{ totalOz: 255.9 }, null, { ...BRITISH_LOCALE, unit: 'oz' }],
  [{ totalOz: 256 }, '2.0 US gallons', { ...BRITISH_LOCALE, unit: 'oz' }],
])('the large volume of %j is %j', (intake, expected, format) => {
  expect(formatLargeVolume(intake, format)).toBe(expected);
});
