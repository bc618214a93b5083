import { clampDay, getPeriodRange, listDays, shiftByUnit } from '@/domain/periods';
import { setTimeZone } from '../../support/clock';

test.each([
  ['day', '2027-01-21', 1, '2027-01-21', '2027-01-21'],
  ['week', '2027-01-03', 1, '2026-12-28', '2027-01-03'],
  ['week', '2027-01-03', 0, '2027-01-03', '2027-01-09'],
  ['week', '2027-01-03', 6, '2027-01-02', '2027-01-08'],
  ['month', '2027-02-10', 1, '2027-02-01', '2027-02-28'],
  ['month', '2028-02-10', 1, '2028-02-01', '2028-02-29'],
  ['year', '2027-06-15', 1, '2027-01-01', '2027-12-31'],
])('the %s of %s with weekStart=%i is %s to %s', (unit, dayKey, weekStart, firstDay, lastDay) => {
  expect(getPeriodRange(unit, dayKey, weekStart)).toEqual({ firstDay, lastDay });
});

test.each([
  ['2027-03-31', -1, 'month', '2027-02-28'],
  ['2028-02-29', 1, 'year', '2029-02-28'],
  ['2027-03-25', 1, 'week', '2027-04-01'],
  ['2027-01-01', -1, 'day', '2026-12-31'],
])('%s shifted by %i %s is %s', (dayKey, count, unit, expected) => {
  expect(shiftByUnit(dayKey, unit, count)).toBe(expected);
});

test.each([
  ['2026-12-01', '2027-01-05'],
  ['2027-01-10', '2027-01-10'],
  ['2027-02-21', '2027-01-21'],
])('%s is clamped to %s', (dayKey, expected) => {
  expect(clampDay(dayKey, { firstDay: '2027-01-05', lastDay: '2027-01-21' })).toBe(expected);
});

test('a range that starts on a day without a midnight includes its last day', () => {
  setTimeZone('America/Santiago');

  expect(listDays({ firstDay: '2027-09-05', lastDay: '2027-09-06' })).toEqual([
    '2027-09-05',
    '2027-09-06',
  ]);
});
