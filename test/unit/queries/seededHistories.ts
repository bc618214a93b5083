import * as fc from 'fast-check';
import { toDayKey, toTimestamp } from '@/domain/days';
import { setTimeZone } from '../../support/clock';
import { createInstallation } from '../../support/installation';
import { buildEntry } from '../../support/records';
import { CLOCK_CHANGES } from '../clockChanges';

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
  /** For the 70 days before the clock change, from the latest. Gaps leave some without a trend. */
  dailyAmountsMl: fc.array(fc.option(fc.integer({ min: 10, max: 5000 }), { freq: 3 }), {
    maxLength: 70,
    size: 'max',
  }),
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
  unit: fc.constantFrom('ml', 'oz'),
});

/** Writes a scenario through `repository`, and returns the records that should remain. */
async function writeHistory(
  repository,
  initialGoals,
  { drinks, dailyAmountsMl, goalChanges },
  toDate,
) {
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
  for (const [index, amountMl] of dailyAmountsMl.entries()) {
    if (amountMl === null) continue;
    const entry = toEntry({ amountMl, minuteOffset: -1440 * (index + 1) });
    await repository.entries.insert(entry);
    entries.push(entry);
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

/** Calls `checkHistory` with a real database for each of a seeded series of histories. */
export function assertForAllHistories(checkHistory) {
  const property = fc.asyncProperty(
    scenario,
    async ({ clockChange, todayOffset, weekStart, unit, ...writes }) => {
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
        unit,
        today: toDayKey(toDate(todayOffset)),
      });
      installation.file.close();
    },
  );
  return fc.assert(property, { numRuns: 50 });
}
