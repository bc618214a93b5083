import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/services/services';
import { createTaskQueue, type TaskQueue } from '@/utils/taskQueue';
import { createSyncControl, type SyncControl } from './reminders/state';
import { type AppState, createInitialState } from './state';
import type { RecentChange } from './undo';

/** The first parameter of every action. It has no React dependency, so actions run headless too. */
export interface Runtime extends Services {
  store: StoreApi<AppState>;
  /** Runs changes to preferences and reminders in turn, so each applies to the result of the last. */
  preferencesQueue: TaskQueue;
  reminderSync: SyncControl;
  /** The changes that Undo can revert, oldest first. */
  undoStack: RecentChange[];
}

export function createRuntime(services: Services): Runtime {
  const initialState = createInitialState(services.device.getLocale(), new Date());
  return {
    ...services,
    store: createStore(() => initialState),
    preferencesQueue: createTaskQueue(),
    reminderSync: createSyncControl(),
    undoStack: [],
  };
}
