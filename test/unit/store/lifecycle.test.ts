import { addEntry } from '@/store/entries';
import { selectCurrentStreak } from '@/store/selectors';
import { AMERICAN_LOCALE } from '../../standIns/testDevice';
import { flushPromises, setNow, setTimeZone } from '../../support/clock';
import { buildEntry } from '../../support/records';
import { readTables } from '../readTables';
import { launchApp } from './launchApp';

const ENTRY = buildEntry(2000, '2027-01-21T23:00:00.000+01:00');
const NEXT_MORNING = '2027-01-22T08:00:00.000+01:00';
let app;

beforeEach(async () => {
  setNow('2027-01-21T23:58:30.000+01:00');
  app = await launchApp({ entries: [ENTRY] });
});

describe('a new day', () => {
  test('resets the total exactly at midnight', async () => {
    await jest.advanceTimersByTimeAsync(89_999);
    expect(app.getTodayTotal()).toBe(2000);

    await jest.advanceTimersByTimeAsync(1);
    expect(app.getTodayTotal()).toBe(0);
  });

  test.each([
    ['2027-01-22', 1],
    ['2027-01-23', 0],
  ])('is loaded on resume on %s, with a streak of %i', async (today, expectedStreak) => {
    setNow(`${today}T08:00+01:00`);

    await app.resume();

    expect(app.getState().today).toBe(today);
    expect(selectCurrentStreak(app.getState())).toBe(expectedStreak);
  });

  test('is loaded by a write that precedes the timer', async () => {
    setNow(NEXT_MORNING);

    await addEntry(app.runtime, 250);
    await flushPromises();

    expect(app.getTodayTotal()).toBe(250);
  });

  test('is the one announced by a write that precedes the timer', async () => {
    setNow(NEXT_MORNING);

    await addEntry(app.runtime, 250);
    await flushPromises();

    expect(app.device.announceMessage).toHaveBeenCalledWith(
      'Added 250 ml. 250 ml of 2000 ml today.',
    );
  });

  test('is loaded by the next clock check if the read at midnight fails', async () => {
    app.shouldStatementFail.mockReturnValue(true);
    await jest.advanceTimersByTimeAsync(90_000);
    app.shouldStatementFail.mockReturnValue(false);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(app.getState().today).toBe('2027-01-22');
  });
});

test('resuming reads the device locale again', async () => {
  app.device.getLocale.mockReturnValue(AMERICAN_LOCALE);

  await app.resume();

  expect(app.getState().locale).toEqual(AMERICAN_LOCALE);
});

test('after a zone change, old entries are unchanged and new ones use the new zone', async () => {
  setTimeZone('Asia/Tokyo');
  await app.resume();

  await addEntry(app.runtime, 250);

  const newEntry = { loggedAt: '2027-01-22T07:58:30.000+09:00', dayKey: '2027-01-22' };
  expect(await app.readEntries()).toMatchObject([ENTRY, newEntry]);
});

test('resuming in the same zone does not restart the app', async () => {
  await app.resume();

  expect(app.device.restartApp).not.toHaveBeenCalled();
});

describe('the restart for a stale time zone', () => {
  let entryCountAtRestart;

  beforeEach(() => {
    entryCountAtRestart = null;
    app.device.getChangedTimeZone.mockReturnValue('Asia/Tokyo');
    app.device.restartApp.mockImplementation(async () => {
      entryCountAtRestart = readTables(app.file).WaterEntry.length;
    });
  });

  function startFiveWrites() {
    for (let index = 0; index < 5; index++) void addEntry(app.runtime, 250);
  }

  test('waits for earlier writes', async () => {
    startFiveWrites();

    await app.resume();

    expect(entryCountAtRestart).toBe(6);
  });

  test('waits for writes that start while it is waiting', async () => {
    app.device.emitResume();

    startFiveWrites();
    await flushPromises();

    expect(entryCountAtRestart).toBe(6);
  });

  test('does not block the new day if it fails', async () => {
    app.device.restartApp.mockRejectedValue(new Error('reload failed'));
    setNow(NEXT_MORNING);

    await app.resume();

    expect(app.getState().today).toBe('2027-01-22');
  });
});
