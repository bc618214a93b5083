import { findAnnouncedFiring } from '@/domain/reminders/firings';
import { setNow } from '../../../support/clock';
import {
  buildFixedReminder,
  buildHourlyReminder,
  buildIntervalReminder,
} from '../../../support/records';
import { buildPlan, formatPlanDay } from './planSupport';

const REMINDER = buildIntervalReminder({
  intervalMin: 30,
  windowStart: '15:30',
  windowEnd: '16:00',
  advance: true,
});
const WHOLE_DAY = ['15:25 advance', '15:30 reminder', '15:55 advance', '16:00 reminder'];

test('a pause skips today’s interval reminders and keeps fixed ones', () => {
  const reminders = [REMINDER, buildFixedReminder({ timeOfDay: '20:00' })];

  expect(formatPlanDay(buildPlan({ reminders, isPausedToday: true }))).toEqual(['20:00 reminder']);
});

test('a pause keeps the same times on other days', () => {
  const plan = buildPlan({ reminders: [REMINDER], isPausedToday: true });

  expect(formatPlanDay(plan, '2027-01-22')).toEqual(WHOLE_DAY);
});

test('a pause keeps next week’s firings of the times that have passed today', () => {
  setNow('2027-01-21T15:40+01:00');

  const plan = buildPlan({ reminders: [REMINDER], isPausedToday: true });

  expect(formatPlanDay(plan, '2027-01-28')).toEqual(WHOLE_DAY.slice(0, 2));
});

test.each([
  ['14:54:59', WHOLE_DAY],
  ['14:59:59', WHOLE_DAY.slice(1)],
  ['15:00:00', WHOLE_DAY.slice(2)],
])('an entry at %s leaves %j', (time, expected) => {
  const plan = buildPlan({ reminders: [REMINDER], latestEntryAt: `2027-01-21T${time}+01:00` });

  expect(formatPlanDay(plan)).toEqual(expected);
});

test('an entry skips no fixed reminder', () => {
  const reminders = [buildFixedReminder({ timeOfDay: '15:30' })];

  const plan = buildPlan({ reminders, latestEntryAt: '2027-01-21T15:10+01:00' });

  expect(formatPlanDay(plan)).toEqual(['15:30 reminder']);
});

test('a skipped daily time becomes six weekly notifications', () => {
  setNow('2027-01-21T15:40+01:00');

  const plan = buildPlan({
    reminders: [buildHourlyReminder()],
    latestEntryAt: '2027-01-21T15:40+01:00',
  });

  const triggers = plan.notifications.map(({ trigger }) => trigger);
  expect(triggers.filter(({ minuteOfDay }) => minuteOfDay === 16 * 60)).toMatchObject(
    [5, 6, 0, 1, 2, 3].map((weekday) => ({ type: 'weekly', weekday })),
  );
});

test('an answered firing beyond the next seven days skips nothing', () => {
  const answeredFirings = [{ reminderId: REMINDER.id, fireAt: '2028-01-20T15:30+01:00' }];

  expect(formatPlanDay(buildPlan({ reminders: [REMINDER], answeredFirings }))).toEqual(WHOLE_DAY);
});

test.each([
  ['2027-01-21T23:57:00+01:00', new Date('2027-01-22T00:02+01:00')],
  ['2027-01-22T00:01:59+01:00', new Date('2027-01-22T00:02+01:00')],
  ['2027-01-22T00:02:00+01:00', null],
  ['2027-01-22T23:57:00+01:00', null],
])(
  'an alert for Fridays at 00:02 that is delivered at %s announces %j',
  (deliveredAt, expected) => {
    const reminder = buildFixedReminder({ timeOfDay: '00:02', weekdays: 32 });

    expect(findAnnouncedFiring(reminder, new Date(deliveredAt))).toEqual(expected);
  },
);
