import { compareAverages, compareWithYesterday, findTrend } from '@/domain/comparisons';
import { formatLargeVolume } from '@/domain/largeVolumes';
import { findBusiestHour, getDailyAverage } from '@/domain/statistics';
import { readStatsOverview, readStatsReport } from '@/queries/stats';
import { createPeriodChart } from '@/screens/stats/chartContents';
import { selectCurrentStreak } from '@/store/selectors';
import { BRITISH_LOCALE } from '../../standIns/testDevice';
import { setNow } from '../../support/clock';
import { launchRuntime } from '../../support/launchRuntime';
import {
  addDays,
  averageSteps,
  countLoggedDays,
  countStreaks,
  filterByDays,
  getHour,
  getPeriodIndex,
  indexTotals,
  sumByKey,
  summarizeEntries,
  sumSteps,
  sumTenths,
} from '../store/referenceStatistics';
import { assertForAllHistories } from './seededHistories';

const toQuantity = (steps, unit) => (steps !== null && unit === 'oz' ? steps / 10 : steps);

function subtractAverages(currentEntries, previousEntries, unit) {
  if (currentEntries.length === 0 || previousEntries.length === 0) return null;
  return toQuantity(averageSteps(currentEntries, unit) - averageSteps(previousEntries, unit), unit);
}

/** Calls `checkReport` for each kind of period, around today and around a day a week earlier. */
function assertForAllReports(checkReport) {
  return assertForAllHistories(async (repository, history) => {
    const { entries, today, weekStart } = history;
    for (const kind of ['day', 'week', 'month', 'year', 'all']) {
      for (const selectedDay of [today, addDays(today, -7)]) {
        const index = getPeriodIndex(kind, selectedDay, weekStart);
        const listEntriesAt = (periodIndex) =>
          entries.filter(({ dayKey }) => getPeriodIndex(kind, dayKey, weekStart) === periodIndex);

        const report = await readStatsReport(repository, { kind, selectedDay, today, weekStart });
        checkReport(report, {
          ...history,
          included: listEntriesAt(index),
          previous: listEntriesAt(index - 1),
        });
      }
    }
  });
}

test('the totals of a period equal a loop over its entries', () =>
  assertForAllReports((report, { included, goals }) => {
    const isByMonth = report.kind === 'year' || report.kind === 'all';
    expect({
      summary: report.summary,
      hours: indexTotals(report.hours, 'hour'),
      subtotals: indexTotals(
        report.subtotals.filter(({ totalMl }) => totalMl > 0),
        'firstDay',
      ),
    }).toEqual({
      summary: {
        ...summarizeEntries(included, goals),
        totalOz: expect.closeTo(sumTenths(included) / 10, 1),
      },
      hours: sumByKey(included, getHour),
      subtotals: sumByKey(included, ({ dayKey }) =>
        isByMonth ? `${dayKey.slice(0, 7)}-01` : dayKey,
      ),
    });
  }));

test('the weekday totals cover the finished days of a period longer than a week', () =>
  assertForAllReports(({ kind, weekdays }, { included, today }) => {
    const finished = included.filter(({ dayKey }) => dayKey < today);
    const totals = sumByKey(finished, ({ dayKey }) => new Date(dayKey).getUTCDay());
    expect(indexTotals(weekdays, 'weekday')).toEqual(
      kind === 'day' || kind === 'week' ? {} : totals,
    );
  }));

test('the daily average includes today', () =>
  assertForAllReports(({ summary }, { included, unit }) => {
    expect(getDailyAverage(summary, unit)).toBe(toQuantity(averageSteps(included, unit), unit));
  }));

test('the busiest hour is the earliest with the largest displayed total', () =>
  assertForAllReports(({ hours }, { included, unit }) => {
    const totals = Array.from({ length: 24 }, (_, hour) =>
      sumSteps(
        included.filter((entry) => getHour(entry) === hour),
        unit,
      ),
    );
    const expected = included.length === 0 ? null : totals.indexOf(Math.max(...totals));
    expect(findBusiestHour(hours, unit)).toBe(expected);
  }));

