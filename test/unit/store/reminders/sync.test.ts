import { addReminder, deleteReminder, updateReminder } from '@/store/reminders/edits';
import { syncReminders } from '@/store/reminders/sync';
import { isWriteStatement } from '../../../standIns/faultyConnection';
import { flushPromises } from '../../../support/clock';
import { buildFixedReminder, buildIntervalReminder } from '../../../support/records';
import { launchApp } from '../launchApp';

const REMINDER = buildFixedReminder();

test('a saved reminder is scheduled with its advance alert and the first quick amount', async () => {
  const app = await launchApp();

  await addReminder(app.runtime, buildFixedReminder({ weekdays: 2, advance: true }));
  await flushPromises();

  const common = { title: 'First glass', logButton: { title: 'Log 150 ml', amountMl: 150 } };
  expect(app.listPending()).toMatchObject([
    { ...common, weekly: { weekday: 1, hour: 9, minute: 55 }, body: 'Water reminder in 5 minutes' },
    { ...common, weekly: { weekday: 1, hour: 10, minute: 0 }, body: 'Time for a drink of water.' },
  ]);
});

test('each row stores the ids of its own pending notifications', async () => {
  const app = await launchApp({ reminders: [REMINDER, buildIntervalReminder()] });

  const { reminders } = await app.readContents();

  expect(reminders.map(({ notificationIds }) => notificationIds.length)).toEqual([7, 35]);
  for (const reminder of reminders) {
    const pending = app.listPending().filter(({ reminderId }) => reminderId === reminder.id);
    expect(reminder.notificationIds).toEqual(pending.map(({ id }) => id));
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

test.each([
  ['runs out', 120],
  ['is cut by the cap', 15],
])('only the last reminder before the plan %s asks to open the app', async (_, intervalMin) => {
  const app = await launchApp({ reminders: [buildIntervalReminder({ intervalMin })] });

  const prompts = app.listPending().filter(({ body }) => body.includes('Open Brimful'));

  expect(prompts).toEqual([app.listPending().at(-1)]);
});

test.each([
  [49, true],
  [50, false],
])('adding to %i reminders returns %s', async (length, expected) => {
  const reminders = Array.from({ length }, (_, index) => buildFixedReminder({ id: `r${index}` }));
  const app = await launchApp({ reminders });

  expect(await addReminder(app.runtime, REMINDER)).toBe(expected);
  expect((await app.readContents()).reminders).toHaveLength(50);
});
