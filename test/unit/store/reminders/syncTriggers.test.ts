import { addEntry, deleteEntry } from '@/store/entries';
import { setDailyGoal, setUnit, updateSettings } from '@/store/preferences';
import { replaceAllQuickAmounts } from '@/store/quickAmounts';
import { updateReminder } from '@/store/reminders/edits';
import { DEFAULT_NOW, flushPromises, setNow, setTimeZone } from '../../../support/clock';
import { buildEntry, buildIntervalReminder } from '../../../support/records';
import { launchApp } from '../launchApp';

const REMINDER = buildIntervalReminder();
const TODAY_FIRING = new Date('2027-01-21T17:00+01:00');
const TOMORROW_FIRING = new Date('2027-01-22T09:00+01:00');

async function listFirings(app) {
  await flushPromises();
  return app.listPending().map(({ fireAtMs }) => new Date(fireAtMs));
}

test.each([
  ['a launch', (app) => app.restart()],
  ['a resume', (app) => app.resume()],
  ['a reminder edit', (app) => updateReminder(app.runtime, REMINDER.id, REMINDER)],
  ['a quiet hours edit', (app) => updateSettings(app.runtime, { quietStart: '23:00' })],
  ['the Log button', (app) => app.scheduler.respond(app.deliverNext(), 'log')],
  ['the Snooze button', (app) => app.scheduler.respond(app.deliverNext(), 'snooze')],
  ['midnight', () => jest.advanceTimersByTimeAsync(60_000)],
  ['a new first quick amount', (app) => replaceAllQuickAmounts(app.runtime, [330])],
  ['a unit change', (app) => setUnit(app.runtime, 'oz')],
  ['meeting the goal', (app) => addEntry(app.runtime, 2000)],
])('%s extends the plan to seven days from now', async (_, runTrigger) => {
  const app = await launchApp({ reminders: [REMINDER] });
  setNow('2027-01-21T23:59+01:00');

  await runTrigger(app);

  expect((await listFirings(app)).at(-1)).toEqual(new Date('2027-01-28T17:00+01:00'));
});

test('a drink that leaves the goal unmet causes no sync', async () => {
  const app = await launchApp({ reminders: [REMINDER] });
  const listPending = jest.spyOn(app.scheduler, 'listPending');

  await addEntry(app.runtime, 250);
  await flushPromises();

  expect(listPending).not.toHaveBeenCalled();
});

test('every Log button follows the first quick amount and the unit', async () => {
  const app = await launchApp({ reminders: [REMINDER] });

  await replaceAllQuickAmounts(app.runtime, [250, 150]);
  await setUnit(app.runtime, 'oz');
  await flushPromises();

  const expected = Array(35).fill({ title: 'Log 8.5 fl oz', amountMl: 250 });
  expect(app.listPending().map(({ logButton }) => logButton)).toEqual(expected);
});

test('reminders keep their clock times after a zone change', async () => {
  const app = await launchApp({ reminders: [REMINDER] });
  setTimeZone('Asia/Kathmandu');

  await app.resume();

  expect((await listFirings(app))[0]).toEqual(new Date('2027-01-22T09:00+05:45'));
});

describe('pausing when the goal is met', () => {
  test.each([
    [true, TOMORROW_FIRING],
    [false, TODAY_FIRING],
  ])('with pauseWhenGoalMet=%s, the next firing is %j', async (pauseWhenGoalMet, expected) => {
    const app = await launchApp({ reminders: [REMINDER], settings: { pauseWhenGoalMet } });

    await addEntry(app.runtime, 2000);

    expect((await listFirings(app))[0]).toEqual(expected);
  });

  const entry = buildEntry(2000, DEFAULT_NOW);

  test.each([
    ['the total drops', (runtime) => deleteEntry(runtime, entry)],
    ['the goal rises', (runtime) => setDailyGoal(runtime, 2500)],
    ['it is switched off', (runtime) => updateSettings(runtime, { pauseWhenGoalMet: false })],
  ])('ends when %s', async (_, runAction) => {
    const settings = { pauseWhenGoalMet: true };
    const app = await launchApp({ reminders: [REMINDER], entries: [entry], settings });

    await runAction(app.runtime);

    expect((await listFirings(app))[0]).toEqual(TODAY_FIRING);
  });
});
