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

function isQuietClock(clock, quietHours) {
  if (!quietHours) return false;
  const { startMinute, endMinute } = quietHours;
  const minute = (clock % DAY_MS) / MINUTE_MS;
  return startMinute < endMinute
    ? minute >= startMinute && minute < endMinute
    : minute >= startMinute || minute < endMinute;
}

export function isQuietInstant(instant, quietHours) {
  return isQuietClock(toClock(instant), quietHours);
}

/** The selected days among `dayCount` days that start yesterday. */
function listMidnights(weekdays, nowMs, dayCount) {
  const yesterday = (Math.floor(toClock(nowMs) / DAY_MS) - 1) * DAY_MS;
  return Array.from({ length: dayCount }, (_, index) => yesterday + index * DAY_MS).filter(
    (midnight) => weekdays & (2 ** new Date(midnight).getUTCDay()),
  );
}

function listFixedFirings(reminder, quietHours, nowMs) {
  function findNextInstant(clock) {
    const instant = toInstant(clock);
    if (instant <= nowMs) return findNextInstant(clock + 7 * DAY_MS);
    return isQuietClock(clock, quietHours) ? null : instant;
  }
  return listMidnights(reminder.weekdays, nowMs, 7)
    .map((midnight) => midnight + parseTimeMs(reminder.timeOfDay))
    .map((clock) => ({
      mainMs: findNextInstant(clock),
      advanceMs: findNextInstant(clock - ADVANCE_MS),
    }));
}

function listIntervalFirings(reminder, nowMs) {
  const startMs = parseTimeMs(reminder.windowStart);
  const crossesMidnight = reminder.windowEnd < reminder.windowStart;
  const endMs = parseTimeMs(reminder.windowEnd) + (crossesMidnight ? DAY_MS : 0);
  const instants = new Set();
  for (const midnight of listMidnights(reminder.weekdays, nowMs, 9)) {
    for (let timeMs = startMs; timeMs <= endMs; timeMs += reminder.intervalMin * MINUTE_MS) {
      instants.add(toInstant(midnight + timeMs));
    }
  }
  const lastMs = toInstant(toClock(nowMs) + 7 * DAY_MS);
  return [...instants]
    .filter((mainMs) => mainMs <= lastMs)
    .map((mainMs) => ({
      mainMs,
      advanceMs: instants.has(mainMs - ADVANCE_MS) ? null : mainMs - ADVANCE_MS,
    }));
}

function listOccurrences(reminder, quietHours, nowMs) {
  const isAllowed = (instant) =>
    instant !== null && instant > nowMs && !isQuietInstant(instant, quietHours);
  const weekly = reminder.kind === 'fixed';
  const firings = weekly
    ? listFixedFirings(reminder, quietHours, nowMs)
    : listIntervalFirings(reminder, nowMs);

  return firings.flatMap(({ mainMs, advanceMs }) => {
    if (!isAllowed(mainMs)) return [];
    const main = { reminder, weekly, kind: 'reminder', instant: mainMs };
    if (!reminder.advance || !isAllowed(advanceMs)) return [main];
    return [main, { reminder, weekly, kind: 'advance', instant: advanceMs, main }];
  });
}

export function buildReferencePlan({ reminders, quietHours, now }) {
  const allOccurrences = reminders
    .filter(({ enabled }) => enabled)
    .flatMap((reminder) => listOccurrences(reminder, quietHours, now.getTime()))
    .sort((first, second) => first.instant - second.instant);
  const soonest = allOccurrences.slice(0, 64);
  return {
    isCapped: allOccurrences.length > 64,
    occurrences: soonest
      .filter(({ main }) => !main || soonest.includes(main))
      .map((occurrence) => ({ ...occurrence, fireAt: new Date(occurrence.instant) })),
  };
}
