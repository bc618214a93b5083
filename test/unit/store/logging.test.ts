import { addEntry } from '@/store/entries';
import { selectAmountUsage, selectCurrentStreak } from '@/store/selectors';
import { DEFAULT_NOW, flushPromises } from '../../support/clock';
import { buildEntry } from '../../support/records';
import { launchApp } from './launchApp';

test('a drink counts toward the total before its write completes', async () => {
  const app = await launchApp();

  const write = addEntry(app.runtime, 250);

  expect(app.getTodayTotal()).toBe(250);
  await write;
});

test('a drink is stored with the local time and its offset', async () => {
  const app = await launchApp();

  await addEntry(app.runtime, 250);

  expect(await app.readEntries()).toMatchObject([
    { amountMl: 250, loggedAt: DEFAULT_NOW, dayKey: '2027-01-21' },
  ]);
});

test('a failed write removes only its own drink from the total', async () => {
  const app = await launchApp();
  app.shouldStatementFail.mockReturnValueOnce(false).mockReturnValueOnce(true);

  const results = await Promise.all(
    [150, 250, 500].map((amountMl) => addEntry(app.runtime, amountMl)),
  );

  expect(results).toEqual([true, false, true]);
  expect(app.getTodayTotal()).toBe(650);
});

describe('40 overlapping taps', () => {
  const addEntries = (app) =>
    Promise.all(Array.from({ length: 40 }, () => addEntry(app.runtime, 150)));

  test('store 40 rows', async () => {
    const app = await launchApp();

    await addEntries(app);

    expect(await app.readEntries()).toHaveLength(40);
  });

  test('keep the total constant while their writes complete', async () => {
    const app = await launchApp();
    const writes = addEntries(app);
    const totals = new Set();
    app.runtime.store.subscribe(() => totals.add(app.getTodayTotal()));

    await writes;
    await flushPromises();

    expect([...totals]).toEqual([6000]);
  });
});

test('each tap plays a haptic at once, and the one that reaches the goal plays success', async () => {
  const app = await launchApp();

  const writes = [1900, 100, 100].map((amountMl) => addEntry(app.runtime, amountMl));

  expect(app.device.playHaptic.mock.calls.flat()).toEqual(['tap', 'success', 'tap']);
  await Promise.all(writes);
});

test.each([
  [250, 'Added 250 ml. 250 ml of 2000 ml today.'],
  [2000, 'Added 2000 ml. 2000 ml of 2000 ml today. Goal reached.'],
])('a drink of %i ml is announced with the new total', async (amountMl, expected) => {
  const app = await launchApp();

  await addEntry(app.runtime, amountMl);
  await flushPromises();

  expect(app.device.announceMessage.mock.calls).toEqual([[expected]]);
});

test('a drink added to an empty past day joins the streak', async () => {
  const app = await launchApp({ entries: [buildEntry(2000, '2027-01-19T09:00:00.000+01:00')] });

  await addEntry(app.runtime, 2000, '2027-01-20T09:00:00.000+01:00');
  await flushPromises();

  expect(selectCurrentStreak(app.getState())).toBe(2);
});

test('amount usage covers 30 days, most logged first and then most recent', async () => {
  const app = await launchApp({
    entries: [
      buildEntry(900, '2026-12-22T09:00:00.000+01:00'),
      buildEntry(420, '2026-12-23T09:00:00.000+01:00'),
      buildEntry(420, '2026-12-23T10:00:00.000+01:00'),
      buildEntry(600, '2027-01-10T09:00:00.000+01:00'),
    ],
  });

  await addEntry(app.runtime, 330);
  await flushPromises();

  expect(selectAmountUsage(app.getState()).map(({ amountMl }) => amountMl)).toEqual([
    420, 330, 600,
  ]);
});

test('an entry for another day is announced with that day’s total', async () => {
  const app = await launchApp({ entries: [buildEntry(900, '2027-01-20T09:00:00.000+01:00')] });

  await addEntry(app.runtime, 500, '2027-01-20T12:00:00.000+01:00');
  await flushPromises();

  expect(app.device.announceMessage).toHaveBeenCalledWith(
    'Added 500 ml to yesterday. 1400 ml of 2000 ml for yesterday.',
  );
});

test('a quick add runs one statement', async () => {
  const app = await launchApp();
  app.shouldStatementFail.mockClear();

  await addEntry(app.runtime, 250);
  await flushPromises();

  expect(app.shouldStatementFail).toHaveBeenCalledTimes(1);
});

test('a failed write is logged with its operation and cause', async () => {
  const app = await launchApp();
  app.setWritesFailing(true);

  await addEntry(app.runtime, 250);

  expect(app.logger.logError.mock.calls).toEqual([
    ['addEntry', new Error('database or disk is full')],
  ]);
});
