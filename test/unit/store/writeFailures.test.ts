import { addEntry, deleteEntry, updateEntry } from '@/store/entries';
import { completeOnboarding } from '@/store/onboarding';
import { setDailyGoal, setUnit, updateProfile, updateSettings } from '@/store/preferences';
import { replaceAllQuickAmounts } from '@/store/quickAmounts';
import { addReminder, deleteReminder, updateReminder } from '@/store/reminders/edits';
import { selectTodayEntries } from '@/store/selectors';
import { undoNewestChange } from '@/store/undo';
import { flushPromises } from '../../support/clock';
import { buildEntry, buildFixedReminder, buildOnboardingAnswers } from '../../support/records';
import { readTables } from '../readTables';
import { launchApp } from './launchApp';

const ENTRY = buildEntry(250, '2027-01-21T09:00:00.000+01:00');
const REMINDER = buildFixedReminder();

/** A button press has no return value, so its success is read from the stored presses. */
async function pressButton(app, kind) {
  const [id] = Object.keys(app.scheduler.system.getState().deliveries);
  await app.scheduler.respond(id, kind);
  return readTables(app.file).HandledPress.length === 1;
}

/** Presses Undo, or "Try again" after a failure. Returns whether the change was reverted. */
async function pressUndo(app) {
  const { retry = () => undoNewestChange(app.runtime) } = app.getToast();
  void retry();
  await flushPromises();
  return app.getToast().kind === 'undone';
}

/** `write` names the repository method whose statements are failed. */
const ACTIONS = [
  {
    name: 'onboarding',
    write: 'preferences.put',
    isOnboarded: false,
    run: (app) =>
      completeOnboarding(app.runtime, buildOnboardingAnswers({ firstReminder: REMINDER })),
  },
  { name: 'logging a drink', write: 'entries.insert', run: (app) => addEntry(app.runtime, 150) },
  {
    name: 'editing a drink',
    write: 'entries.update',
    run: (app) => updateEntry(app.runtime, ENTRY, { ...ENTRY, amountMl: 400 }),
  },
  {
    name: 'deleting a drink',
    write: 'entries.delete',
    run: (app) => deleteEntry(app.runtime, ENTRY),
  },
  {
    name: 'undoing a drink',
    write: 'entries.delete',
    prepare: (app) => addEntry(app.runtime, 150),
    run: pressUndo,
  },
  {
    name: 'undoing a delete',
    write: 'entries.insert',
    prepare: (app) => deleteEntry(app.runtime, ENTRY),
    run: pressUndo,
  },
  {
    name: 'editing the profile',
    write: 'preferences.put',
    run: (app) => updateProfile(app.runtime, { name: 'Ana' }),
  },
  {
    name: 'switching the unit',
    write: 'preferences.put',
    run: (app) => setUnit(app.runtime, 'oz'),
  },
  {
    name: 'editing settings',
    write: 'preferences.updateSettings',
    run: (app) => updateSettings(app.runtime, { quietEnd: '11:00' }),
  },
  {
    name: 'setting the goal',
    write: 'preferences.put',
    run: (app) => setDailyGoal(app.runtime, 1500),
  },
  {
    name: 'setting quick amounts',
    write: 'preferences.put',
    run: (app) => replaceAllQuickAmounts(app.runtime, [500, 200]),
  },
  {
    name: 'adding a reminder',
    write: 'reminders.insert',
    run: (app) => addReminder(app.runtime, REMINDER),
  },
  {
    name: 'editing a reminder',
    write: 'reminders.update',
    run: (app) => updateReminder(app.runtime, REMINDER.id, { enabled: false }),
  },
  {
    name: 'deleting a snoozed reminder',
    write: 'reminders.delete',
    prepare: (app) => app.scheduler.respond(app.deliverNext(), 'snooze'),
    run: (app) => deleteReminder(app.runtime, REMINDER.id),
  },
  {
    name: 'undoing the delete of a reminder',
    write: 'reminders.restore',
    prepare: (app) => deleteReminder(app.runtime, REMINDER.id),
    run: pressUndo,
  },
  {
    name: 'the Log button',
    write: 'reminders.recordPress',
    prepare: (app) => app.deliverNext(),
    run: (app) => pressButton(app, 'log'),
  },
  {
    name: 'the Snooze button',
    write: 'reminders.recordPress',
    prepare: (app) => app.deliverNext(),
    run: (app) => pressButton(app, 'snooze'),
  },
];

async function prepareApp({ isOnboarded, prepare }) {
  const app = await launchApp({ isOnboarded, entries: [ENTRY], reminders: [REMINDER] });
  await prepare?.(app);
  await flushPromises();
  app.shouldStatementFail.mockClear();
  return app;
}

/** The statements of a successful write, without those of the refresh that follows it. */
async function listStatements(action) {
  const app = await prepareApp(action);
  const [repositoryName, methodName] = action.write.split('.');
  const repository = app.runtime.repository[repositoryName];
  const write = repository[methodName];
  let statements;
  jest.spyOn(repository, methodName).mockImplementationOnce(async (...parameters) => {
    const result = await write(...parameters);
    statements = app.shouldStatementFail.mock.calls.flat();
    return result;
  });
  await action.run(app);
  return statements;
}

function takeSnapshot(app) {
  const { profile, settings, goals, quickAmounts, reminders } = app.getState();
  return {
    state: { profile, settings, goals, quickAmounts, reminders },
    todayEntries: selectTodayEntries(app.getState()),
    tables: readTables(app.file),
    pending: app.listPending(),
  };
}

test.each(ACTIONS)(
  '$name fails atomically at each statement, and can be retried',
  async (action) => {
    expect.hasAssertions();
    for (const [index, sql] of (await listStatements(action)).entries()) {
      const app = await prepareApp(action);
      const snapshot = takeSnapshot(app);
      let statementCount = 0;
      app.shouldStatementFail.mockImplementation(() => statementCount++ === index);

      const isStored = await action.run(app);
      await flushPromises();

      // `sql` is included so that a failure names the statement.
      const outcome = { sql, isStored, toastKind: app.getToast().kind };
      expect(outcome).toEqual({ sql, isStored: false, toastKind: 'error' });
      expect(takeSnapshot(app)).toEqual(snapshot);

      expect(await action.run(app)).toBe(true);
      expect(readTables(app.file)).not.toEqual(snapshot.tables);
    }
  },
);
