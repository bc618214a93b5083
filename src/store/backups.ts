import type { Runtime } from './runtime';

export const BACKUP_IDLE_DELAY_MS = 30_000;

/**
 * Requests the day's backup whenever no tap is likely to wait for it: as the user leaves, after an
 * entry is logged from the background, and once an open app has had no entry change for a while.
 */
export function scheduleBackups({ device, logger, repository, store }: Runtime): void {
  let idleTimeout: ReturnType<typeof setTimeout> | undefined;

  function requestBackup(): void {
    // Timers pause in the background, so this one would otherwise fire as the user returns.
    clearTimeout(idleTimeout);
    if (store.getState().loadStatus !== 'ready') return;
    repository.backUp().catch((error) => logger.logError('backUp', error));
  }

  function restartIdleTimeout(): void {
    clearTimeout(idleTimeout);
    idleTimeout = setTimeout(requestBackup, BACKUP_IDLE_DELAY_MS);
  }

  device.onPause(requestBackup);
  store.subscribe((state, previous) => {
    const hasHistoryChanged = state.historyRevision !== previous.historyRevision;
    const hasLoadedDay = state.loadStatus !== previous.loadStatus || state.today !== previous.today;
    if (device.isInBackground()) {
      if (hasHistoryChanged) requestBackup();
    } else if (hasHistoryChanged || hasLoadedDay) {
      restartIdleTimeout();
    }
  });
}
