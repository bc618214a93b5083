import { sumEntries } from '@/domain/intake';
import { countEntriesToGoal, getCatchUpQuantity, getElapsedDayFraction } from '@/domain/pace';
import { getDayProgress } from '@/domain/progress';

function buildProgress(amountMl, unit = 'ml', goalMl = 2000) {
  return getDayProgress(sumEntries([{ amountMl }]), { goalMl, unit }, unit);
}

test.each([
  ['06:00', null, 0],
  ['14:30', null, 0.5],
  ['22:30', null, 1],
  ['12:00', { startMinute: 20 * 60, endMinute: 10 * 60 }, 0.2],
  ['12:00', { startMinute: 8 * 60, endMinute: 16 * 60 }, 0.5],
  ['20:00', { startMinute: 8 * 60, endMinute: 16 * 60 }, 0.75],
])('at %s with quiet hours %j, %d of the day has passed', (clockTime, quietHours, expected) => {
  expect(getElapsedDayFraction(new Date(`2027-01-21T${clockTime}`), quietHours)).toBe(expected);
});

test.each([
  [750, 0.5, null],
  [749, 0.5, 250],
  [500, 0.5, 500],
  [1333, 1, 667],
])('%i ml at %d of the day leaves %s to catch up', (totalMl, elapsedFraction, expected) => {
  expect(getCatchUpQuantity(buildProgress(totalMl), elapsedFraction, 250, 'ml')).toBe(expected);
});

test.each([
  [900, 3],
  [1750, 1],
  [1751, null],
])('%i of 2000 ml leaves %s entries of 500 ml', (totalMl, expected) => {
  expect(countEntriesToGoal(buildProgress(totalMl), 500, 'ml')).toBe(expected);
});

test('a 64 fl oz goal takes four entries of 16 fl oz', () => {
  expect(countEntriesToGoal(buildProgress(0, 'oz', 1893), 473, 'oz')).toBe(4);
});
