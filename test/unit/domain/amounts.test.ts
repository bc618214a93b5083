import { formatAmount, formatAmountValue } from '@/domain/amounts';
import cases from '../../cases/amounts.json';
import { GERMAN_ML, GERMAN_OZ, ML, OZ } from './formats';

test.each(cases.shownAsOz)('$ml ml displays as $text fl oz', ({ ml, text }) => {
  expect(formatAmountValue(ml, OZ)).toBe(text);
});

test.each([
  ['9999 ml', 9999, ML],
  ['10,000 ml', 10_000, ML],
  ['1,234,567 ml', 1_234_567, ML],
  ['12.345 ml', 12_345, GERMAN_ML],
  ['8,5 fl oz', 250, GERMAN_OZ],
  ['3381.4 fl oz', 100_000, OZ],
  ['33.814,1 fl oz', 1_000_000, GERMAN_OZ],
])('formats %s with separators from five digits on', (expected, amountMl, format) => {
  expect(formatAmount(amountMl, format)).toBe(expected);
});
