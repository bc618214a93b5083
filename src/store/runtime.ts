import { createStore, type StoreApi } from 'zustand/vanilla';
import { toDayKey } from '@/domain/days';
import { createTaskQueue, type TaskQueue } from '@/utils/taskQueue';
import type { Services } from '@/services/services';
import { type AppState, createInitialState } from './state';

/** The first parameter of every action. It has no React dependency, so actions run headless too. */
export interface Runtime extends Services {
  store: StoreApi<AppState>;
  reminderSyncQueue: TaskQueue;
}

export function createRuntime(services: Services): Runtime {
  const initialState = createInitialState(services.device.getLocale(), toDayKey(new Date()));
  return {
    ...services,
    store: createStore(() => initialState),
    reminderSyncQueue: createTaskQueue(),
  };
}
