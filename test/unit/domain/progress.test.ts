import { formatAmount } from '@/domain/amounts';
import { describeProgress, formatProgress, getDayProgress } from '@/domain/progress';
import { ML, OZ } from './formats';

const GOAL = { goalMl: 2000, metFromMl: 2000 };
const GOAL_OF_64_OZ = { goalMl: 1893, metFromMl: 1888 };

test.each([
  [0, { isMet: false, fraction: 0, percent: 0, remainingMl: 2000, excessMl: 0 }],
  [500, { isMet: false, fraction: 0.25, percent: 25, remainingMl: 1500, excessMl: 0 }],
  [580, { isMet: false, fraction: 0.29, percent: 29, remainingMl: 1420, excessMl: 0 }],
  [1999, { isMet: false, fraction: 0.9995, percent: 99, remainingMl: 1, excessMl: 0 }],
  [2000, { isMet: true, fraction: 1, percent: 100, remainingMl: 0, excessMl: 0 }],
  [2600, { isMet: true, fraction: 1, percent: 100, remainingMl: 0, excessMl: 600 }],
])('progress at %i of 2000 ml', (totalMl, expected) => {
  expect(getDayProgress(totalMl, GOAL, 'ml')).toMatchObject(expected);
});

test('the remainder of an unmet goal displays as at least 0.1 fl oz', () => {
  expect(formatAmount(getDayProgress(1999, GOAL, 'oz').remainingMl, OZ)).toBe('0.1 fl oz');
});

test('an excess that would display as 0.0 fl oz is not reported', () => {
  expect(getDayProgress(2001, GOAL, 'oz').excessMl).toBe(0);
});

test.each(['ml', 'oz'])('a total between metFromMl and goalMl is complete in %s', (unit) => {
  const expected = { isMet: true, fraction: 1, percent: 100, remainingMl: 0, excessMl: 0 };

  expect(getDayProgress(1888, GOAL_OF_64_OZ, unit)).toMatchObject(expected);
});

test('a met day displays no less than its goal in fl oz', () => {
  expect(formatProgress(getDayProgress(1888, GOAL_OF_64_OZ, 'oz'), OZ)).toBe('64.0 / 64.0 fl oz');
});

test('an empty day displays as "0 / 2000 ml"', () => {
  expect(formatProgress(getDayProgress(0, GOAL, 'ml'), ML)).toBe('0 / 2000 ml');
});

test.each([
  [1250, '1250 ml, 62% of goal'],
  [2600, '2600 ml, goal met'],
])('%i ml is described as %j', (totalMl, expected) => {
  expect(describeProgress(getDayProgress(totalMl, GOAL, 'ml'), ML)).toBe(expected);
});
