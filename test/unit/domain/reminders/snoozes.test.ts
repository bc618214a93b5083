import { createSnooze } from '@/domain/reminders/snoozes';
import { setNow } from '../../../support/clock';
import { buildFixedReminder, buildIntervalReminder } from '../../../support/records';
import { buildPlan, buildQuietHours } from './planSupport';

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
  ['another snooze', buildFixedReminder(), 2, 'snooze'],
  ['an interval firing', buildIntervalReminder({ windowStart: '07:00' }), 1, 'snooze'],
  ['a weekly firing', buildFixedReminder({ timeOfDay: '07:00' }), 1, 'reminder'],
])(
  'a snooze deferred onto %s of its reminder gives one notification',
  (_, reminder, snoozeCount, expectedKind) => {
    setNow('2027-01-21T21:55+01:00');
    const quietHours = buildQuietHours('22:00', '07:00');
    const snoozes = Array.from({ length: snoozeCount }, () =>
      createSnooze(reminder, quietHours, new Date()),
    );

    const { occurrences } = buildPlan({ reminders: [reminder], snoozes, quietHours });

    const quietEndMs = Date.parse('2027-01-22T07:00+01:00');
    const atQuietEnd = occurrences.filter(({ fireAt }) => fireAt.getTime() === quietEndMs);
    expect(atQuietEnd.map(({ kind }) => kind)).toEqual([expectedKind]);
  },
);

test('a snooze is kept within the cap when 64 sooner occurrences exist', () => {
  const reminders = Array.from({ length: 40 }, (_, index) =>
    buildIntervalReminder({ id: `r${index}`, intervalMin: 15, snoozeMin: 30 }),
  );
  const snooze = createSnooze(reminders[0], null, new Date());

  const { occurrences } = buildPlan({ reminders, snoozes: [snooze] });

  expect(occurrences.slice(63).map(({ id }) => id)).toEqual([snooze.id]);
});
