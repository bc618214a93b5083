import { findBusiestHour, getDailyAverage } from '@/domain/statistics';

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

  expect(findBusiestHour(hourTotals)).toBe(0);
});

test('a period without entries has no busiest hour', () => {
  expect(findBusiestHour([])).toBeNull();
});
