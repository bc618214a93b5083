// Each test loads the library again, and it must not declare hooks at that point.
import '@testing-library/react-native/dont-cleanup-after-each';
import './support/moduleMocks';
import { createNativeModules } from '../platform/fakes/nativeNotifications';
import { mockNativeStorage } from '../platform/fakes/nativeStorage';
import { FakeNotificationSystem } from '../platform/fakes/notificationSystem';
import { describeOnPlatform } from '../platform/platforms';
import { DEFAULT_NOW, flushPromises, setNow } from '../support/clock';
import { createInstallation } from '../support/installation';
import { buildEntry, buildFixedReminder } from '../support/records';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ decimalSeparator: '.', digitGroupingSeparator: ',' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2, timeZone: 'Europe/Berlin' }],
}));

// With a cold cache, the first test compiles the whole app.
jest.setTimeout(300_000);

let installation;
let system;

beforeEach(async () => {
  jest.resetModules();
  installation = await createInstallation({
    entries: [buildEntry(300, '2027-01-21T09:00:00.000+01:00')],
    reminders: [buildFixedReminder()],
  });
  system = new FakeNotificationSystem();
  system.allowInSettings();
});

/** Runs the shipped entry point, and returns the component that it registers. */
async function loadEntryPoint() {
  const registerRootComponent = jest.fn();
  jest.doMock('expo', () => ({
    ...jest.requireActual('expo'),
    isRunningInExpoGo: () => false,
    registerRootComponent,
  }));
  mockNativeStorage(installation);
  system.nativeModules = createNativeModules(system);
  Object.assign(globalThis.expo.modules, system.nativeModules);

  jest.requireActual('../../index');
  system.flushTaskEvents();
  await flushPromises();
  return registerRootComponent.mock.lastCall[0];
}

test('the registered component shows the stored drinks', async () => {
  // The renderer must share the app's copy of React. Loading it resets the fake clock.
  const { act, renderAsync } = jest.requireActual('@testing-library/react-native');
  setNow(DEFAULT_NOW);
  const App = await loadEntryPoint();
  const view = await renderAsync(<App />);
  await act(flushPromises);
  expect(view.getByLabelText('300 / 2000 ml')).toBeTruthy();
  await view.unmountAsync();
});

describeOnPlatform('android', () => {
  test('a Log press while the app is closed stores one drink without a React tree', async () => {
    await loadEntryPoint();
    system.closeApp();
    jest.resetModules();
    const [notificationId] = system.pending.keys();
    system.fireTrigger(notificationId);
    await system.pressButton(notificationId, 'Log 150 ml');

    await loadEntryPoint();
    const { entries } = await installation.readContents();
    expect(entries).toMatchObject([{ amountMl: 300 }, { amountMl: 150 }]);
    expect(system.runningTaskCount).toBe(0);
  });
});
