// The statistics as loops over entries, sharing no code with the app.

export const getHour = ({ loggedAt }) => Number(loggedAt.slice(11, 13));

export function addDays(dayKey, dayCount) {
  return new Date(Date.parse(dayKey) + dayCount * 86_400_000).toISOString().slice(0, 10);
}

export function sumByKey(entries, getKey) {
  const totals = {};
  for (const entry of entries) {
    totals[getKey(entry)] = (totals[getKey(entry)] ?? 0) + entry.amountMl;
  }
  return totals;
}

export function sumByDay(entries) {
  return sumByKey(entries, ({ dayKey }) => dayKey);
}

/** Converts query rows to the shape that `sumByKey` returns. */
export function indexTotals(rows, keyName) {
  return Object.fromEntries(rows.map((row) => [row[keyName], row.totalMl]));
}

/** The tenths of a fl oz that each typed amount is, by its stored ml. */
const TYPED_TENTHS = new Map(
  Array.from({ length: 2100 }, (_, tenths) => [Math.round(tenths * 2.95735), tenths]),
);

/** The fl oz total of `entries`, in whole tenths. */
export function sumTenths(entries) {
  const tenths = entries.map(({ amountMl }) => TYPED_TENTHS.get(amountMl) ?? amountMl / 2.95735);
  return Math.round(tenths.reduce((sum, value) => sum + value, 0));
}

/** `goals` ascends by `effectiveFrom`. */
function listMetDays(entries, goals) {
  const totals = sumByDay(entries);
  return Object.keys(totals).filter((dayKey) => {
    const { goalMl, unit } = goals.findLast((goal) => goal.effectiveFrom <= dayKey);
    const dayEntries = entries.filter((entry) => entry.dayKey === dayKey);
    return unit === 'ml'
      ? totals[dayKey] >= goalMl
      : sumTenths(dayEntries) >= Math.round(goalMl / 2.95735);
  });
}

export function summarizeEntries(entries, goals) {
  return {
    totalMl: sumSteps(entries, 'ml'),
    loggedDayCount: countLoggedDays(entries),
    metDayCount: listMetDays(entries, goals).length,
  };
}

export function countStreaks(entries, goals, today) {
  const metDays = listMetDays(entries, goals);
  const countEndingOn = (dayKey) =>
    metDays.includes(dayKey) ? 1 + countEndingOn(addDays(dayKey, -1)) : 0;
  return {
    current: countEndingOn(today) || countEndingOn(addDays(today, -1)),
    best: Math.max(0, ...metDays.map(countEndingOn)),
  };
}

/** The total of `entries` in whole ml or whole tenths of a fl oz. */
export function sumSteps(entries, unit) {
  return unit === 'oz'
    ? sumTenths(entries)
    : entries.reduce((sum, entry) => sum + entry.amountMl, 0);
}

export function countLoggedDays(entries) {
  return new Set(entries.map(({ dayKey }) => dayKey)).size;
}

/** The daily average in the steps of `sumSteps`. `null` without entries. */
export function averageSteps(entries, unit) {
  return entries.length === 0
    ? null
    : Math.round(sumSteps(entries, unit) / countLoggedDays(entries));
}

export function filterByDays(entries, firstDay, lastDay) {
  return entries.filter(({ dayKey }) => dayKey >= firstDay && dayKey <= lastDay);
}

/** A number that is the same for all days of one period, and one less for the period before. */
export function getPeriodIndex(kind, dayKey, weekStart) {
  const [year, month] = dayKey.split('-').map(Number);
  const dayIndex = Date.parse(dayKey) / 86_400_000;
  // Day 0 is a Thursday.
  const weekIndex = Math.floor((dayIndex + 4 - weekStart) / 7);
  return { day: dayIndex, week: weekIndex, month: year * 12 + month, year, all: 0 }[kind];
}
