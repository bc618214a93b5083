import {
  formatClockTime,
  formatDate,
  formatHour,
  formatMonth,
  formatPeriodTitle,
  formatShortDay,
} from '@/domain/dateFormat';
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

const LOCALES = [BRITISH_LOCALE, AMERICAN_LOCALE];

test.each([
  ['long', '2027-01-21', 'Thursday 21 January', 'Thursday, January 21'],
  ['long', '2026-12-31', 'Thursday 31 December 2026', 'Thursday, December 31, 2026'],
  ['medium', '2027-01-05', 'Tue 5 Jan', 'Tue, Jan 5'],
  ['short', '1970-09-01', '1 Sep 1970', 'Sep 1, 1970'],
])('the %s form of %s is %j in Britain and %j in the US', (style, dayKey, ...expected) => {
  expect(LOCALES.map((locale) => formatDate(dayKey, style, '2027-01-21', locale))).toEqual(
    expected,
  );
});

test('every month has its English name', () => {
  const dates = Array.from({ length: 12 }, (_, month) => new Date(2027, month, 15));

  expect(dates.map((date) => formatMonth(date.toISOString().slice(0, 10)))).toEqual(
    dates.map((date) => date.toLocaleDateString('en', { month: 'long', year: 'numeric' })),
  );
});

test.each([
  ['day', '2027-01-21', '2027-01-21', 'Thursday 21 January', 'Thursday, January 21'],
  ['week', '2027-01-11', '2027-01-17', '11 – 17 January', 'January 11 – 17'],
  ['week', '2026-12-28', '2027-01-03', '28 Dec – 3 Jan', 'Dec 28 – Jan 3'],
  ['week', '2026-12-14', '2026-12-20', '14 – 20 December 2026', 'December 14 – 20, 2026'],
  ['month', '2027-01-01', '2027-01-31', 'January 2027', 'January 2027'],
  ['year', '2026-01-01', '2026-12-31', '2026', '2026'],
  ['all', '2025-03-01', '2027-01-31', 'Since March 2025', 'Since March 2025'],
])('the %s period from %s to %s is titled %j or %j', (kind, firstDay, lastDay, ...expected) => {
  const range = { firstDay, lastDay };

  expect(LOCALES.map((locale) => formatPeriodTitle(kind, range, '2027-01-21', locale))).toEqual(
    expected,
  );
});
