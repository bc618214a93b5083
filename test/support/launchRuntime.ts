import { startRuntime } from '@/store/lifecycle';
import { createRuntime } from '@/store/runtime';
import { flushPromises, setNow } from './clock';

/** Starts the app without its screens. Calling it again restarts the app. */
export async function launchRuntime(installation) {
  // `clearAllTimers` stops the previous run, but also resets the fake clock to its start.
  const now = Date.now();
  jest.clearAllTimers();
  setNow(now);

  const runtime = createRuntime(installation.createServices());
  await startRuntime(runtime);
  await flushPromises();
  return runtime;
}
