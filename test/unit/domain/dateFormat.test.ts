import { formatClockTime, formatHour, formatShortDay } from '@/domain/dateFormat';
import { AMERICAN_LOCALE, BRITISH_LOCALE } from '../../standIns/testDevice';

test.each([
  ['00:05', '00:05', BRITISH_LOCALE],
  ['00:05', '12:05 AM', AMERICAN_LOCALE],
  ['09:30', '9:30 AM', AMERICAN_LOCALE],
  ['12:00', '12:00 PM', AMERICAN_LOCALE],
  ['23:59', '11:59 PM', AMERICAN_LOCALE],
])('the time %s displays as %s', (clockTime, expected, locale) => {
  expect(formatClockTime(clockTime, locale)).toBe(expected);
});

test.each([
  [7, '07:00', BRITISH_LOCALE],
  [0, '12 AM', AMERICAN_LOCALE],
  [14, '2 PM', AMERICAN_LOCALE],
])('hour %i displays as %s', (hour, expected, locale) => {
  expect(formatHour(hour, locale)).toBe(expected);
});

test.each([
  ['2027-01-21', 'Today'],
  ['2027-01-20', 'Yesterday'],
  ['2027-01-05', '5 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('the day %s displays as %s', (dayKey, expected) => {
  expect(formatShortDay(dayKey, '2027-01-21', BRITISH_LOCALE)).toBe(expected);
});
