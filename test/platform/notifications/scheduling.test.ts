import { setNow } from '../../support/clock';
import { FakeNotificationSystem } from '../fakes/notificationSystem';
import { describeOnPlatform, flushPromises, IS_ANDROID } from '../platforms';
import { createRequest, REQUEST_ID } from './requests';

const SETUP_CALLS = IS_ANDROID ? ['channel', 'task', 'category'] : ['category'];

let system;
let scheduler;

beforeEach(() => {
  system = new FakeNotificationSystem();
  scheduler = system.launchApp();
});

async function scheduleAndGetTrigger(overrides) {
  const id = await scheduler.schedule(createRequest(overrides));
  return system.pending.get(id).trigger;
}

describe('pending notifications', () => {
  test('the next launch lists each id with its fingerprint', async () => {
    await scheduler.schedule(createRequest({ id: 'a', fingerprint: 'first' }));
    await scheduler.schedule(createRequest({ id: 'b', fingerprint: 'second' }));
    expect(await system.launchApp().listPending()).toEqual([
      { id: 'a', fingerprint: 'first' },
      { id: 'b', fingerprint: 'second' },
    ]);
  });

  test('scheduling a pending id replaces it', async () => {
    await scheduler.schedule(createRequest({ fingerprint: 'old' }));
    await scheduler.schedule(createRequest({ fingerprint: 'new' }));
    expect(await scheduler.listPending()).toEqual([{ id: REQUEST_ID, fingerprint: 'new' }]);
  });

  test('cancel removes only the given ids', async () => {
    for (const id of ['a', 'b', 'c']) await scheduler.schedule(createRequest({ id }));
    await scheduler.cancel(['a', 'c']);
    expect([...system.pending.keys()]).toEqual(['b']);
  });

  test('a notification without data is listed with an empty fingerprint', async () => {
    system.pending.set('orphan', { identifier: 'orphan', content: {} });
    expect(await scheduler.listPending()).toEqual([{ id: 'orphan', fingerprint: '' }]);
  });
});

describe('triggers', () => {
  test.each([
    [0, 1],
    [6, 7],
  ])('weekday %i repeats on native weekday %i', async (weekday, expectedWeekday) => {
    const trigger = await scheduleAndGetTrigger({ weekly: { weekday, hour: 9, minute: 55 } });
    expect(trigger).toMatchObject({
      type: 'weekly',
      weekday: expectedWeekday,
      hour: 9,
      minute: 55,
    });
  });

  test('a snooze fires at an absolute instant', async () => {
    const fireAtMs = Date.parse('2027-01-21T15:20:42+01:00');
    const trigger = await scheduleAndGetTrigger({ kind: 'snooze', fireAtMs });
    expect(trigger).toMatchObject({ type: 'date', timestamp: fireAtMs });
  });

  test('a snooze due within the current second fires at the next second', async () => {
    setNow('2027-01-21T15:20:00.200+01:00');
    const trigger = await scheduleAndGetTrigger({ kind: 'snooze', fireAtMs: Date.now() + 300 });
    expect(trigger.timestamp).toBe(Date.parse('2027-01-21T15:20:01+01:00'));
  });

  test('a one-off request whose time has passed is skipped without an error', async () => {
    await scheduler.schedule(createRequest({ kind: 'snooze', fireAtMs: Date.now() - 1000 }));
    expect(system.pending.size).toBe(0);
  });

  test('a weekly request whose next firing has passed is still scheduled', async () => {
    const weekly = { weekday: 4, hour: 15, minute: 9 };
    await scheduler.schedule(createRequest({ weekly, fireAtMs: Date.now() - 60_000 }));
    expect(system.pending.size).toBe(1);
  });

  describeOnPlatform('ios', () => {
    test('a one-off reminder has a local date and time without a zone', async () => {
      expect(await scheduleAndGetTrigger()).toEqual({
        type: 'calendar',
        repeats: false,
        year: 2027,
        month: 1,
        day: 21,
        hour: 16,
        minute: 30,
        second: 0,
      });
    });

    test.each([
      ['2027-10-31T01:59:00+02:00', 'calendar'],
      ['2027-10-31T02:00:00+02:00', 'date'],
      ['2027-10-31T02:59:00+01:00', 'date'],
      ['2027-10-31T03:00:00+01:00', 'calendar'],
      ['2027-03-28T03:00:00+02:00', 'calendar'],
    ])('around a clock change, %s has a %s trigger', async (timestamp, expectedType) => {
      const trigger = await scheduleAndGetTrigger({ fireAtMs: Date.parse(timestamp) });
      expect(trigger.type).toBe(expectedType);
    });
  });

  describeOnPlatform('android', () => {
    test('a one-off reminder fires at an absolute instant on the channel', async () => {
      expect(await scheduleAndGetTrigger()).toEqual({
        type: 'date',
        timestamp: Date.parse('2027-01-21T16:30:00+01:00'),
        channelId: 'reminders',
      });
    });

    test('a weekly reminder uses the channel', async () => {
      const trigger = await scheduleAndGetTrigger({ weekly: { weekday: 1, hour: 9, minute: 0 } });
      expect(system.channels.has(trigger.channelId)).toBe(true);
    });

    test('showNotification creates and uses the channel', async () => {
      await scheduler.showNotification({ title: 'Not saved', body: 'Try again' });
      const [{ trigger }] = system.delivered.values();
      expect(system.channels.has(trigger.channelId)).toBe(true);
    });
  });
});

