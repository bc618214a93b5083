import { addReminder, deleteReminder, updateReminder } from '@/store/reminders/edits';
import { syncReminders } from '@/store/reminders/sync';
import { isWriteStatement } from '../../../standIns/faultyConnection';
import { flushPromises, setNow } from '../../../support/clock';
import {
  buildFixedReminder,
  buildIntervalReminder,
  buildReminderList,
} from '../../../support/records';
import { launchApp } from '../launchApp';

const REMINDER = buildFixedReminder();

test('a saved reminder is scheduled with its advance alert and the first quick amount', async () => {
  const app = await launchApp();

  await addReminder(app.runtime, buildFixedReminder({ weekdays: 2, advance: true }));
  await flushPromises();

  const common = { title: 'First glass', logButton: { title: 'Log 150 ml', amountMl: 150 } };
  expect(app.listPending()).toMatchObject([
    { ...common, trigger: { weekday: 1, minuteOfDay: 595 }, body: 'Water reminder in 5 minutes' },
    { ...common, trigger: { weekday: 1, minuteOfDay: 600 }, body: 'Time for a drink of water.' },
  ]);
});

test('each row stores the ids of its own pending notifications', async () => {
  const app = await launchApp({ reminders: [REMINDER, buildIntervalReminder()] });

  const { reminders } = await app.readContents();

  expect(reminders.map(({ notificationIds }) => notificationIds.length)).toEqual([7, 35]);
  for (const reminder of reminders) {
    const pending = app.listPending().filter(({ reminderId }) => reminderId === reminder.id);
    expect(reminder.notificationIds).toEqual(pending.map(({ id }) => id).sort());
  }
});

test.each([
  ['disabling', (runtime) => updateReminder(runtime, REMINDER.id, { enabled: false })],
  ['deleting', (runtime) => deleteReminder(runtime, REMINDER.id)],
])('%s a reminder cancels its notifications', async (_, runAction) => {
  const app = await launchApp({ reminders: [REMINDER] });

  await runAction(app.runtime);
  await flushPromises();

  expect(app.listPending()).toEqual([]);
});

test('a repeated sync schedules, cancels and writes nothing', async () => {
  const app = await launchApp({ reminders: [REMINDER, buildIntervalReminder()] });
  const onSystemChange = jest.fn();
  app.scheduler.system.subscribe(onSystemChange);
  app.shouldStatementFail.mockClear();

  await syncReminders(app.runtime);

  expect(onSystemChange).not.toHaveBeenCalled();
  expect(app.shouldStatementFail.mock.calls.flat().filter(isWriteStatement)).toEqual([]);
});

test.each(['restart', 'resume'])('a %s schedules listed notifications again', async (event) => {
  const app = await launchApp({ reminders: [REMINDER] });
  const schedule = jest.spyOn(app.scheduler, 'schedule');

  await app[event]();

  expect(schedule).toHaveBeenCalledTimes(7);
});

test('a sync starts only after the previous one has finished', async () => {
  const app = await launchApp({ reminders: [REMINDER] });
  let resolveList;
  const listPending = jest
    .spyOn(app.scheduler, 'listPending')
    .mockReturnValueOnce(new Promise((resolve) => (resolveList = resolve)));

  const syncs = [syncReminders(app.runtime), syncReminders(app.runtime)];
  await flushPromises();
  expect(listPending).toHaveBeenCalledTimes(1);

  resolveList(app.listPending());
  await Promise.all(syncs);
  expect(listPending).toHaveBeenCalledTimes(2);
});

test('a sync on a later day runs one statement', async () => {
  const app = await launchApp({ reminders: [REMINDER, buildIntervalReminder()] });
  setNow('2027-01-23T12:00+01:00');
  app.shouldStatementFail.mockClear();

  await syncReminders(app.runtime);

  expect(app.shouldStatementFail).toHaveBeenCalledTimes(1);
});

test('a sync scans no entries', async () => {
  const app = await launchApp({ reminders: [REMINDER] });
  await syncReminders(app.runtime);

  const steps = await app.queryRows(
    `EXPLAIN QUERY PLAN ${app.shouldStatementFail.mock.lastCall[0]}`,
  );

  expect(JSON.stringify(steps).match(/\w+ WaterEntry /g)).toEqual(
    Array(2).fill('SEARCH WaterEntry '),
  );
});

describe('the request to open the app', () => {
  const listPrompts = (app) =>
    app.listPending().filter(({ body }) => body.includes('Open Brimful'));

  test('is on the last reminder of a cut plan', async () => {
    const app = await launchApp({
      reminders: [buildIntervalReminder({ intervalMin: 15, weekdays: 62 })],
    });

    expect(listPrompts(app)).toEqual([app.listPending().at(-1)]);
  });

  test('is absent from a complete plan', async () => {
    const app = await launchApp({ reminders: [buildIntervalReminder({ intervalMin: 15 })] });

    expect(listPrompts(app)).toEqual([]);
  });
});

test.each([
  [49, true],
  [50, false],
])('adding to %i reminders returns %s', async (length, expected) => {
  const app = await launchApp({ reminders: buildReminderList(length) });

  expect(await addReminder(app.runtime, REMINDER)).toBe(expected);
  expect((await app.readContents()).reminders).toHaveLength(50);
});
