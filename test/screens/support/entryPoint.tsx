// Each launch loads the library again, and it must not declare hooks at that point.
import '@testing-library/react-native/dont-cleanup-after-each';
import './moduleMocks';
import { createNativeModules } from '../../platform/fakes/nativeNotifications';
import { mockNativeStorage } from '../../platform/fakes/nativeStorage';
import { flushPromises, setNow } from '../../support/clock';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ decimalSeparator: '.', digitGroupingSeparator: ',' }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2, timeZone: 'Europe/Berlin' }],
}));

// With a cold cache, the first test compiles the whole app.
jest.setTimeout(300_000);

let unmountApp;

afterEach(async () => {
  await unmountApp?.();
  unmountApp = undefined;
});

/** Returns a testing library that shares the next launch's copy of React. */
function resetModules() {
  jest.resetModules();
  // Loading the library resets the fake clock.
  const now = Date.now();
  const testingLibrary = jest.requireActual('@testing-library/react-native');
  setNow(now);
  return testingLibrary;
}

/** Runs the shipped entry point, and returns the component that it registers. */
async function runEntryPoint(installation, system) {
  const registerRootComponent = jest.fn();
  jest.doMock('expo', () => ({
    ...jest.requireActual('expo'),
    isRunningInExpoGo: () => false,
    registerRootComponent,
  }));
  mockNativeStorage(installation);
  system.nativeModules = createNativeModules(system);
  Object.assign(globalThis.expo.modules, system.nativeModules);

  jest.requireActual('../../../index');
  system.flushTaskEvents();
  await flushPromises();
  return registerRootComponent.mock.lastCall[0];
}

/** Starts the shipped app in a new JavaScript runtime, without rendering it. */
export async function launchEntryPoint(installation, system) {
  resetModules();
  await runEntryPoint(installation, system);
}

/** As `launchEntryPoint`, and renders the app. Returns its queries and `pressControl`. */
export async function renderEntryPoint(installation, system) {
  const { act, fireEvent, renderAsync } = resetModules();
  const App = await runEntryPoint(installation, system);
  const view = await renderAsync(<App />);
  unmountApp = view.unmountAsync;
  await act(flushPromises);
  return {
    ...view,
    async pressControl(role, name) {
      fireEvent.press(view.getByRole(role, { name }));
      await act(flushPromises);
    },
  };
}
