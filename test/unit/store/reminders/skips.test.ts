import { addEntry, updateEntry } from '@/store/entries';
import { undoNewestChange } from '@/store/undo';
import { setNow } from '../../../support/clock';
import { buildEntry, buildFixedReminder, buildIntervalReminder } from '../../../support/records';
import { launchApp } from '../launchApp';
import { listPendingToday } from './pendingTimes';

describe('Log on an advance alert', () => {
  const reminder = buildIntervalReminder({
    intervalMin: 15,
    windowStart: '16:00',
    windowEnd: '16:15',
    advance: true,
  });
  const laterFiring = ['16:10 advance', '16:15 reminder'];

  async function launchAndPressAlert(pressTime) {
    const app = await launchApp({ reminders: [reminder] });
    setNow(`2027-01-21T${pressTime}+01:00`);
    const alertId = app.deliverNext();
    app.scheduler.deliverDue();
    await app.scheduler.respond(alertId, 'log');
    return app;
  }

  test('skips the announced firing only', async () => {
    const app = await launchAndPressAlert('15:56');

    expect(await listPendingToday(app)).toEqual(laterFiring);
  });

  test('still skips it after a restart', async () => {
    const app = await launchAndPressAlert('15:56');

    await app.restart();

    expect(await listPendingToday(app)).toEqual(laterFiring);
  });

  test('is taken back by Undo', async () => {
    const app = await launchAndPressAlert('15:56');

    void undoNewestChange(app.runtime);

    expect(await listPendingToday(app)).toEqual(['16:00 reminder', ...laterFiring]);
  });

  test('skips nothing once the announced firing has passed', async () => {
    const app = await launchAndPressAlert('16:12');

    expect(await listPendingToday(app)).toEqual(['16:15 reminder']);
  });

  test('leaves next week’s firing to be scheduled once this one has passed', async () => {
    const app = await launchAndPressAlert('15:56');

    await jest.advanceTimersByTimeAsync(6 * 60_000);

    expect(app.listPending().at(-1).fireAtMs).toBe(Date.parse('2027-01-28T16:00+01:00'));
  });
});

test('Log cancels the snooze of its own reminder only', async () => {
  const other = buildFixedReminder({ id: 'other', timeOfDay: '11:00', snoozeMin: 30 });
  const app = await launchApp({ reminders: [buildFixedReminder(), other] });
  const ids = app
    .listPending()
    .slice(0, 2)
    .map(({ id }) => id);
  for (const id of ids) {
    app.scheduler.deliver(id);
    await app.scheduler.respond(id, 'snooze');
  }

  await app.scheduler.respond(ids[0], 'log');

  expect(await listPendingToday(app)).toEqual(['15:40 snooze']);
});

describe('skipping after an entry', () => {
  const reminders = [buildIntervalReminder({ windowStart: '15:30', advance: true })];
  const firing = ['15:25 advance', '15:30 reminder'];
  const settings = { skipAfterEntry: true };

  test('is off by default', async () => {
    const app = await launchApp({
      reminders,
      entries: [buildEntry(250, '2027-01-21T15:09:00.000+01:00')],
    });

    expect(await listPendingToday(app)).toEqual(firing);
  });

  test.each([
    ['14:50:00', firing],
    ['15:10:00', []],
    ['15:10:59', []],
  ])('an entry dated %s leaves %j', async (time, expected) => {
    const app = await launchApp({ reminders, settings });

    await addEntry(app.runtime, 250, `2027-01-21T${time}.000+01:00`);

    expect(await listPendingToday(app)).toEqual(expected);
  });

  test('ignores an entry that a wrong clock dated in the future', async () => {
    const entries = [buildEntry(250, '2028-01-21T09:00:00.000+01:00')];
    const app = await launchApp({ reminders, settings, entries });

    await addEntry(app.runtime, 250);

    expect(await listPendingToday(app)).toEqual([]);
  });

  test('is taken back by Undo', async () => {
    const app = await launchApp({ reminders, settings });
    await addEntry(app.runtime, 250);
    expect(await listPendingToday(app)).toEqual([]);

    void undoNewestChange(app.runtime);

    expect(await listPendingToday(app)).toEqual(firing);
  });

  test('follows an edit of the entry’s time', async () => {
    const entry = buildEntry(250, '2027-01-21T15:09:00.000+01:00');
    const app = await launchApp({ reminders, settings, entries: [entry] });

    await updateEntry(app.runtime, entry, { ...entry, loggedAt: '2027-01-21T12:00:00.000+01:00' });

    expect(await listPendingToday(app)).toEqual(firing);
  });

  test('continues past midnight', async () => {
    setNow('2027-01-22T00:01+01:00');

    const app = await launchApp({
      reminders: [buildIntervalReminder({ windowStart: '22:15', windowEnd: '03:00' })],
      settings: { ...settings, quietEnabled: false },
      entries: [buildEntry(250, '2027-01-21T23:50:00.000+01:00')],
    });

    expect(await listPendingToday(app)).toEqual(['02:15 reminder', '22:15 reminder']);
  });
});
