import { createSnooze } from '@/domain/reminders/snoozes';
import { setNow } from '../../../support/clock';
import {
  buildFixedReminder,
  buildIntervalReminder,
  buildReminderList,
} from '../../../support/records';
import { buildPlan, buildQuietHours, formatPlanDay } from './planSupport';

test.each([
  ['2027-01-21T21:49:30+01:00', '07:00', '2027-01-21T21:59:30.000+01:00'],
  ['2027-01-21T21:50:00+01:00', '07:00', '2027-01-22T07:00:00.000+01:00'],
  ['2027-01-22T03:00:30+01:00', '07:00', '2027-01-22T07:00:00.000+01:00'],
  ['2027-03-27T21:55:00+01:00', '07:00', '2027-03-28T07:00:00.000+02:00'],
  ['2027-10-30T21:55:00+02:00', '02:30', '2027-10-31T02:30:00.000+02:00'],
])('a snooze at %s with quiet hours 22:00–%s fires at %s', (now, quietEnd, expected) => {
  const quietHours = buildQuietHours('22:00', quietEnd);

  expect(createSnooze(buildFixedReminder(), quietHours, new Date(now)).fireAt).toBe(expected);
});

test.each([
  ['another snooze', buildFixedReminder(), 2, '07:00 snooze'],
  ['an interval firing', buildIntervalReminder({ windowStart: '07:00' }), 1, '07:00 reminder'],
  ['a fixed firing', buildFixedReminder({ timeOfDay: '07:00' }), 1, '07:00 reminder'],
])(
  'a snooze deferred onto %s of its reminder gives one notification',
  (_, reminder, snoozeCount, expected) => {
    setNow('2027-01-21T21:55+01:00');
    const quietHours = buildQuietHours('22:00', '07:00');
    const snoozes = Array.from({ length: snoozeCount }, () =>
      createSnooze(reminder, quietHours, new Date()),
    );

    const plan = buildPlan({ reminders: [reminder], snoozes, quietHours });

    expect(formatPlanDay(plan, '2027-01-22').filter((line) => line.startsWith('07:00'))).toEqual([
      expected,
    ]);
  },
);

test.each([
  ['09:54:00', 1],
  ['09:54:01', 0],
  ['09:55:59', 0],
  ['09:56:00', 1],
])('a 5 minute snooze at %s of a 10:00 reminder adds %i notifications', (time, expectedCount) => {
  setNow(`2027-01-21T${time}+01:00`);
  const reminder = buildFixedReminder({ snoozeMin: 5 });

  const plan = buildPlan({
    reminders: [reminder],
    snoozes: [createSnooze(reminder, null, new Date())],
  });

  expect(plan.notifications).toHaveLength(7 + expectedCount);
});

test('a snooze still fires in the same minute as another reminder', () => {
  const reminders = [buildFixedReminder(), buildFixedReminder({ id: 'other', timeOfDay: '15:20' })];

  const plan = buildPlan({ reminders, snoozes: [createSnooze(reminders[0], null, new Date())] });

  expect(formatPlanDay(plan)).toEqual(['15:20 snooze', '15:20 reminder']);
});

test('a snooze is kept when the firing that would replace it is cut', () => {
  setNow('2027-01-21T15:15+01:00');
  const reminders = buildReminderList(
    50,
    buildIntervalReminder({ intervalMin: 15, snoozeMin: 30 }),
  );
  const snooze = createSnooze(reminders[49], null, new Date());

  const { notifications } = buildPlan({ reminders, snoozes: [snooze] });

  expect(notifications.map(({ id }) => id)).toContain(snooze.id);
});
