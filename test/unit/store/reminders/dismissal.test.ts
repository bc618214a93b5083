import { addEntry, deleteEntry } from '@/store/entries';
import { deleteReminder } from '@/store/reminders/edits';
import { DEFAULT_NOW, flushPromises, setNow } from '../../../support/clock';
import { buildEntry, buildHourlyReminder } from '../../../support/records';
import { launchApp } from '../launchApp';

const ENTRY = buildEntry(250, DEFAULT_NOW);
const REMINDER = buildHourlyReminder();
let app;

beforeEach(async () => {
  app = await launchApp({ reminders: [REMINDER], entries: [ENTRY] });
  setNow('2027-01-21T19:30+01:00');
  app.scheduler.deliverDue();
});

const pressFirst = (kind) => app.scheduler.respond(app.scheduler.listDeliveredIds()[0], kind);

function failToAddEntry() {
  app.setWritesFailing(true);
  return addEntry(app.runtime, 250);
}

test.each([
  ['a launch', 0, () => app.restart()],
  ['a resume', 0, () => app.resume()],
  ['a new entry', 0, () => addEntry(app.runtime, 250)],
  ['the Log button', 0, () => pressFirst('log')],
  ['the Snooze button', 0, () => pressFirst('snooze')],
  ['a tap on a body', 0, () => pressFirst('open')],
  ['deleting the last reminder', 0, () => deleteReminder(app.runtime, REMINDER.id)],
  ['deleting an entry', 4, () => deleteEntry(app.runtime, ENTRY)],
  ['an entry that is not stored', 4, failToAddEntry],
])('%s leaves %i of four delivered reminders', async (_, expectedCount, runAction) => {
  await runAction();
  await flushPromises();

  expect(app.scheduler.listDeliveredIds()).toHaveLength(expectedCount);
});

test('a dismissal that hangs does not delay a press', async () => {
  jest.spyOn(app.scheduler, 'dismissDelivered').mockReturnValue(new Promise(() => {}));

  void pressFirst('log');
  await flushPromises();

  expect(app.getTodayTotal()).toBe(400);
});

test('a failed dismissal is logged', async () => {
  const error = new Error('dismissal failed');
  jest.spyOn(app.scheduler, 'dismissDelivered').mockRejectedValue(error);

  await app.resume();

  expect(app.logger.logError).toHaveBeenCalledWith('dismissDeliveredReminders', error);
});
