import { moveAmount, validateQuickAmount } from '@/domain/quickAmounts';
import { ML, OZ } from './formats';

test.each([
  ['250', 'You already have 250 ml', ML],
  ['8.5', 'You already have 8.5 fl oz', OZ],
  ['5', 'Enter 10–5000 ml', ML],
])('%j beside 250 ml is refused with %j', (text, message, format) => {
  expect(validateQuickAmount({ text, exactMl: null }, [250], format).message).toBe(message);
});

test('an amount that displays differently from the others is accepted', () => {
  expect(validateQuickAmount({ text: '251', exactMl: null }, [250], ML).value.amountMl).toBe(251);
});

test.each([
  [0, 1, [250, 150, 350]],
  [2, 1, [150, 350, 250]],
])('moves index %i to index %i', (fromIndex, toIndex, expected) => {
  expect(moveAmount([150, 250, 350], fromIndex, toIndex)).toEqual(expected);
});
