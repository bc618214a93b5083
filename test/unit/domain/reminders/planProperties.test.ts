import { addDays } from 'date-fns/addDays';
import * as fc from 'fast-check';
import { formatMinuteOfDay } from '@/domain/days';
import { getNextTriggerDate } from '@/domain/reminders/notifications';
import { createSnooze } from '@/domain/reminders/snoozes';
import { setTimeZone } from '../../../support/clock';
import { CLOCK_CHANGES } from '../../clockChanges';
import { createReminderListArbitrary } from './arbitraries';
import { buildPlan, buildQuietHours } from './planSupport';
import { formatDeliveries, isQuietInstant, listReferenceDeliveries } from './referencePlan';

const HOUR_MS = 3_600_000;

/** Half are five-minute steps from 23:00 to 04:00, where clocks change. */
const clockTime = fc
  .oneof(
    fc.nat(1439),
    fc.integer({ min: -12, max: 48 }).map((step) => step * 5),
  )
  .map(formatMinuteOfDay);
const timeRange = fc.tuple(clockTime, clockTime).filter(([start, end]) => start !== end);

const scenario = fc.record({
  clockChange: fc.constantFrom(...CLOCK_CHANGES),
  minutesBeforeChange: fc.oneof(fc.integer({ min: -120, max: 1440 }), fc.nat(8 * 1440)),
  reminders: createReminderListArbitrary(clockTime),
  quietHours: fc.option(
    timeRange.map(([start, end]) => buildQuietHours(start, end)),
    { freq: 3 },
  ),
  snoozeCount: fc.nat(3),
});

/** What the plan's triggers deliver in the seven days after `now`. */
function listDeliveries({ notifications }, now) {
  return notifications.flatMap(({ reminder, kind, trigger }) => {
    let fireAt = now;
    return Array.from({ length: trigger.type === 'daily' ? 7 : 1 }, () => {
      fireAt = getNextTriggerDate(trigger, fireAt);
      return { instant: fireAt.getTime(), reminderId: reminder.id, kind };
    });
  });
}

function assertForAllPlans(checkPlan) {
  // The plan takes the time as a parameter, and the fake Date class is several times slower.
  jest.useRealTimers();
  fc.assert(
    fc.property(scenario, ({ clockChange, minutesBeforeChange, snoozeCount, ...input }) => {
      setTimeZone(clockChange.timeZone);
      const now = new Date(Date.parse(clockChange.instant) - minutesBeforeChange * 60_000);
      const snoozes = Array.from({ length: snoozeCount }, () =>
        createSnooze(input.reminders[0], input.quietHours, now),
      );
      const plan = buildPlan({ ...input, snoozes, now });
      const deliveries = listDeliveries(plan, now);
      checkPlan({
        ...input,
        now,
        plan,
        deliveries,
        clockChangeMs: Date.parse(clockChange.instant),
      });
    }),
    { numRuns: 200 },
  );
}

test('nothing is delivered inside quiet hours', () => {
  assertForAllPlans(({ deliveries, quietHours }) => {
    expect(deliveries.filter(({ instant }) => isQuietInstant(instant, quietHours))).toEqual([]);
  });
});

test('a plan has at most 64 notifications, and all 64 if it is cut', () => {
  assertForAllPlans(({ plan }) => {
    expect(plan.notifications.length).toBeLessThanOrEqual(64);
    expect(plan.notifications.length).toBeGreaterThanOrEqual(plan.cutoff ? 64 : 0);
  });
});

test('no two notifications share an id', () => {
  assertForAllPlans(({ plan }) => {
    const ids = plan.notifications.map(({ id }) => id);

    expect(ids).toEqual([...new Set(ids)]);
  });
});

test('no reminder fires twice at an instant', () => {
  assertForAllPlans(({ deliveries }) => {
    const keys = deliveries.map(({ reminderId, instant }) => `${reminderId} ${instant}`);

    expect(keys).toEqual([...new Set(keys)]);
  });
});

test('the deliveries equal the reference for seven days, or up to the cutoff', () => {
  assertForAllPlans(({ plan, deliveries, now, clockChangeMs, ...input }) => {
    const endMs = Math.min(plan.cutoff?.completeUntil ?? Infinity, addDays(now, 7) - HOUR_MS);
    // Two firings that a clock change merges have two alerts, of which either may be dropped.
    const isCompared = ({ instant, kind }) =>
      instant <= endMs &&
      (kind === 'reminder' || (kind === 'advance' && Math.abs(instant - clockChangeMs) > HOUR_MS));

    const expected = listReferenceDeliveries(input, now.getTime(), endMs);

    expect(formatDeliveries(deliveries.filter(isCompared))).toEqual(
      formatDeliveries(expected.filter(isCompared)),
    );
  });
});
