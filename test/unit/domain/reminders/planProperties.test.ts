import * as fc from 'fast-check';
import { formatMinuteOfDay } from '@/domain/days';
import { createSnooze } from '@/domain/reminders/snoozes';
import { setTimeZone } from '../../../support/clock';
import { buildFixedReminder, buildIntervalReminder } from '../../../support/records';
import { CLOCK_CHANGES } from '../../clockChanges';
import { buildPlan, buildQuietHours, formatOccurrence } from './planSupport';
import { buildReferencePlan, isQuietInstant } from './referencePlan';

/** Half are five-minute steps from 23:00 to 04:00, where clocks change. */
const clockTime = fc
  .oneof(
    fc.nat(1439),
    fc.integer({ min: -12, max: 48 }).map((step) => step * 5),
  )
  .map(formatMinuteOfDay);
const timeRange = fc.tuple(clockTime, clockTime).filter(([start, end]) => start !== end);

const commonFields = {
  weekdays: fc.oneof(fc.constant(127), fc.integer({ min: 1, max: 127 })),
  advance: fc.boolean(),
  enabled: fc.constantFrom(true, true, true, false),
  snoozeMin: fc.constantFrom(5, 10, 15, 30),
};
const fixedReminder = fc.record({ ...commonFields, timeOfDay: clockTime }).map(buildFixedReminder);
const intervalReminder = fc
  .record({
    ...commonFields,
    intervalMin: fc.oneof(fc.constantFrom(25, 55, 60), fc.integer({ min: 15, max: 240 })),
    windowStart: clockTime,
    windowEnd: clockTime,
  })
  .filter(({ windowStart, windowEnd }) => windowStart !== windowEnd)
  .map(buildIntervalReminder);

const scenario = fc.record({
  clockChange: fc.constantFrom(...CLOCK_CHANGES),
  minutesBeforeChange: fc.oneof(fc.integer({ min: -120, max: 1440 }), fc.nat(8 * 1440)),
  reminders: fc
    .array(fc.oneof(fixedReminder, intervalReminder), { minLength: 1, maxLength: 4 })
    .map((reminders) => reminders.map((reminder, index) => ({ ...reminder, id: `r${index}` }))),
  quietHours: fc.option(
    timeRange.map(([start, end]) => buildQuietHours(start, end)),
    { freq: 3 },
  ),
  snoozeCount: fc.nat(3),
});

function assertForAllInputs(checkInput) {
  // The plan takes the time as a parameter, and the fake Date class is several times slower.
  jest.useRealTimers();
  fc.assert(
    fc.property(scenario, ({ clockChange, minutesBeforeChange, snoozeCount, ...input }) => {
      setTimeZone(clockChange.timeZone);
      const now = new Date(Date.parse(clockChange.instant) - minutesBeforeChange * 60_000);
      const snoozes = Array.from({ length: snoozeCount }, () =>
        createSnooze(input.reminders[0], input.quietHours, now),
      );
      checkInput({ ...input, snoozes, now });
    }),
    { numRuns: 200 },
  );
}

test('no occurrence is inside quiet hours', () => {
  assertForAllInputs((input) => {
    const isQuiet = ({ fireAt }) => isQuietInstant(fireAt.getTime(), input.quietHours);

    expect(buildPlan(input).occurrences.filter(isQuiet)).toEqual([]);
  });
});

test('no occurrence is in the past', () => {
  assertForAllInputs((input) => {
    expect(buildPlan(input).occurrences.filter(({ fireAt }) => fireAt <= input.now)).toEqual([]);
  });
});

test('a plan has at most 64 occurrences', () => {
  assertForAllInputs((input) => {
    expect(buildPlan(input).occurrences.length).toBeLessThanOrEqual(64);
  });
});

test.each([
  ['an id', ({ id }) => id],
  ['a reminder and an instant', ({ reminder, fireAt }) => `${reminder.id} ${fireAt.toISOString()}`],
])('no two occurrences share %s', (_, getKey) => {
  assertForAllInputs((input) => {
    const keys = buildPlan(input).occurrences.map(getKey);

    expect(keys).toEqual([...new Set(keys)]);
  });
});

test('a plan has the soonest occurrences of the reference implementation', () => {
  assertForAllInputs((input) => {
    const plan = buildPlan({ ...input, snoozes: [] });

    const expected = buildReferencePlan(input);
    expect(plan.occurrences.map(formatOccurrence)).toEqual(
      expected.occurrences.map(formatOccurrence),
    );
    expect(plan.isCapped).toBe(expected.isCapped);
  });
});
