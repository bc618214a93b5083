import { startRuntime } from '@/store/lifecycle';
import { createRuntime } from '@/store/runtime';
import { flushPromises } from './clock';

/** Starts the app without its screens. Calling it again restarts the app. */
export async function launchRuntime(installation) {
  jest.clearAllTimers();
  const runtime = createRuntime(installation.createServices());
  await startRuntime(runtime);
  await flushPromises();
  return runtime;
}