test('the comparison with the period before uses finished days', () =>
  assertForAllReports(({ comparison }, { included, previous, today, unit }) => {
    const finished = included.filter(({ dayKey }) => dayKey < today);
    const difference = comparison && compareAverages(comparison, unit);
    expect(difference).toBe(subtractAverages(finished, previous, unit));
  }));

test('a large total is converted to litres or gallons from the displayed figure', () =>
  assertForAllReports(({ summary }, { included, unit }) => {
    const steps = sumSteps(included, unit);
    const [minSteps, stepsPerTenth, name] =
      unit === 'oz' ? [2560, 128, 'US gallons'] : [10_000, 100, 'litres'];
    const text = `${(Math.round(steps / stepsPerTenth) / 10).toFixed(1)} ${name}`;
    expect(formatLargeVolume(summary, { ...BRITISH_LOCALE, unit })).toBe(
      steps < minSteps ? null : text,
    );
  }));

test('the average bar of a month has its daily average and its last goal', () =>
  assertForAllHistories(async (repository, { entries, goals, today, weekStart, unit }) => {
    const request = { kind: 'year', selectedDay: today, today, weekStart };
    const report = await readStatsReport(repository, request);

    const { bars } = createPeriodChart(report, 'average', goals, { ...BRITISH_LOCALE, unit });

    const expected = Array.from({ length: 12 }, (_, index) => {
      const month = `${today.slice(0, 4)}-${String(index + 1).padStart(2, '0')}`;
      const average = averageSteps(filterByDays(entries, `${month}-01`, `${month}-31`), unit);
      const { goalMl } = goals.findLast(({ effectiveFrom }) => effectiveFrom <= `${month}-31`);
      const goal = sumSteps([{ amountMl: goalMl }], unit);
      return { value: toQuantity(average ?? 0, unit), target: toQuantity(goal, unit) };
    });
    expect(bars).toMatchObject(expected);
  }));

test.each(['00:00', '10:10', '23:59'])('today is compared with yesterday up to %s', (clockTime) =>
  assertForAllHistories(async (repository, { entries, today, weekStart, unit }) => {
    const request = { kind: 'day', selectedDay: today, today, weekStart };
    const { summary, yesterdayEntries } = await readStatsReport(repository, request);

    const current = filterByDays(entries, today, today);
    const previous = filterByDays(entries, addDays(today, -1), addDays(today, -1));
    const previousSoFar = previous.filter(({ loggedAt }) => loggedAt.slice(11, 16) <= clockTime);
    const difference = toQuantity(sumSteps(current, unit) - sumSteps(previousSoFar, unit), unit);
    expect(compareWithYesterday(summary, yesterdayEntries, clockTime, unit)).toBe(
      current.length > 0 && previous.length > 0 ? difference : null,
    );
  }),
);

test('the trend compares the last 30 finished days with the 30 before', async () => {
  const outcomes = new Set();
  await assertForAllHistories(async (repository, { entries, today, unit }) => {
    const { trend } = await readStatsOverview(repository, today);

    const current = filterByDays(entries, addDays(today, -30), addDays(today, -1));
    const previous = filterByDays(entries, addDays(today, -60), addDays(today, -31));
    const hasTrend = countLoggedDays(current) >= 7 && countLoggedDays(previous) >= 7;
    expect(findTrend(trend, unit)?.difference).toBe(
      hasTrend ? subtractAverages(current, previous, unit) : undefined,
    );
    outcomes.add(hasTrend);
  });
  expect(outcomes).toEqual(new Set([true, false]));
});

test('the streaks equal a loop over all entries', () =>
  assertForAllHistories(async (repository, { installation, entries, goals, today }) => {
    setNow(`${today}T12:00`);
    const { store } = await launchRuntime(installation);

    expect({
      current: selectCurrentStreak(store.getState()),
      best: (await readStatsOverview(repository, today)).bestStreak,
    }).toEqual(countStreaks(entries, goals, today));
  }));
