import { validateInterval, validateTimeRange } from '@/domain/reminders/schedule';

test.each([
  ['15', 15],
  ['240', 240],
  [' 90 min', 90],
  ['45 minutes', 45],
  ['٦٠', 60],
])('the interval %j is %i minutes', (text, expected) => {
  expect(validateInterval(text).value).toBe(expected);
});

test.each(['', '14', '241', '-30', '1e2', '2 h', '1:30', '6²'])(
  'the interval %j is refused',
  (text) => {
    expect(validateInterval(text).message).toBe('Enter 15–240 minutes');
  },
);

test('an interval of more than 24 characters is refused as too long', () => {
  expect(validateInterval('60'.padStart(24)).value).toBe(60);
  expect(validateInterval('60'.padStart(25)).message).toBe('That’s too long. Enter 15–240 minutes');
});

test('a fractional interval is refused as not whole', () => {
  expect(validateInterval('22.5').message).toBe('Use a whole number, 15–240 minutes');
});

test('a time range may cross midnight', () => {
  expect(validateTimeRange({ start: '22:00', end: '07:00' }).isValid).toBe(true);
});

test('a time range with equal ends is refused', () => {
  expect(validateTimeRange({ start: '09:00', end: '09:00' }).isValid).toBe(false);
});
