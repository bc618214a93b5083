import { findNextReminder } from '@/domain/reminders/plan';
import cases from '../../../cases/reminders.json';
import { setTimeZone } from '../../../support/clock';
import { buildFixedReminder, buildIntervalReminder } from '../../../support/records';
import { buildPlan, buildQuietHours, formatOccurrence } from './planSupport';

test.each(cases)('$name', ({ timeZone, now, quiet, reminders, capped, pending }) => {
  setTimeZone(timeZone);
  const quietHours = quiet && buildQuietHours(quiet.start, quiet.end);

  const plan = buildPlan({ reminders, quietHours, now: new Date(now) });

  expect(plan.occurrences.map(formatOccurrence)).toEqual(pending);
  expect(plan.isCapped).toBe(capped);
});

test('an advance alert is dropped when a clock change moves it onto another firing', () => {
  const schedule = { weekdays: 1, intervalMin: 55, windowStart: '02:30', windowEnd: '03:25' };
  const reminders = [buildIntervalReminder({ ...schedule, id: 'r1', advance: true })];

  const plan = buildPlan({ reminders, now: new Date('2027-03-27T12:00+01:00') });

  expect(plan.occurrences.map(formatOccurrence)).toEqual([
    '2027-03-28T03:20+02:00 r1 advance once',
    '2027-03-28T03:25+02:00 r1 reminder once',
    '2027-03-28T03:30+02:00 r1 reminder once',
  ]);
});

test('a pause skips today’s interval reminders and keeps fixed ones', () => {
  const reminders = [buildIntervalReminder(), buildFixedReminder({ timeOfDay: '20:00' })];

  const { occurrences } = buildPlan({ reminders, isPausedToday: true });

  expect(occurrences.slice(0, 2).map(formatOccurrence)).toEqual([
    '2027-01-21T20:00+01:00 fixed-reminder reminder weekly',
    '2027-01-22T09:00+01:00 interval-reminder reminder once',
  ]);
});

describe('the final reminder', () => {
  test('does not exist when every occurrence repeats', () => {
    expect(buildPlan({ reminders: [buildFixedReminder()] }).finalReminder).toBeNull();
  });

  test('is the last interval firing, even if a weekly one follows it', () => {
    const reminders = [buildIntervalReminder(), buildFixedReminder({ timeOfDay: '15:05' })];

    expect(buildPlan({ reminders }).finalReminder.fireAt).toEqual(
      new Date('2027-01-28T15:00+01:00'),
    );
  });

  test('is the last one before the cap', () => {
    const plan = buildPlan({ reminders: [buildIntervalReminder({ intervalMin: 15 })] });

    expect(plan.occurrences.indexOf(plan.finalReminder)).toBe(63);
  });
});

test.each([
  ['2027-01-22T09:50+01:00', '2027-01-22T10:00+01:00'],
  ['2027-01-22T10:00+01:00', '2027-01-29T10:00+01:00'],
])('at %s, the next Friday reminder is at %s', (now, expected) => {
  const plan = buildPlan({ reminders: [buildFixedReminder({ weekdays: 32, advance: true })] });

  expect(findNextReminder(plan.occurrences, new Date(now)).fireAt).toEqual(new Date(expected));
});
