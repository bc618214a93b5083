import {
  describeAlertSilencing,
  describeSchedule,
  describeSilencing,
  describeUpcomingTime,
  formatDuration,
} from '@/domain/reminders/descriptions';
import { AMERICAN_LOCALE, BRITISH_LOCALE } from '../../../standIns/testDevice';
import { buildFixedReminder, buildIntervalReminder } from '../../../support/records';
import { buildQuietHours } from './planSupport';

test.each([
  [127, 'Every day at 10:00', BRITISH_LOCALE],
  [62, 'Weekdays at 10:00', BRITISH_LOCALE],
  [65, 'Weekends at 10:00', BRITISH_LOCALE],
  [5, 'Tue, Sun at 10:00', BRITISH_LOCALE],
  [5, 'Sun, Tue at 10:00\u00a0AM', AMERICAN_LOCALE],
])('a fixed reminder with weekdays=%i is described as %j', (weekdays, frequency, locale) => {
  expect(describeSchedule(buildFixedReminder({ weekdays }), locale)).toEqual({
    frequency,
    window: null,
  });
});

test.each([
  [{}, 'Every 2 h'],
  [{ intervalMin: 60, weekdays: 62 }, 'Weekdays, hourly'],
  [{ intervalMin: 90, weekdays: 20 }, 'Tue, Thu, every 1 h 30 min'],
])('an interval reminder with %j is described as %j', (overrides, frequency) => {
  expect(describeSchedule(buildIntervalReminder(overrides), BRITISH_LOCALE)).toEqual({
    frequency,
    window: '09:00–17:00',
  });
});

test('a duration omits a zero part', () => {
  expect([45, 60, 90].map(formatDuration)).toEqual(['45 min', '1 h', '1 h 30 min']);
});

test.each([
  ['2027-01-21T23:59+01:00', '23:59 today', BRITISH_LOCALE],
  ['2027-01-22T00:00+01:00', '00:00 tomorrow', BRITISH_LOCALE],
  ['2027-01-23T09:00+01:00', '09:00 on Sat 23 Jan', BRITISH_LOCALE],
  ['2027-01-23T09:00+01:00', '9:00 AM on Sat, Jan 23', AMERICAN_LOCALE],
])('%s is described as %j', (timestamp, expected, locale) => {
  expect(describeUpcomingTime(new Date(timestamp), '2027-01-21', locale)).toBe(expected);
});

test.each([
  [null, buildFixedReminder({ timeOfDay: '07:00' })],
  ['Silenced by quiet hours', buildFixedReminder({ timeOfDay: '22:00' })],
  [
    '3 silenced by quiet hours',
    buildIntervalReminder({ windowStart: '20:00', windowEnd: '02:00' }),
  ],
])('silencing is described as %j', (expected, reminder) => {
  expect(describeSilencing(reminder, buildQuietHours('22:00', '07:00'))).toBe(expected);
});

test.each([
  [null, buildFixedReminder({ timeOfDay: '07:05' })],
  ['Alert silenced by quiet hours', buildFixedReminder({ timeOfDay: '07:04' })],
  ['Alert silenced by quiet hours', buildFixedReminder({ timeOfDay: '22:00' })],
  ['1 alert silenced by quiet hours', buildIntervalReminder({ windowStart: '05:00' })],
])('the silencing of alerts is described as %j', (expected, reminder) => {
  expect(describeAlertSilencing(reminder, buildQuietHours('22:00', '07:00'))).toBe(expected);
});
