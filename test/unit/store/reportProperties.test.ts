import * as fc from 'fast-check';
import { toDayKey, toTimestamp } from '@/domain/days';
import { readBestStreak, readStatsReport } from '@/queries/reports';
import { selectCurrentStreak } from '@/store/selectors';
import { setNow, setTimeZone } from '../../support/clock';
import { createInstallation } from '../../support/installation';
import { launchRuntime } from '../../support/launchRuntime';
import { buildEntry } from '../../support/records';
import { CLOCK_CHANGES } from '../clockChanges';
import {
  countStreaks,
  getHour,
  indexTotals,
  sumByDay,
  sumByKey,
  summarizeEntries,
  sumTenths,
} from './referenceStatistics';

/** Relative to a clock change. Most are within five days of it, so that streaks form. */
const minuteOffset = fc.noBias(
  fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: -5 * 1440, max: 5 * 1440 }) },
    { weight: 1, arbitrary: fc.integer({ min: -400 * 1440, max: 40 * 1440 }) },
  ),
);
const drink = fc.record({
  minuteOffset,
  amountMl: fc.constantFrom(10, 473, 500, 1000, 1888, 2000),
});

const scenario = fc.record({
  clockChange: fc.constantFrom(...CLOCK_CHANGES),
  drinks: fc.array(
    fc.record({
      original: drink,
      edited: drink,
      change: fc.constantFrom('none', 'none', 'edit', 'delete'),
    }),
    { maxLength: 50, size: 'max' },
  ),
  goalChanges: fc.array(
    fc.record({
      minuteOffset,
      goalMl: fc.constantFrom(500, 1893, 3000),
      unit: fc.constantFrom('ml', 'oz'),
    }),
    {
      maxLength: 3,
    },
  ),
  todayOffset: minuteOffset,
  weekStart: fc.nat(6),
});

/** Writes a scenario through `repository`, and returns the records that should remain. */
async function writeHistory(repository, initialGoals, { drinks, goalChanges }, toDate) {
  const toEntry = (values) => buildEntry(values.amountMl, toTimestamp(toDate(values.minuteOffset)));
  const entries = [];
  for (const { original, edited, change } of drinks) {
    let entry = toEntry(original);
    await repository.entries.insert(entry);
    if (change === 'edit') {
      entry = { ...toEntry(edited), id: entry.id };
      await repository.entries.update(entry);
    }
    if (change === 'delete') await repository.entries.delete(entry.id);
    else entries.push(entry);
  }

  const goalsByDay = new Map(initialGoals.map((goal) => [goal.effectiveFrom, goal]));
  for (const { minuteOffset: offset, ...goal } of goalChanges) {
    const effectiveFrom = toDayKey(toDate(offset));
    goalsByDay.set(effectiveFrom, { ...goal, id: effectiveFrom, effectiveFrom });
  }
  const goals = [...goalsByDay.keys()].sort().map((dayKey) => goalsByDay.get(dayKey));
  await repository.preferences.put({ goals });
  return { entries, goals };
}

function assertForAllHistories(checkHistory) {
  const property = fc.asyncProperty(
    scenario,
    async ({ clockChange, todayOffset, weekStart, ...writes }) => {
      setTimeZone(clockChange.timeZone);
      const toDate = (offset) => new Date(Date.parse(clockChange.instant) + offset * 60_000);
      const installation = await createInstallation();
      const { repository } = installation.createServices();
      await repository.open();
      const { goals } = await installation.readContents();

      const history = await writeHistory(repository, goals, writes, toDate);
      await checkHistory(repository, {
        ...history,
        installation,
        weekStart,
        today: toDayKey(toDate(todayOffset)),
      });
      installation.file.close();
    },
  );
  return fc.assert(property, { numRuns: 50 });
}

test('the report of each period equals a loop over its entries', () =>
  assertForAllHistories(async (repository, { entries, goals, today, weekStart }) => {
    for (const kind of ['day', 'week', 'month', 'year', 'all']) {
      const report = await readStatsReport(repository, {
        kind,
        selectedDay: today,
        today,
        weekStart,
      });

      const { firstDay, lastDay } = report.range;
      const included = entries.filter(
        ({ dayKey }) => kind === 'all' || (dayKey >= firstDay && dayKey <= lastDay),
      );
      const hasIntake = ({ totalMl }) => totalMl > 0;
      expect({
        summary: report.summary,
        hours: indexTotals(report.hours, 'hour'),
        weekdays: indexTotals(report.weekdays, 'weekday'),
        days: indexTotals(report.days.filter(hasIntake), 'dayKey'),
        months: indexTotals(report.months.filter(hasIntake), 'monthStart'),
      }).toEqual({
        summary: {
          ...summarizeEntries(included, goals),
          totalOz: expect.closeTo(sumTenths(included) / 10, 1),
        },
        hours: sumByKey(included, getHour),
        weekdays: sumByKey(included, ({ dayKey }) => new Date(dayKey).getUTCDay()),
        days: kind === 'week' || kind === 'month' ? sumByDay(included) : {},
        months: sumByKey(included, ({ dayKey }) => `${dayKey.slice(0, 7)}-01`),
      });
    }
  }));

test('the streaks equal a loop over all entries', () =>
  assertForAllHistories(async (repository, { installation, entries, goals, today }) => {
    setNow(`${today}T12:00`);
    const { store } = await launchRuntime(installation);

    expect({
      current: selectCurrentStreak(store.getState()),
      best: await readBestStreak(repository),
    }).toEqual(countStreaks(entries, goals, today));
  }));
