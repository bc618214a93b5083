import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { createApp } from '@/shell/createApp';
import { createRepository } from '../platform/database/repository';
import { BROWSER_CONTROLS } from './browserControls';
import { createBrowserDatabase } from './browserDatabase';
import { createBrowserDevice } from './browserDevice';
import { BROWSER_LOGGER } from './browserLogger';
import { createBrowserScheduler } from './browserScheduler';
import { createDevHandles } from './handles';
import { suppressClicksAfterDrags } from './mouseDrags';
import { PreviewOverlay } from './overlay/PreviewOverlay';

const database = createBrowserDatabase();
const scheduler = createBrowserScheduler();
const handles = createDevHandles(database, scheduler);

const App = createApp(
  {
    repository: createRepository(database),
    scheduler,
    device: createBrowserDevice(),
    logger: BROWSER_LOGGER,
  },
  BROWSER_CONTROLS,
);

// The app shows its own screen if the database does not open.
database.open().then(
  () => Object.assign(globalThis, { brimfulDev: handles }),
  () => undefined,
);

function Preview(): ReactNode {
  return (
    <>
      <App />
      <PreviewOverlay handles={handles} scheduler={scheduler} />
    </>
  );
}

// Detaches hidden tabs, which is the default on phones.
enableScreens();
suppressClicksAfterDrags();
registerRootComponent(Preview);
