import { deleteEntry, addEntry, undoNotice, updateEntry } from '@/store/entries';
import { completeOnboarding } from '@/store/onboarding';
import { setDailyGoal, setQuickAmounts, updateProfile, updateSettings } from '@/store/preferences';
import { addReminder, deleteReminder, updateReminder } from '@/store/reminders/edits';
import { selectTodayEntries } from '@/store/selectors';
import { flushPromises } from '../../support/clock';
import {
  buildEntry,
  buildFixedReminder,
  buildGoal,
  buildOnboardingAnswers,
} from '../../support/records';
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

/** `write` names the repository method whose statements are failed. */
const ACTIONS = [
  {
    name: 'onboarding',
    write: 'preferences.put',
    isOnboarded: false,
    run: (app) => completeOnboarding(app.runtime, buildOnboardingAnswers()),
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
    run: (app) => undoNotice(app.runtime, app.listNotices('logged')[0]),
  },
  {
    name: 'undoing a delete',
    write: 'entries.insert',
    prepare: (app) => deleteEntry(app.runtime, ENTRY),
    run: (app) => undoNotice(app.runtime, app.listNotices('deleted')[0]),
  },
  {
    name: 'editing the profile',
    write: 'preferences.updateProfile',
    run: (app) => updateProfile(app.runtime, { unit: 'oz' }),
  },
  {
    name: 'editing settings',
    write: 'preferences.updateSettings',
    run: (app) => updateSettings(app.runtime, { quietEnd: '11:00' }),
  },
  {
    name: 'setting the goal',
    write: 'preferences.putGoal',
    run: (app) => setDailyGoal(app.runtime, buildGoal(1500)),
  },
  {
    name: 'setting quick amounts',
    write: 'preferences.replaceQuickAmounts',
    run: (app) => setQuickAmounts(app.runtime, [500, 200]),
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
      const outcome = { sql, isStored, errorCount: app.listNotices('error').length };
      expect(outcome).toEqual({ sql, isStored: false, errorCount: 1 });
      expect(takeSnapshot(app)).toEqual(snapshot);

      expect(await action.run(app)).toBe(true);
      expect(readTables(app.file)).not.toEqual(snapshot.tables);
    }
  },
);
