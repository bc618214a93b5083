import { SCHEDULER_TIMEOUT_MS } from '@/services/reminderScheduler';
import { addEntry } from '@/store/entries';
import { addReminder, updateReminder } from '@/store/reminders/edits';
import { requestNotificationPermission } from '@/store/reminders/permission';
import { syncReminders } from '@/store/reminders/sync';
import { flushPromises } from '../../../support/clock';
import { buildIntervalReminder } from '../../../support/records';
import { launchApp } from '../launchApp';

/** Fills the system's list, so a notification that is not cancelled displaces a planned one. */
const REMINDER = buildIntervalReminder({ intervalMin: 30, weekdays: 62 });
const EDITED_REMINDER = { ...REMINDER, windowStart: '09:10' };

/** Long enough for the retry after a failure, and too short for a firing. */
const RETRY_WAIT_MS = 120_000;

const rejectCall = () => Promise.reject(new Error('scheduler failed'));
const blockCall = () => new Promise(() => {});

/** Edits the reminder while call number `callIndex` to a scheduler method runs `runFault`. */
async function editWithFault(methodName, callIndex, runFault) {
  const app = await launchApp({ reminders: [REMINDER] });
  const method = app.scheduler[methodName];
  let callCount = 0;
  app.scheduler[methodName] = (parameter) =>
    callCount++ === callIndex ? runFault() : method(parameter);
  await updateReminder(app.runtime, REMINDER.id, EDITED_REMINDER);
  await flushPromises();
  return app;
}

async function expectSameAsCleanSync(app) {
  const cleanApp = await launchApp({ reminders: [EDITED_REMINDER] });
  expect(app.listPending()).toEqual(cleanApp.listPending());
  expect(await app.readContents()).toEqual(await cleanApp.readContents());
  expect(app.getState().failedReminderIds).toEqual([]);
}

describe.each([
  ['getPermission', 0],
  ['listPending', 0],
  ['cancel', 0],
  ['schedule', 0],
  ['schedule', 30],
])('at %s call %i', (methodName, callIndex) => {
  test('a rejection marks the reminder as not delivered', async () => {
    const app = await editWithFault(methodName, callIndex, rejectCall);

    expect(app.getState().failedReminderIds).toEqual([REMINDER.id]);
  });

  test('a rejection is repaired by the next sync', async () => {
    const app = await editWithFault(methodName, callIndex, rejectCall);

    await syncReminders(app.runtime);

    await expectSameAsCleanSync(app);
  });

  test('a rejection is logged once', async () => {
    const app = await editWithFault(methodName, callIndex, rejectCall);

    expect(app.logger.logError.mock.calls).toEqual([
      [expect.any(String), new Error('scheduler failed')],
    ]);
  });

  test('a call that hangs times out as not delivered', async () => {
    const app = await editWithFault(methodName, callIndex, blockCall);

    await jest.advanceTimersByTimeAsync(SCHEDULER_TIMEOUT_MS);

    expect(app.getState().failedReminderIds).toEqual([REMINDER.id]);
  });

  test('a call that hangs is retried without the user', async () => {
    const app = await editWithFault(methodName, callIndex, blockCall);

    await jest.advanceTimersByTimeAsync(RETRY_WAIT_MS);

    await expectSameAsCleanSync(app);
  });

  test('a crash is repaired by the next launch', async () => {
    const app = await editWithFault(methodName, callIndex, blockCall);

    await app.restart();

    await expectSameAsCleanSync(app);
  });
});

test('a request that hangs delays no other', async () => {
  const app = await editWithFault('schedule', 0, blockCall);

  expect(app.listPending()).toHaveLength(63);
});

test('retries stop after a success', async () => {
  const app = await editWithFault('schedule', 0, rejectCall);
  await jest.advanceTimersByTimeAsync(RETRY_WAIT_MS);
  const listPending = jest.spyOn(app.scheduler, 'listPending');

  await jest.advanceTimersByTimeAsync(RETRY_WAIT_MS);

  expect(listPending).not.toHaveBeenCalled();
});

test('a blocked sync does not block a drink', async () => {
  const app = await editWithFault('schedule', 0, blockCall);

  expect(await addEntry(app.runtime, 250)).toBe(true);
});

test('notification ids whose write failed are stored by the next sync', async () => {
  const app = await launchApp({ reminders: [EDITED_REMINDER], permission: 'undetermined' });
  app.shouldStatementFail.mockImplementation((sql) => sql.startsWith('UPDATE Reminder'));
  await requestNotificationPermission(app.runtime);
  app.setWritesFailing(false);

  await syncReminders(app.runtime);

  await expectSameAsCleanSync(app);
});

describe('permission', () => {
  test('when denied, a reminder is saved and nothing is scheduled', async () => {
    const app = await launchApp({ permission: 'denied' });

    await addReminder(app.runtime, REMINDER);
    await flushPromises();

    expect((await app.readContents()).reminders).toMatchObject([{ notificationIds: [] }]);
    expect(app.listPending()).toEqual([]);
  });

  test.each([
    ['denied', 'granted', 64],
    ['granted', 'denied', 0],
  ])(
    'a change from %s to %s is applied on resume',
    async (initialPermission, permission, pendingCount) => {
      const app = await launchApp({ reminders: [REMINDER], permission: initialPermission });
      app.scheduler.system.setState({ permission });

      await app.resume();

      expect(app.getState().settings.permission).toBe(permission);
      expect(app.listPending()).toHaveLength(pendingCount);
    },
  );
});
