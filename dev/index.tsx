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
import { reportLayoutOnMove } from './reportLayoutOnMove';
import { createStorageHandles } from './storageHandles';

const database = createBrowserDatabase();
const scheduler = createBrowserScheduler();
const handles = createDevHandles(database, scheduler);
const storageHandles = createStorageHandles(database);
Object.assign(globalThis, { brimfulStorage: storageHandles });

/** `brimfulDev` appears once the database opens, which after damage is on recovery. */
async function openAndPublishHandles(): Promise<void> {
  await database.open();
  Object.assign(globalThis, { brimfulDev: handles });
}

const App = createApp(
  {
    repository: { ...createRepository(database), open: openAndPublishHandles },
    scheduler,
    device: createBrowserDevice(),
    logger: BROWSER_LOGGER,
  },
  BROWSER_CONTROLS,
);

function Preview(): ReactNode {
  return (
    <>
      <App />
      <PreviewOverlay handles={handles} storageHandles={storageHandles} scheduler={scheduler} />
    </>
  );
}

// Detaches hidden tabs, which is the default on phones.
enableScreens();
suppressClicksAfterDrags();
reportLayoutOnMove();
registerRootComponent(Preview);
