import {
  getClockTime,
  getDayKey,
  shiftDay,
  toDayKey,
  toLocalDate,
  toTimestamp,
} from '@/domain/days';
import { setTimeZone } from '../../support/clock';

test.each([
  ['Europe/Berlin', '2027-01-21T14:05:09.120+01:00'],
  ['UTC', '2027-01-21T13:05:09.120+00:00'],
  ['America/St_Johns', '2027-01-21T09:35:09.120-03:30'],
  ['Pacific/Kiritimati', '2027-01-22T03:05:09.120+14:00'],
])('a timestamp in %s is %s', (timeZone, expected) => {
  setTimeZone(timeZone);

  expect(toTimestamp(new Date('2027-01-21T13:05:09.120Z'))).toBe(expected);
});

test('a timestamp from another zone keeps its written date and time', () => {
  const timestamp = '2027-01-22T03:05:00.000+14:00';

  expect([getDayKey(timestamp), getClockTime(timestamp)]).toEqual(['2027-01-22', '03:05']);
});

test.each([
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
  ['2027-03-29', -1, '2027-03-28'],
  ['2027-10-31', 1, '2027-11-01'],
])('%s shifted by %i is %s', (dayKey, dayCount, expected) => {
  expect(shiftDay(dayKey, dayCount)).toBe(expected);
});

test.each([
  ['Europe/Berlin', '2027-01-21T00:00+01:00', '2027-01-22T00:00+01:00'],
  ['Europe/Berlin', '2027-10-31T00:30+02:00', '2027-11-01T00:00+01:00'],
  ['America/Santiago', '2027-09-04T12:00-04:00', '2027-09-05T01:00-03:00'],
  ['America/Santiago', '2027-09-05T12:00-03:00', '2027-09-06T00:00-03:00'],
  ['America/Havana', '2027-11-06T12:00-04:00', '2027-11-07T00:00-04:00'],
])('in %s, the day after %s starts at %s', (timeZone, now, expected) => {
  setTimeZone(timeZone);

  expect(toLocalDate(shiftDay(toDayKey(new Date(now)), 1))).toEqual(new Date(expected));
});
