import { selectTodayIntake } from '@/store/selectors';
import { flushPromises } from '../../support/clock';
import { createInstallation } from '../../support/installation';
import { launchRuntime } from '../../support/launchRuntime';

/** A new installation and its runtime, with shorthands for what store tests observe. */
export async function launchApp(options) {
  const installation = await createInstallation(options);
  const app = {
    ...installation,
    runtime: await launchRuntime(installation),

    getState: () => app.runtime.store.getState(),
    getTodayTotal: () => selectTodayIntake(app.getState()).totalMl,
    getToast: () => app.getState().toast,
    listPending: () => app.scheduler.system.getState().pending,
    readEntries: async () => (await app.readContents()).entries,

    /** Delivers the soonest pending notification and returns its id. */
    deliverNext() {
      const [{ id }] = app.listPending();
      app.scheduler.deliver(id);
      return id;
    },
    async restart() {
      app.runtime = await launchRuntime(installation);
    },
    async resume() {
      app.device.emitResume();
      await flushPromises();
    },
  };
  return app;
}
