import { resolveTimeDraft, validateTimeDraft } from '@/domain/timeInput';
import { DEFAULT_NOW, setTimeZone } from '../../support/clock';

function validatePickedTime(dayKey, clockTime) {
  return validateTimeDraft({ kind: 'picked', dayKey, clockTime }, new Date(DEFAULT_NOW));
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