describe('setup', () => {
  test('each setup call runs once for concurrent requests', async () => {
    await Promise.all(['a', 'b', 'c'].map((id) => scheduler.schedule(createRequest({ id }))));
    expect(system.setupCalls).toEqual(SETUP_CALLS);
  });

  test.each(SETUP_CALLS)('a failed %s call is retried by the next request', async (name) => {
    system.failingSetupCall = name;
    await expect(scheduler.schedule(createRequest())).rejects.toThrow(`name=${name}`);

    system.failingSetupCall = null;
    await scheduler.schedule(createRequest());
    expect(system.setupCalls.filter((call) => call === name)).toHaveLength(2);
  });

  test('each distinct title and amount has its own category', async () => {
    const logButtons = [
      { title: 'Log 250 ml', amountMl: 250 },
      { title: 'Log 8.5 fl oz', amountMl: 250 },
      { title: 'Log 8,5 fl oz', amountMl: 250 },
      { title: 'Log 8.5 fl oz', amountMl: 251 },
    ];
    await Promise.all(
      logButtons.map((logButton) => scheduler.schedule(createRequest({ logButton }))),
    );
    expect(system.categories.size).toBe(4);
  });

  test('a category id has no punctuation', async () => {
    await scheduler.schedule(createRequest({ logButton: { title: 'Log: 8-oz', amountMl: 237 } }));
    expect([...system.categories.keys()]).toEqual([expect.stringMatching(/^\w+$/)]);
  });
});

describe('presentation', () => {
  test('a reminder shows its text with Log and Snooze buttons', async () => {
    await scheduler.schedule(createRequest());
    system.fireTrigger(REQUEST_ID);
    expect(system.delivered.get(REQUEST_ID)).toMatchObject({
      content: { title: 'Afternoon', body: 'Time for some water' },
      actions: [{ buttonTitle: 'Log 150 ml' }, { buttonTitle: 'Snooze' }],
    });
  });

  test('a reminder shows a banner while the app is in the foreground', async () => {
    system.isAppInForeground = true;
    await scheduler.schedule(createRequest());
    system.fireTrigger(REQUEST_ID);
    await flushPromises();
    expect(system.bannerIds).toEqual([REQUEST_ID]);
  });

  test('showNotification delivers its text immediately without buttons', async () => {
    const text = { title: 'Not saved', body: 'Try again' };
    await scheduler.showNotification(text);
    expect([...system.delivered.values()]).toMatchObject([{ content: text, actions: [] }]);
  });
});
