import { createMemoryScheduler, type MemoryScheduler } from '../test/standIns/memoryScheduler';

const STORAGE_KEY = 'brimful.notifications';
const DELIVERY_CHECK_INTERVAL_MS = 1000;

/** The tests' scheduler, kept across reloads and driven by the clock as a phone's would be. */
export function createBrowserScheduler(): MemoryScheduler {
  const scheduler = createMemoryScheduler(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'));
  scheduler.system.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
  setInterval(scheduler.deliverDue, DELIVERY_CHECK_INTERVAL_MS);
  return scheduler;
}
