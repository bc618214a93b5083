import { formatCount, getInitial, validateName } from '@/domain/text';

describe.each(['a', '水', 'م', 'e\u0301', 'कि', 'น้', '𠮷', '👍🏽', '🇩🇪', '👨‍👩‍👧‍👦'])(
  'a name made of %s',
  (character) => {
    test('may have 40 characters', () => {
      expect(validateName(character.repeat(40)).value).toBe(character.repeat(40));
    });

    test('may not have 41 characters', () => {
      expect(validateName(character.repeat(41)).message).toBe('Use 40 characters or fewer');
    });
  },
);

test('one letter with thousands of combining marks is refused', () => {
  expect(validateName(`a${'\u0301'.repeat(5000)}`).isValid).toBe(false);
});

test.each([
  '  Ana Lee ',
  'Ana\r\nLee',
  'Ana\tLee',
  'Ana\vLee',
  'Ana\u2028Lee',
  'Ana\u0085Lee',
  '\0 Ana Lee \0',
])('the pasted name %j becomes one trimmed line', (text) => {
  expect(validateName(text).value).toBe('Ana Lee');
});

test.each([
  [' ana', 'A'],
  ['élodie', 'É'],
  ['𠮷田', '𠮷'],
  ['👨‍👩‍👧‍👦 Lee', '👨‍👩‍👧‍👦'],
  [' ', ''],
])('the initial of %j is %j', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});

test('only a count of one is singular', () => {
  expect([0, 1, 2].map((count) => formatCount(count, 'day'))).toEqual([
    '0 days',
    '1 day',
    '2 days',
  ]);
});

test.each(['a', '👩'])('320 × %s joined by U+200D is refused', (character) => {
  expect(validateName(Array(320).fill(character).join('\u200d')).isValid).toBe(false);
});

test.each([
  ['41 joined letters', Array(41).fill('a').join('\u200d')],
  ['41 joined emoji', Array(41).fill('👩').join('\u200d')],
  ['a letter under 100 marks', `a${'\u0301'.repeat(100)}`],
])('%s is refused', (_, text) => {
  expect(validateName(text).isValid).toBe(false);
});
