import {
  chooseCatchUpTime,
  resolveTimeDraft,
  suggestYesterday,
  validateTimeDraft,
} from '@/domain/timeInput';
import { DEFAULT_NOW, setTimeZone } from '../../support/clock';
import { buildEntry } from '../../support/records';

function validatePickedTime(dayKey, clockTime, now = DEFAULT_NOW) {
  return validateTimeDraft({ kind: 'picked', dayKey, clockTime }, new Date(now), '2000-01-01');
}

test.each([
  [0, '2027-01-21T15:10:09.120+01:00', '2027-01-21T15:10:09.120+01:00'],
  [15, '2027-01-21T00:05:00.000+01:00', '2027-01-20T23:50:00.000+01:00'],
  [60, '2027-03-28T03:30:00.000+02:00', '2027-03-28T01:30:00.000+01:00'],
  [60, '2027-10-31T02:30:00.000+01:00', '2027-10-31T02:30:00.000+02:00'],
])('%i minutes before %s is %s', (minutesAgo, now, expected) => {
  expect(resolveTimeDraft({ kind: 'relative', minutesAgo }, new Date(now))).toBe(expected);
});

test.each([
  ['Europe/Berlin', '2027-03-28', '02:30', '2027-03-28T03:30:00.000+02:00'],
  ['Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T02:30:00.000+02:00'],
  ['Australia/Lord_Howe', '2027-10-03', '02:10', '2027-10-03T02:40:00.000+11:00'],
  ['America/Santiago', '2027-09-05', '00:00', '2027-09-05T01:00:00.000-03:00'],
])('in %s, the skipped or repeated time %s %s is %s', (timeZone, dayKey, clockTime, expected) => {
  setTimeZone(timeZone);

  expect(resolveTimeDraft({ kind: 'picked', dayKey, clockTime }, new Date())).toBe(expected);
});

test.each([
  ['2027-01-21', '15:11'],
  ['2000-01-01', '00:00'],
])('%s %s is accepted', (dayKey, clockTime) => {
  expect(validatePickedTime(dayKey, clockTime).value).toBe(`${dayKey}T${clockTime}:00.000+01:00`);
});

test('a time more than one minute ahead is refused', () => {
  expect(validatePickedTime('2027-01-21', '15:12').message).toMatch(/future/);
});

test('a date before 2000 is refused', () => {
  expect(validatePickedTime('1999-12-31', '23:59').message).toMatch(/2000 or later/);
});

test('an unedited time keeps its offset and skips the future check', () => {
  const loggedAt = '2027-01-23T08:00:12.345+09:00';

  expect(validateTimeDraft({ kind: 'stored', loggedAt }, new Date()).value).toBe(loggedAt);
});

test('a time 60.001 s ahead is refused', () => {
  expect(validatePickedTime('2027-01-21', '15:11', '2027-01-21T15:09:59.999+01:00').isValid).toBe(
    false,
  );
});

test.each([
  ['2027-01-21', '23:00', { kind: 'picked', dayKey: '2027-01-20', clockTime: '23:00' }],
  ['2027-01-21', '09:00', null],
  ['2027-01-22', '09:00', null],
])('the alternative to %s %s is %j', (dayKey, clockTime, expected) => {
  expect(suggestYesterday({ kind: 'picked', dayKey, clockTime }, new Date())).toEqual(expected);
});

test.each([
  [[], '09:00'],
  [['08:59'], '09:00'],
  [['09:00'], '12:00'],
  [['13:30', '07:00'], '15:00'],
  [['21:00'], '19:00'],
])('after entries at %j, a forgotten entry starts at %s', (clockTimes, expected) => {
  const entries = clockTimes.map((clockTime) =>
    buildEntry(250, `2027-01-20T${clockTime}:00.000+01:00`),
  );

  expect(chooseCatchUpTime(entries)).toBe(expected);
});
