import { addEntry, deleteEntry } from '@/store/entries';
import { setDailyGoal, setUnit, updateSettings } from '@/store/preferences';
import { replaceAllQuickAmounts } from '@/store/quickAmounts';
import { updateReminder } from '@/store/reminders/edits';
import { DEFAULT_NOW, flushPromises, setNow, setTimeZone } from '../../../support/clock';
import { buildEntry, buildIntervalReminder, buildReminderList } from '../../../support/records';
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
  ['a tap on the body', (app) => app.scheduler.respond(app.deliverNext(), 'open')],
  ['the skip switch', (app) => updateSettings(app.runtime, { skipAfterEntry: true })],
  ['midnight', () => jest.advanceTimersByTimeAsync(60_000)],
  ['a new first quick amount', (app) => replaceAllQuickAmounts(app.runtime, [330])],
  ['a unit change', (app) => setUnit(app.runtime, 'oz')],
])('%s refreshes the plan', async (_, runTrigger) => {
  const app = await launchApp({ reminders: [REMINDER] });
  const lostId = app.listPending().at(-1).id;
  await app.scheduler.cancel([lostId]);
  setNow('2027-01-21T23:59+01:00');

  await runTrigger(app);
  await flushPromises();

  expect(app.listPending().map(({ id }) => id)).toContain(lostId);
});

test.each([
  [250, { pauseWhenGoalMet: true }],
  [2000, { pauseWhenGoalMet: false }],
])('an entry of %i ml with %j runs one statement and no sync', async (amountMl, settings) => {
  const app = await launchApp({ reminders: [REMINDER], settings });
  const listPending = jest.spyOn(app.scheduler, 'listPending');
  app.shouldStatementFail.mockClear();

  await addEntry(app.runtime, amountMl);
  await flushPromises();

  expect(app.shouldStatementFail).toHaveBeenCalledTimes(1);
  expect(listPending).not.toHaveBeenCalled();
});

test('with the app open, a cut plan misses no firing past its first gap', async () => {
  setNow('2027-01-21T08:59+01:00');
  const reminders = buildReminderList(10, buildIntervalReminder({ intervalMin: 15 }));
  const app = await launchApp({ reminders });

  // From 09:00 to 11:59, which is twelve firings of each reminder.
  for (let minuteCount = 0; minuteCount < 180; minuteCount++) {
    await jest.advanceTimersByTimeAsync(60_000);
    app.scheduler.deliverDue();
  }

  expect(app.scheduler.listDeliveredIds()).toHaveLength(120);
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

  test('does not outlast a midnight that passes in the background', async () => {
    const settings = { pauseWhenGoalMet: true };
    const app = await launchApp({ reminders: [REMINDER], entries: [entry], settings });
    setNow(TOMORROW_FIRING);

    await app.scheduler.respond(app.deliverNext(), 'snooze');

    expect((await listFirings(app)).slice(0, 2)).toEqual([
      new Date('2027-01-22T09:10+01:00'),
      new Date('2027-01-22T11:00+01:00'),
    ]);
  });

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
