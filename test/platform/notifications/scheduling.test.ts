import { SCHEDULER_TIMEOUT_MS } from '@/services/reminderScheduler';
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

async function getNativeTrigger(trigger) {
  const id = await scheduler.schedule(createRequest({ trigger }));
  return system.pending.get(id)?.trigger;
}

describe('pending notifications', () => {
  test('the next launch lists each request as it was scheduled', async () => {
    const requests = ['a', 'b'].map((id) => createRequest({ id }));
    for (const request of requests) await scheduler.schedule(request);
    expect(await system.launchApp().listPending()).toEqual(
      requests.map((request) => ({ id: request.id, request })),
    );
  });

  test('scheduling a pending id replaces it', async () => {
    await scheduler.schedule(createRequest({ title: 'Old' }));
    await scheduler.schedule(createRequest({ title: 'New' }));
    expect(await scheduler.listPending()).toMatchObject([{ request: { title: 'New' } }]);
  });

  test('cancel removes only the given ids', async () => {
    for (const id of ['a', 'b', 'c']) await scheduler.schedule(createRequest({ id }));
    await scheduler.cancel(['a', 'c']);
    expect([...system.pending.keys()]).toEqual(['b']);
  });

  test('a notification without data is listed without a request', async () => {
    system.pending.set('orphan', { identifier: 'orphan', content: {} });
    expect(await scheduler.listPending()).toEqual([{ id: 'orphan', request: null }]);
  });
});

describe('triggers', () => {
  test.each([
    [0, 1],
    [6, 7],
  ])('weekday %i repeats on native weekday %i', async (weekday, expectedWeekday) => {
    const trigger = await getNativeTrigger({ type: 'weekly', weekday, minuteOfDay: 595 });
    expect(trigger).toMatchObject({
      type: 'weekly',
      weekday: expectedWeekday,
      hour: 9,
      minute: 55,
    });
  });

  test('a daily trigger has a local time', async () => {
    const trigger = await getNativeTrigger({ type: 'daily', minuteOfDay: 1439 });
    expect(trigger).toMatchObject({ type: 'daily', hour: 23, minute: 59 });
  });

  test('a date trigger fires at an absolute instant', async () => {
    const fireAtMs = Date.parse('2027-01-21T15:20:42+01:00');
    const trigger = await getNativeTrigger({ type: 'date', fireAtMs });
    expect(trigger).toMatchObject({ type: 'date', timestamp: fireAtMs });
  });

  test('a date within the current second fires at the next second', async () => {
    setNow('2027-01-21T15:20:00.200+01:00');
    const trigger = await getNativeTrigger({ type: 'date', fireAtMs: Date.now() + 300 });
    expect(trigger.timestamp).toBe(Date.parse('2027-01-21T15:20:01+01:00'));
  });

  test('a date that has passed is skipped without an error', async () => {
    expect(await getNativeTrigger({ type: 'date', fireAtMs: Date.now() - 1000 })).toBeUndefined();
  });

  describeOnPlatform('android', () => {
    test.each([
      { type: 'date', fireAtMs: Date.parse('2027-01-21T16:30:00+01:00') },
      { type: 'daily', minuteOfDay: 540 },
      { type: 'weekly', weekday: 1, minuteOfDay: 540 },
    ])('a $type trigger uses the channel', async (trigger) => {
      const { channelId } = await getNativeTrigger(trigger);
      expect(system.channels.has(channelId)).toBe(true);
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

  test('a setup call that hangs is retried after the timeout', async () => {
    jest.spyOn(system, 'recordSetupCall').mockReturnValueOnce(new Promise(() => {}));
    const rejection = expect(scheduler.schedule(createRequest())).rejects.toThrow('timed out');
    await jest.advanceTimersByTimeAsync(SCHEDULER_TIMEOUT_MS);
    await rejection;

    await scheduler.schedule(createRequest());
    expect(system.pending.size).toBe(1);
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

  test('dismissDelivered removes reminders and keeps a failure notification', async () => {
    await scheduler.schedule(createRequest());
    system.fireTrigger(REQUEST_ID);
    await scheduler.showNotification({ title: 'Not saved', body: 'Try again' });
    await scheduler.dismissDelivered();
    expect([...system.delivered.values()]).toMatchObject([{ content: { title: 'Not saved' } }]);
  });

  test('showNotification delivers its text immediately without buttons', async () => {
    const text = { title: 'Not saved', body: 'Try again' };
    await scheduler.showNotification(text);
    expect([...system.delivered.values()]).toMatchObject([{ content: text, actions: [] }]);
  });
});
