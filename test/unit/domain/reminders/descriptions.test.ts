import {
  describeSchedule,
  describeSilencing,
  describeUpcomingTime,
  formatDuration,
} from '@/domain/reminders/descriptions';
import { AMERICAN_LOCALE, BRITISH_LOCALE } from '../../../standIns/testDevice';
import { buildFixedReminder, buildIntervalReminder } from '../../../support/records';
import { buildQuietHours } from './planSupport';

test.each([
  [127, '10:00 · Every day', BRITISH_LOCALE],
  [62, '10:00 · Weekdays', BRITISH_LOCALE],
  [65, '10:00 · Weekends', BRITISH_LOCALE],
  [5, '10:00 · Tue, Sun', BRITISH_LOCALE],
  [5, '10:00 AM · Sun, Tue', AMERICAN_LOCALE],
])('a fixed reminder with weekdays=%i is described as %j', (weekdays, expected, locale) => {
  expect(describeSchedule(buildFixedReminder({ weekdays }), locale)).toBe(expected);
});

test('an interval reminder is described by its step, window and days', () => {
  expect(describeSchedule(buildIntervalReminder(), BRITISH_LOCALE)).toBe(
    'Every 2 h · 09:00–17:00\nEvery day',
  );
});

test('a duration omits a zero part', () => {
  expect([45, 60, 90].map(formatDuration)).toEqual(['45 min', '1 h', '1 h 30 min']);
});

test.each([
  ['2027-01-21T23:59+01:00', '23:59 today'],
  ['2027-01-22T00:00+01:00', '00:00 tomorrow'],
  ['2027-01-23T09:00+01:00', '09:00 on Saturday 23 Jan'],
])('%s is described as %j', (timestamp, expected) => {
  expect(describeUpcomingTime(new Date(timestamp), '2027-01-21', BRITISH_LOCALE)).toBe(expected);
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
