import { createAmountDraft, stepAmountDraft, validateAmountDraft } from '@/domain/amountInput';
import { ENTRY_LIMITS, GOAL_LIMITS } from '@/domain/amounts';
import cases from '../../cases/amounts.json';
import { GERMAN_ML, GERMAN_OZ, ML, OZ } from './formats';

function validateText(text, format, limits = ENTRY_LIMITS) {
  return validateAmountDraft({ text, exactMl: null }, limits, format);
}

function parseAmountMl(text, format, limits) {
  return validateText(text, format, limits).value ?? null;
}

describe('typed text', () => {
  test.each(cases.entryFromOz)('$typedOz fl oz converts to $amountMl', ({ typedOz, amountMl }) => {
    expect(parseAmountMl(typedOz, OZ)).toBe(amountMl);
  });

  test.each([
    ' 250 ',
    '250\n',
    '0250',
    '250.',
    '250.0',
    '250ml',
    '250 mL',
    '250㎖',
    '\u200e250\u00a0ml',
  ])('%j is 250 ml', (text) => {
    expect(parseAmountMl(text, ML)).toBe(250);
  });

  test.each(['２５０', '٢٥٠', '۲۵۰', '२५०', '২৫০', '๒๕๐', '၂၅၀'])(
    'the digits %s are 250',
    (text) => {
      expect(parseAmountMl(text, ML)).toBe(250);
    },
  );

  test.each([
    ['1,000', ML],
    ['1,000.0', ML],
    ['1.000', GERMAN_ML],
    ['1 000', GERMAN_ML],
    ['1\u202f000', GERMAN_ML],
    ['1’000', ML],
    ['١٬٠٠٠', ML],
  ])('%j is 1000 ml', (text, format) => {
    expect(parseAmountMl(text, format)).toBe(1000);
  });

  test.each(['8.5', '8,5', '8.50', '٨٫٥', '8.5oz', '8,5 fl oz', '8.5 FL. OZ.'])(
    '%j is 8.5 fl oz with either decimal separator',
    (text) => {
      expect([parseAmountMl(text, OZ), parseAmountMl(text, GERMAN_OZ)]).toEqual([251, 251]);
    },
  );

  test.each([
    '1e3',
    '-5',
    '−250',
    '0x10',
    'Infinity',
    'abc',
    '.',
    '25 0',
    '250 250 250 x',
    '1,00,0',
    '2.5.0',
    '2x250',
    '200-300',
    '8 oz',
    '1 l',
    '12½',
    '10³',
    '25₀',
    '①②',
    '💧',
  ])('%j is refused as not a number', (text) => {
    expect(validateText(text, ML).message).toBe('Use a plain number, 10–5000 ml');
  });

  test.each(['250.5', '250,5', '1,5'])('%j ml is refused as not whole', (text) => {
    expect(validateText(text, ML).message).toBe('Use a whole number, 10–5000 ml');
  });

  test.each(['', '  ', '0', '5', '9', '5001', '99999999999999999999999'])(
    '%j is out of range',
    (text) => {
      expect(validateText(text, ML).message).toBe('Enter 10–5000 ml');
    },
  );
});

describe.each([
  ['10', '5000', 'ml', ENTRY_LIMITS, ML],
  ['0.4', '169.0', 'fl oz', ENTRY_LIMITS, OZ],
  ['0,4', '169,0', 'fl oz', ENTRY_LIMITS, GERMAN_OZ],
  ['500', '6000', 'ml', GOAL_LIMITS, ML],
  ['16.9', '202.9', 'fl oz', GOAL_LIMITS, OZ],
])('the range %s–%s %s', (min, max, unitLabel, limits, format) => {
  test('is named by the message', () => {
    expect(validateText('0', format, limits).message).toBe(`Enter ${min}–${max} ${unitLabel}`);
  });

  test.each([min, max])('accepts %s', (text) => {
    expect(validateText(text, format, limits).isValid).toBe(true);
  });
});

test.each([10, 250, 5000])('an unedited fl oz field keeps its stored %i ml', (amountMl) => {
  const result = validateAmountDraft(createAmountDraft(amountMl, OZ), ENTRY_LIMITS, OZ);

  expect(result.value).toBe(amountMl);
});

describe('stepping', () => {
  test.each([
    ['250', 10, '260', ML],
    ['15', -10, '10', ML],
    ['4995', 10, '5000', ML],
    ['', 10, '10', ML],
    ['abc', -10, '10', ML],
    ['8,5', 0.5, '9,0', GERMAN_OZ],
    ['0.5', -0.5, '0.4', OZ],
  ])('%j by %d gives %j', (text, delta, expected, format) => {
    expect(stepAmountDraft({ text, exactMl: null }, delta, ENTRY_LIMITS, format).text).toBe(
      expected,
    );
  });

  test('discards the exact value', () => {
    const stepped = stepAmountDraft(createAmountDraft(250, OZ), 0.5, ENTRY_LIMITS, OZ);

    expect(stepped).toEqual({ text: '9.0', exactMl: null });
  });

  test.each([
    [5000, 0.5],
    [10, -0.5],
  ])('leaves a stored %i ml at its limit', (amountMl, delta) => {
    const draft = createAmountDraft(amountMl, OZ);

    expect(stepAmountDraft(draft, delta, ENTRY_LIMITS, OZ)).toEqual(draft);
  });
});

test.each([25, 40_000])('text of %i characters is refused for its length', (length) => {
  expect(validateText('250'.padStart(length, '0'), ML).message).toBe(
    'That’s too long. Enter 10–5000 ml',
  );
});
