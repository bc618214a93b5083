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
  expect(validateQuickAmount({ text: '251', exactMl: null }, [250], ML).value).toBe(251);
});

test.each([
  [150, 1, [250, 150, 350]],
  [350, -1, [150, 350, 250]],
  [150, -1, [150, 250, 350]],
  [500, -1, [150, 250, 350]],
])('moving %i ml by %i gives %j', (amountMl, offset, expected) => {
  expect(moveAmount([150, 250, 350], amountMl, offset)).toEqual(expected);
});
