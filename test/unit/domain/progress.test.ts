import { convertToMl } from '@/domain/amounts';
import { sumEntries } from '@/domain/intake';
import { describeProgress, formatProgress, getDayProgress } from '@/domain/progress';
import { ML } from './formats';

const ML_GOAL = { goalMl: 2000, unit: 'ml' };

const sumMl = (...amountsMl) => sumEntries(amountsMl.map((amountMl) => ({ amountMl })));
const sumOunces = (quantities) =>
  sumMl(...quantities.map((quantity) => convertToMl(quantity, 'oz')));
const repeatValue = (count, value) => Array(count).fill(value);

test.each([
  [0, { isMet: false, fraction: 0, percent: 0, remainingQuantity: 2000 }],
  [500, { isMet: false, fraction: 0.25, percent: 25, remainingQuantity: 1500 }],
  [580, { isMet: false, fraction: 0.29, percent: 29, remainingQuantity: 1420 }],
  [1999, { isMet: false, fraction: 0.9995, percent: 99, remainingQuantity: 1 }],
  [2000, { isMet: true, fraction: 1, percent: 100, remainingQuantity: 0 }],
  [2250, { isMet: true, fraction: 1, percent: 112, remainingQuantity: 0 }],
])('progress at %i of 2000 ml', (totalMl, expected) => {
  expect(getDayProgress(sumMl(totalMl), ML_GOAL, 'ml')).toMatchObject(expected);
});

test.each([
  [[16, 16], 1893, { percent: 50 }],
  [repeatValue(4, 8), 1893, { totalQuantity: 32, remainingQuantity: 32 }],
  [repeatValue(8, 8), 1893, { totalQuantity: 64, percent: 100 }],
  [repeatValue(3, 20), 1893, { remainingQuantity: 4 }],
  [[63.9], 1893, { totalQuantity: 63.9, isMet: false, remainingQuantity: 0.1, percent: 99 }],
  [repeatValue(4, 20), 2366, { totalQuantity: 80, isMet: true }],
  [[32, 32, 3.6], 2000, { totalQuantity: 67.6, goalQuantity: 67.6, isMet: true }],
])('%j fl oz against a fl oz goal of %i ml gives %j', (quantities, goalMl, expected) => {
  expect(getDayProgress(sumOunces(quantities), { goalMl, unit: 'oz' }, 'oz')).toMatchObject(
    expected,
  );
});

test('an amount that is no tenth of a fl oz is summed before it is rounded', () => {
  expect(getDayProgress(sumMl(250, 250), ML_GOAL, 'oz').totalQuantity).toBe(16.9);
});

test('an unmet ml goal shown in fl oz has a remainder and is below 100%', () => {
  expect(getDayProgress(sumMl(1999), ML_GOAL, 'oz')).toMatchObject({
    isMet: false,
    remainingQuantity: 0.1,
    percent: 99,
  });
});

test('a met fl oz goal shown in ml keeps its result and its stored total', () => {
  const progress = getDayProgress(
    sumOunces(repeatValue(4, 16)),
    { goalMl: 1893, unit: 'oz' },
    'ml',
  );

  expect(progress).toMatchObject({
    isMet: true,
    totalQuantity: 1892,
    remainingQuantity: 0,
    percent: 100,
  });
});

test('an empty day displays as "0 / 2000 ml"', () => {
  expect(formatProgress(getDayProgress(sumMl(), ML_GOAL, 'ml'), ML)).toBe('0 / 2000 ml');
});

test.each([
  [1250, '1250 ml, 62% of goal'],
  [2600, '2600 ml, goal met'],
])('%i ml is described as %j', (totalMl, expected) => {
  expect(describeProgress(getDayProgress(sumMl(totalMl), ML_GOAL, 'ml'), ML)).toBe(expected);
});
