import './moduleMocks';
import { act, renderAsync } from '@testing-library/react-native';
import { addEventListener as addLinkListener, getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { createApp } from '@/shell/createApp';
import { ROUTES } from '@/shell/routes';
import { PHONE_CONTROLS } from '../../../platform/controls/controls';
import { createInstallation } from '../../support/installation';
import { flushUpdates, openTab } from './interactions';

// With a cold cache, compiling the screens inside the first test could exceed its timeout.
for (const routePath of ROUTES.keys()) ROUTES(routePath);

beforeEach(() => jest.clearAllMocks());

/** Starts the whole app on `services`, as if the user had opened a link to `path`. */
export async function renderApp(services, path = '/') {
  // iOS reads the first of these and Android the second.
  getLinkingURL.mockReturnValue(createUrl(path));
  Linking.getInitialURL.mockResolvedValue(createUrl(path));
  const App = createApp(services, PHONE_CONTROLS);
  await renderAsync(<App />);
  await flushUpdates();
}

/** Other options go to `createInstallation`. Returns the installation and the app's repository. */
export async function launchApp({ path, tab, ...options } = {}) {
  const installation = await createInstallation(options);
  const services = installation.createServices();
  await renderApp(services, path);
  if (tab) await openTab(tab);
  return { ...installation, repository: services.repository };
}

/** Opens a link while the app is running. */
export async function openLink(path) {
  const [, listener] = addLinkListener.mock.lastCall;
  await act(() => listener({ url: createUrl(path) }));
  await flushUpdates();
}

export async function resumeApp({ device }) {
  act(() => device.emitResume());
  await flushUpdates();
}

export function listPendingNotifications({ scheduler }) {
  return scheduler.system.getState().pending;
}

/** Delivers the next pending notification and presses it. `kind` is "log", "snooze" or "open". */
export async function pressNextNotification(app, kind) {
  const [{ id }] = listPendingNotifications(app);
  app.scheduler.deliver(id);
  await act(() => app.scheduler.respond(id, kind));
  await flushUpdates();
}

function createUrl(path) {
  return `brimful://${path}`;
}
