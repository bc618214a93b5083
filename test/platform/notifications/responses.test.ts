import { DEFAULT_NOW, setNow } from '../../support/clock';
import { FakeNotificationSystem } from '../fakes/notificationSystem';
import { describeOnPlatform, flushPromises } from '../platforms';
import { createRequest, REQUEST_ID } from './requests';

let system;
let scheduler;
let handler;

beforeEach(async () => {
  system = new FakeNotificationSystem();
  handler = jest.fn(async () => {});
  scheduler = system.launchApp(handler);
  await scheduler.schedule(createRequest());
  system.fireTrigger(REQUEST_ID);
});

function getActions() {
  return handler.mock.calls.map(([action]) => action);
}

function countPressIds() {
  return new Set(getActions().map(({ pressId }) => pressId)).size;
}

async function relaunchApp() {
  system.launchApp(handler);
  await flushPromises();
}

describe('with the app in the foreground', () => {
  beforeEach(() => {
    system.isAppInForeground = true;
  });

  test('Log reports its amount', async () => {
    await system.pressButton(REQUEST_ID, 'Log 150 ml');
    expect(getActions()).toMatchObject([{ kind: 'log', amountMl: 150 }]);
  });

  test('Log keeps the amount in its title after the quick amount changes', async () => {
    await scheduler.schedule(createRequest({ logButton: { title: 'Log 500 ml', amountMl: 500 } }));
    await system.pressButton(REQUEST_ID, 'Log 150 ml');
    expect(getActions()).toMatchObject([{ kind: 'log', amountMl: 150 }]);
  });

  test('Snooze reports its reminder', async () => {
    await system.pressButton(REQUEST_ID, 'Snooze');
    expect(getActions()).toMatchObject([{ kind: 'snooze', reminderId: 'reminder-1' }]);
  });

  test('the body reports an open action', async () => {
    await system.pressBody(REQUEST_ID);
    expect(getActions()).toMatchObject([{ kind: 'open' }]);
  });

  test('the body of a showNotification notification reports an open action', async () => {
    await scheduler.showNotification({ title: 'Not saved', body: 'Try again' });
    await system.pressBody([...system.delivered.keys()].at(-1));
    expect(getActions()).toMatchObject([{ kind: 'open' }]);
  });
});

test('a press reports its notification and the delivery time in milliseconds', async () => {
  setNow('2027-01-21T18:00:00+01:00');
  await system.pressButton(REQUEST_ID, 'Log 150 ml');
  expect(getActions()[0]).toMatchObject({
    notificationId: REQUEST_ID,
    deliveredAtMs: Date.parse(DEFAULT_NOW),
  });
});

test('each firing of a weekly notification has its own pressId', async () => {
  await system.pressButton(REQUEST_ID, 'Log 150 ml');
  setNow('2027-01-28T16:30:00+01:00');
  system.fireTrigger(REQUEST_ID);
  await system.pressButton(REQUEST_ID, 'Log 150 ml');
  expect(countPressIds()).toBe(2);
});

test('the press that launched the app reaches the handler', async () => {
  system.closeApp();
  await system.pressBody(REQUEST_ID);
  await relaunchApp();
  expect(getActions()).toMatchObject([{ kind: 'open' }]);
});

test('the press that launched the app is cleared', async () => {
  system.closeApp();
  await system.pressBody(REQUEST_ID);
  await relaunchApp();
  expect(system.lastResponse).toBeNull();
});

describeOnPlatform('ios', () => {
  test.each(['Log 150 ml', 'Snooze'])('%s opens the app', async (title) => {
    await system.pressButton(REQUEST_ID, title);
    expect(system.isAppInForeground).toBe(true);
  });
});

describeOnPlatform('android', () => {
  test.each(['Log 150 ml', 'Snooze'])('%s does not open the app', async (title) => {
    await system.pressButton(REQUEST_ID, title);
    expect(system.isAppInForeground).toBe(false);
  });

  test('the listener and the task report identical actions', async () => {
    await system.pressButton(REQUEST_ID, 'Snooze');
    const [listenerAction, taskAction] = getActions();
    expect(taskAction).toMatchObject({ kind: 'snooze', reminderId: 'reminder-1' });
    expect(taskAction).toEqual(listenerAction);
  });

  test('the last response and the task share a pressId in a headless launch', async () => {
    system.closeApp();
    await system.pressButton(REQUEST_ID, 'Log 150 ml');
    await relaunchApp();
    expect(getActions()).toMatchObject([{ amountMl: 150 }, { amountMl: 150 }]);
    expect(countPressIds()).toBe(1);
  });

  test.each([
    ['listener', 0],
    ['task', 1],
  ])("the task runs until the %s's handler call resolves", async (_source, slowCallIndex) => {
    let resolveSlowCall;
    handler.mockImplementation(async () => {
      if (handler.mock.calls.length - 1 !== slowCallIndex) return;
      await new Promise((resolve) => (resolveSlowCall = resolve));
    });

    await system.pressButton(REQUEST_ID, 'Log 150 ml');
    expect(system.runningTaskCount).toBe(1);

    resolveSlowCall();
    await flushPromises();
    expect(system.runningTaskCount).toBe(0);
  });

  test('in Expo Go a button opens the app instead of running a task', async () => {
    // The library warns at import that Expo Go has no push notifications.
    console.warn = jest.fn();
    system = new FakeNotificationSystem();
    system.isExpoGo = true;
    await system.launchApp().schedule(createRequest());
    system.fireTrigger(REQUEST_ID);

    await system.pressButton(REQUEST_ID, 'Log 150 ml');
    expect(system).toMatchObject({ isAppInForeground: true, taskName: null });
  });
});
