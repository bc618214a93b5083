import cases from '../../../cases/reminders.json';
import { setNow, setTimeZone } from '../../../support/clock';
import {
  buildFixedReminder,
  buildHourlyReminder,
  buildIntervalReminder,
  buildReminderList,
} from '../../../support/records';
import { buildPlan, buildQuietHours, formatPlan, formatPlanDay } from './planSupport';

const DEFAULT_QUIET_HOURS = buildQuietHours('22:00', '07:00');

test.each(cases)('$name', ({ timeZone, now, quiet, reminders, capped, pending }) => {
  setTimeZone(timeZone);
  setNow(now);

  const plan = buildPlan({
    reminders,
    quietHours: quiet && buildQuietHours(quiet.start, quiet.end),
  });

  expect(formatPlan(plan)).toEqual(pending);
  expect(plan.cutoff !== null).toBe(capped);
});

test.each([
  [false, 15],
  [true, 29],
])('hourly from 07:00 to 21:00 with advance=%s is %i daily notifications', (advance, count) => {
  const reminders = [buildHourlyReminder({ advance })];

  const plan = buildPlan({ reminders, quietHours: DEFAULT_QUIET_HOURS });

  expect(plan.notifications.map(({ trigger }) => trigger.type)).toEqual(Array(count).fill('daily'));
  expect(plan).toMatchObject({ cutoff: null, refreshAt: null });
});

test.each([
  [64, 0b01, 64],
  [65, 0b11, 11],
])(
  '%i firings, with weekdays=%i on the last reminder, are %i notifications',
  (_, weekdays, count) => {
    const reminders = [
      buildIntervalReminder({ intervalMin: 60 }),
      buildFixedReminder({ weekdays }),
    ];

    expect(buildPlan({ reminders }).notifications).toHaveLength(count);
  },
);

describe('when the clocks go forward', () => {
  function formatChangeDay(reminder, quietHours = null) {
    setNow('2027-03-27T12:00+01:00');
    const reminders = [{ ...reminder, advance: true }];
    return formatPlanDay(buildPlan({ reminders, quietHours }), '2027-03-28');
  }

  test('a skipped time and its alert move forward by the gap', () => {
    expect(formatChangeDay(buildFixedReminder({ timeOfDay: '02:30' }))).toEqual([
      '03:25 advance',
      '03:30 reminder',
    ]);
  });

  test('a time that moves into quiet hours is dropped', () => {
    const reminder = buildFixedReminder({ timeOfDay: '02:30' });

    expect(formatChangeDay(reminder, buildQuietHours('03:30', '07:00'))).toEqual([]);
  });

  test('an alert that moves past its firing is dropped', () => {
    expect(formatChangeDay(buildFixedReminder({ timeOfDay: '03:00' }))).toEqual(['03:00 reminder']);
  });

  test('an alert that moves onto another firing is dropped', () => {
    const schedule = { intervalMin: 55, windowStart: '02:30', windowEnd: '03:25' };

    expect(formatChangeDay(buildIntervalReminder(schedule))).toEqual([
      '03:20 advance',
      '03:25 reminder',
      '03:30 reminder',
    ]);
  });
});

describe('a cut plan', () => {
  test('keeps reminders before the alerts of the same minute', () => {
    const reminders = buildReminderList(50, buildFixedReminder({ advance: true }));

    expect(formatPlanDay(buildPlan({ reminders }), '2027-01-22')).toEqual([
      ...Array(14).fill('09:55 advance'),
      ...Array(50).fill('10:00 reminder'),
    ]);
  });

  test('is complete only until its first missing alert', () => {
    const reminders = buildReminderList(50, buildFixedReminder({ advance: true }));

    expect(buildPlan({ reminders }).cutoff.completeUntil).toEqual(
      new Date('2027-01-22T09:54+01:00'),
    );
  });

  test('is not complete at a minute that keeps only some of its reminders', () => {
    const reminders = buildReminderList(3, buildIntervalReminder({ weekdays: 62 }));

    const plan = buildPlan({ reminders });

    expect(formatPlanDay(plan, '2027-01-28')).toEqual(['09:00 reminder']);
    expect(plan.cutoff.completeUntil).toEqual(new Date('2027-01-27T17:00+01:00'));
  });

  test('counts the repeats of a daily notification as complete', () => {
    const weekdayReminder = buildIntervalReminder({
      intervalMin: 30,
      windowEnd: '19:00',
      weekdays: 62,
    });
    setNow('2027-01-18T08:00+01:00');

    const plan = buildPlan({
      reminders: [weekdayReminder, buildFixedReminder({ timeOfDay: '07:30' })],
    });

    expect(plan.cutoff.completeUntil).toEqual(new Date('2027-01-21T07:30+01:00'));
  });
});
