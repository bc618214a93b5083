import * as fc from 'fast-check';
import { shiftDay, toDayKey, toLocalDate } from '@/domain/days';
import { deleteEntry } from '@/store/entries';
import { selectCurrentStreak, selectQuickAmountsMl, selectTodayEntries } from '@/store/selectors';
import { undoNewestChange } from '@/store/undo';
import { DEFAULT_TIME_ZONE, flushPromises, setNow, setTimeZone } from '../../../support/clock';
import { buildFixedReminder } from '../../../support/records';
import { CLOCK_CHANGES } from '../../clockChanges';
import { launchApp } from '../launchApp';
import { countStreaks, getHour, indexTotals, sumByDay, sumByKey } from '../referenceStatistics';
import { COMMANDS, createModel } from './commands';

const RUN_COUNT = 20;
const STEPS_PER_RUN = 50;
const MAX_BATCH_DURATION_MS = 300_000;

/** What happens between two batches of commands. */
const EVENTS = {
  advanceClock: () => jest.advanceTimersByTimeAsync(2000),
  restartApp: (app) => app.restart(),
  async deleteAndUndo(app) {
    const entries = (await app.readEntries()).slice(-3);
    for (const entry of entries) await deleteEntry(app.runtime, entry);
    for (let undoCount = 0; undoCount < entries.length; undoCount++) {
      void undoNewestChange(app.runtime);
      await jest.advanceTimersByTimeAsync(500);
    }
  },
  async passMidnight() {
    setNow(toLocalDate(shiftDay(toDayKey(new Date()), 1)).getTime() - 1);
    await jest.advanceTimersByTimeAsync(60_000);
  },
  async changeTimeZone(app, { timeZone }) {
    setTimeZone(timeZone);
    await app.resume();
  },
};

const command = fc.record({
  name: fc.constantFrom('logEntry', 'logEntry', ...Object.keys(COMMANDS)),
  index: fc.nat(100),
  amountMl: fc.integer({ min: 10, max: 2500 }),
  minutesAgo: fc.oneof(fc.constant(0), fc.nat(4 * 1440)),
  goalMl: fc.integer({ min: 500, max: 3000 }),
  unit: fc.constantFrom('ml', 'oz'),
});

const step = fc.record({
  commands: fc.array(command, { minLength: 1, maxLength: 6 }),
  failingKeyword: fc.oneof(
    { weight: 3, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.constantFrom('INSERT', 'UPDATE', 'DELETE', 'COMMIT') },
  ),
  writeDelayMs: fc.constantFrom(0, 1000),
  event: fc.oneof(fc.constant('advanceClock'), fc.constantFrom(...Object.keys(EVENTS))),
  timeZone: fc.constantFrom(...CLOCK_CHANGES.map(({ timeZone }) => timeZone)),
});

/** Starts every command before any of their writes completes. */
async function runCommands(app, model, { commands, failingKeyword, writeDelayMs }) {
  const storedEntries = await app.readEntries();
  const canRun = (...keywords) => !keywords.includes(failingKeyword);
  app.shouldStatementFail.mockImplementation((sql) => !canRun(sql.match(/\w+/)[0]));
  app.setWriteDelay(writeDelayMs);

  const actions = commands.map(({ name, ...parameters }) => {
    // Gives each entry a unique `createdAt`.
    setNow(Date.now() + 1);
    const visibleEntries = [...storedEntries, ...selectTodayEntries(app.getState())];
    return COMMANDS[name]({ app, model, canRun, visibleEntries }, parameters);
  });
  if (writeDelayMs > 0) await jest.advanceTimersByTimeAsync(MAX_BATCH_DURATION_MS);
  app.setWriteDelay(0);
  await Promise.all(actions);
  await flushPromises();
  app.shouldStatementFail.mockReset();
}

/** Sorted text without ids, which compares faster than objects and gives a shorter diff. */
function formatEntries(entries) {
  return entries
    .map((entry) =>
      [entry.createdAt, entry.amountMl, entry.loggedAt, entry.dayKey, entry.updatedAt].join(' '),
    )
    .sort();
}

function formatGoals(goals) {
  return goals.map(({ effectiveFrom, goalMl, unit }) => `${effectiveFrom} ${goalMl} ${unit}`);
}

function expectStoreToMatch(app, { entries, goals, unit, quickAmountsMl, quietHours }) {
  const state = app.getState();
  const allEntries = [...entries.values()];
  const today = toDayKey(new Date());
  expect({
    today: state.today,
    entries: formatEntries(selectTodayEntries(state)),
    goals: formatGoals(state.goals),
    unit: state.profile.unit,
    streak: selectCurrentStreak(state),
    quickAmountsMl: selectQuickAmountsMl(state),
    settings: state.settings,
    logButtonTitles: app.listPending().map(({ logButton }) => logButton.title),
  }).toEqual({
    today,
    entries: formatEntries(allEntries.filter(({ dayKey }) => dayKey === today)),
    goals: formatGoals(goals),
    unit,
    streak: countStreaks(allEntries, goals, today).current,
    quickAmountsMl,
    settings: expect.objectContaining(quietHours),
    logButtonTitles: Array(2).fill(
      unit === 'ml'
        ? `Log ${quickAmountsMl[0]} ml`
        : `Log ${(quickAmountsMl[0] / 29.5735).toFixed(1)} fl oz`,
    ),
  });
}

async function expectDatabaseToMatch(app, { entries, goals, unit }) {
  const contents = await app.readContents();
  const dayRows = await app.queryRows('SELECT * FROM DailyTotal');
  const hourRows = await app.queryRows(
    "SELECT monthKey || ' ' || hour AS monthHour, totalMl FROM MonthlyHourTotal",
  );
  const allEntries = [...entries.values()];
  expect({
    entries: formatEntries(contents.entries),
    goals: formatGoals(contents.goals),
    unit: contents.profile.unit,
    dayTotals: indexTotals(dayRows, 'dayKey'),
    hourTotals: indexTotals(hourRows, 'monthHour'),
  }).toEqual({
    entries: formatEntries(allEntries),
    goals: formatGoals(goals),
    unit,
    dayTotals: sumByDay(allEntries),
    hourTotals: sumByKey(allEntries, (entry) => `${entry.dayKey.slice(0, 7)} ${getHour(entry)}`),
  });
}

test('the store and the database match the model after every step', async () => {
  // Sequences shrink to any length, and average STEPS_PER_RUN.
  const sequence = fc.noBias(fc.array(step, { maxLength: 2 * STEPS_PER_RUN, size: 'max' }));
  const property = fc.asyncProperty(sequence, async (steps) => {
    // Shortly before a clock change and the end of a month.
    setTimeZone(DEFAULT_TIME_ZONE);
    setNow('2027-03-27T15:10+01:00');
    const app = await launchApp({ reminders: [buildFixedReminder({ weekdays: 0b0001001 })] });
    const model = createModel();

    for (const currentStep of steps) {
      await runCommands(app, model, currentStep);
      expectStoreToMatch(app, model);
      await EVENTS[currentStep.event](app, currentStep);
      expectStoreToMatch(app, model);
      await expectDatabaseToMatch(app, model);
    }
  });

  await fc.assert(property, { numRuns: RUN_COUNT });
});
