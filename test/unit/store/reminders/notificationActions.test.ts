import { replaceAllQuickAmounts } from '@/store/quickAmounts';
import { undoNewestChange } from '@/store/undo';
import { DEFAULT_NOW, flushPromises, setNow } from '../../../support/clock';
import { buildFixedReminder } from '../../../support/records';
import { launchApp } from '../launchApp';

let app;
let notificationId;

beforeEach(async () => {
  app = await launchApp({ reminders: [buildFixedReminder()] });
  notificationId = app.deliverNext();
});

const reportPress = (kind) => app.scheduler.respond(notificationId, kind);
const listFailureTitles = () =>
  app.scheduler.system.getState().immediateNotifications.map(({ title }) => title);

test('Log stores the first quick amount at the time of the press', async () => {
  await reportPress('log');

  expect(await app.readEntries()).toMatchObject([{ amountMl: 150, loggedAt: DEFAULT_NOW }]);
  expect(app.getTodayTotal()).toBe(150);
});

test('Log uses the new time zone before the app has restarted in it', async () => {
  app.device.getChangedTimeZone.mockReturnValue('Pacific/Auckland');

  await reportPress('log');

  expect(await app.readEntries()).toMatchObject([
    { loggedAt: '2027-01-22T03:10:00.000+13:00', dayKey: '2027-01-22' },
  ]);
});

test('Log stores the amount on the button after the quick amounts have changed', async () => {
  await replaceAllQuickAmounts(app.runtime, [500]);

  await reportPress('log');

  expect(app.getTodayTotal()).toBe(150);
});

test('a press that arrives during launch is handled after loading', async () => {
  await Promise.all([app.restart(), reportPress('log')]);

  expect(app.getTodayTotal()).toBe(150);
});

test('a replay does not restore a drink that was undone', async () => {
  await reportPress('log');
  void undoNewestChange(app.runtime);
  await flushPromises();

  await reportPress('log');

  expect(await app.readEntries()).toEqual([]);
});

test('a tap on the body requests Today and logs nothing', async () => {
  await reportPress('open');

  expect(app.getState().lastOpenPressId).not.toBeNull();
  expect(await app.readEntries()).toEqual([]);
});

describe.each([
  ['log', 'WaterEntry', 'Couldn’t save 150 ml'],
  ['snooze', 'Snooze', 'Couldn’t snooze that reminder'],
])('a %s press', (kind, table, failureTitle) => {
  const readRows = () => app.queryRows(`SELECT * FROM ${table}`);

  test('acts once when reported concurrently', async () => {
    await Promise.all([reportPress(kind), reportPress(kind), reportPress(kind)]);

    expect(await readRows()).toHaveLength(1);
    expect(listFailureTitles()).toEqual([]);
  });

  test('acts once when replayed after a restart', async () => {
    await reportPress(kind);
    await app.restart();

    await reportPress(kind);

    expect(await readRows()).toHaveLength(1);
    expect(app.getToast()).toBeNull();
  });

  test('acts again on the next delivery of the same notification', async () => {
    await reportPress(kind);
    setNow('2027-01-21T15:11+01:00');
    app.scheduler.deliver(notificationId);

    await reportPress(kind);

    expect(await readRows()).toHaveLength(2);
  });

  test('whose write fails shows one notification, however often it is reported', async () => {
    app.setWritesFailing(true);

    await Promise.all([reportPress(kind), reportPress(kind)]);

    expect(listFailureTitles()).toEqual([failureTitle]);
  });

  test('that is already stored reports no failure while writes fail', async () => {
    await reportPress(kind);
    app.setWritesFailing(true);

    await reportPress(kind);

    expect(listFailureTitles()).toEqual([]);
  });

  describe('after the database failed to open', () => {
    beforeEach(async () => {
      app.shouldStatementFail.mockReturnValue(true);
      await app.restart();
    });

    test('reports the failure and leaves pending reminders scheduled', async () => {
      await reportPress(kind);

      expect(listFailureTitles()).toEqual([failureTitle]);
      expect(app.listPending()).toHaveLength(7);
    });

    test('opens the database if it has become available', async () => {
      app.shouldStatementFail.mockReturnValue(false);

      await reportPress(kind);

      expect(await readRows()).toHaveLength(1);
    });
  });
});
