import {
  createMemoryScheduler,
  type MemoryScheduler,
  type SystemState,
} from '../test/standIns/memoryScheduler';

const STORAGE_KEY = 'brimful.notifications';
const DELIVERY_CHECK_INTERVAL_MS = 1000;

/** The tests' scheduler, kept across reloads and driven by the clock as a phone's would be. */
export function createBrowserScheduler(): MemoryScheduler {
  const stored: Partial<SystemState> = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
  // The preview of version 1.0 stored requests without a trigger.
  const pending = stored.pending?.filter(({ trigger }) => trigger !== undefined) ?? [];
  const scheduler = createMemoryScheduler({ ...stored, pending });
  scheduler.system.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  setInterval(scheduler.deliverDue, DELIVERY_CHECK_INTERVAL_MS);
  return scheduler;
}
