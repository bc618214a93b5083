import { addReminder, deleteReminder, setReminderEnabled } from '@/store/reminders/edits';
import { undoNewestChange, UNDO_LOCK_MS } from '@/store/undo';
import { flushPromises } from '../../../support/clock';
import { buildFixedReminder, buildReminderList } from '../../../support/records';
import { launchApp } from '../launchApp';

const REMINDERS = ['A', 'B', 'C'].map((label) => buildFixedReminder({ id: label, label }));

async function pressUndo(app) {
  await flushPromises();
  void undoNewestChange(app.runtime);
  await jest.advanceTimersByTimeAsync(UNDO_LOCK_MS);
}

async function expectReminders(app, expected) {
  expect(app.getState().reminders).toMatchObject(expected);
  expect((await app.readContents()).reminders).toMatchObject(expected);
}

describe('Undo of a delete', () => {
  test.each(['A', 'B', 'C'])(
    'restores row %s at its position, with its notifications',
    async (id) => {
      const app = await launchApp({ reminders: REMINDERS });
      const contents = await app.readContents();
      await deleteReminder(app.runtime, id);

      await pressUndo(app);

      expect(await app.readContents()).toEqual(contents);
      expect(app.listPending()).toHaveLength(21);
    },
  );

  test('restores the last row before one that was added meanwhile', async () => {
    const app = await launchApp({ reminders: REMINDERS });
    await deleteReminder(app.runtime, 'C');
    await addReminder(app.runtime, buildFixedReminder({ label: 'D' }));

    await pressUndo(app);

    await expectReminders(
      app,
      ['A', 'B', 'C', 'D'].map((label) => ({ label })),
    );
  });

  test('is refused if it would make a 51st reminder', async () => {
    const app = await launchApp({ reminders: buildReminderList(50) });
    await deleteReminder(app.runtime, 'reminder-0');
    await addReminder(app.runtime, buildFixedReminder());

    await pressUndo(app);

    expect(app.getToast().message).toBe('Couldn’t undo that.');
    expect((await app.readContents()).reminders).toHaveLength(50);
  });
});

test('with slow writes, each change applies to the result of the last', async () => {
  const app = await launchApp({ reminders: REMINDERS });
  app.setWriteDelay(1000);

  void setReminderEnabled(app.runtime, 'A', false);
  void deleteReminder(app.runtime, 'B');
  void setReminderEnabled(app.runtime, 'C', false);
  await jest.advanceTimersByTimeAsync(10_000);

  await expectReminders(app, [
    { id: 'A', enabled: false },
    { id: 'C', enabled: false },
  ]);
  expect(app.listPending()).toEqual([]);
});
