// An exhaustive implementation of the reminder rules that shares no code with the app.
// A "clock" value is a local date and time, encoded as if it were UTC milliseconds.

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const ADVANCE_MS = 5 * MINUTE_MS;

const getOffsetMs = (instant) => -new Date(instant).getTimezoneOffset() * MINUTE_MS;
const toClock = (instant) => instant + getOffsetMs(instant);
const parseTimeMs = (clockTime) => Date.parse(`1970-01-01T${clockTime}Z`);

/** The earlier offset resolves both a skipped time and the first of two repeated times. */
function toInstant(clock) {
  const candidates = [clock - getOffsetMs(clock - DAY_MS), clock - getOffsetMs(clock + DAY_MS)];
  return candidates.find((instant) => toClock(instant) === clock) ?? candidates[0];
}

function isInQuietHours(clock, quietHours) {
  if (!quietHours) return false;
  const { startMinute, endMinute } = quietHours;
  const minute = (clock % DAY_MS) / MINUTE_MS;
  return startMinute < endMinute
    ? minute >= startMinute && minute < endMinute
    : minute >= startMinute || minute < endMinute;
}

export function isQuietInstant(instant, quietHours) {
  return isInQuietHours(toClock(instant), quietHours);
}

/** Whether the time is quiet as it was set, or where a clock change moves it. */
function isQuietClock(clock, quietHours) {
  return isInQuietHours(clock, quietHours) || isQuietInstant(toInstant(clock), quietHours);
}

function listTimesMs({ kind, timeOfDay, windowStart, windowEnd, intervalMin }) {
  if (kind === 'fixed') return [parseTimeMs(timeOfDay)];
  const timesMs = [];
  const endMs = parseTimeMs(windowEnd) + (windowEnd < windowStart ? DAY_MS : 0);
  for (let timeMs = parseTimeMs(windowStart); timeMs <= endMs; timeMs += intervalMin * MINUTE_MS) {
    timesMs.push(timeMs);
  }
  return timesMs;
}

function listClocks(reminder, startMs, endMs) {
  const clocks = [];
  const firstMidnight = (Math.floor(toClock(startMs) / DAY_MS) - 1) * DAY_MS;
  for (let midnight = firstMidnight; midnight <= toClock(endMs) + DAY_MS; midnight += DAY_MS) {
    if (reminder.weekdays & (2 ** new Date(midnight).getUTCDay())) {
      clocks.push(...listTimesMs(reminder).map((timeMs) => midnight + timeMs));
    }
  }
  return clocks;
}

function listReminderDeliveries(reminder, quietHours, startMs, endMs) {
  const kindsByInstant = new Map();
  for (const clock of listClocks(reminder, startMs, endMs)) {
    const instant = toInstant(clock);
    if (isQuietClock(clock, quietHours)) continue;
    kindsByInstant.set(instant, 'reminder');

    const alertInstant = toInstant(clock - ADVANCE_MS);
    const hasAlert =
      reminder.advance && alertInstant < instant && !isQuietClock(clock - ADVANCE_MS, quietHours);
    if (hasAlert && !kindsByInstant.has(alertInstant)) kindsByInstant.set(alertInstant, 'advance');
  }
  return [...kindsByInstant].map(([instant, kind]) => ({ instant, reminderId: reminder.id, kind }));
}

/** Everything that should be delivered after `startMs`, up to and including `endMs`. */
export function listReferenceDeliveries({ reminders, quietHours }, startMs, endMs) {
  return reminders
    .filter(({ enabled }) => enabled)
    .flatMap((reminder) => listReminderDeliveries(reminder, quietHours, startMs, endMs))
    .filter(({ instant }) => instant > startMs && instant <= endMs);
}

/** Sorted text, which compares faster than objects and gives a shorter diff. */
export function formatDeliveries(deliveries) {
  return deliveries
    .map(
      ({ instant, reminderId, kind }) => `${new Date(instant).toISOString()} ${reminderId} ${kind}`,
    )
    .sort();
}
