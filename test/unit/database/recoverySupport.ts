import { recoverFromDamage } from '@/store/recovery';
import { flushPromises } from '../../support/clock';
import { buildHistory, runSql } from '../../support/damage';
import { buildFixedReminder } from '../../support/records';
import { launchApp } from '../store/launchApp';

export const ALL_ENTRIES = buildHistory(220);
export const BACKED_UP_ENTRIES = ALL_ENTRIES.slice(0, 100);
export const NEWER_ENTRIES = ALL_ENTRIES.slice(100);
export const BACKUP_FILE_NAME = 'backup-1-2027-01-21.db';
export const DAMAGED_FILE_NAME = 'damaged-1-2027-01-21.db';

/** An app with `ALL_ENTRIES`, whose only backup has `BACKED_UP_ENTRIES`. */
export async function launchWithBackup() {
  const app = await launchApp({ entries: BACKED_UP_ENTRIES, reminders: [buildFixedReminder()] });
  await app.runtime.repository.backUp();
  for (const entry of NEWER_ENTRIES) await app.runtime.repository.entries.insert(entry);
  return app;
}

/** Restarts the app, and accepts recovery if it is offered. */
export async function restartAndRecover(app) {
  await app.restart();
  // A backup would find the damage in pages that launch does not read.
  await Promise.allSettled([app.runtime.repository.repairIfDamaged(null)]);
  if (app.getState().loadStatus === 'damaged') await recoverFromDamage(app.runtime);
  await flushPromises();
}

export function expectIntactDatabase(app) {
  expect(runSql(app, 'PRAGMA integrity_check')).toEqual(['ok']);
  expect(runSql(app, 'SELECT dayKey, totalMl FROM DailyTotal')).toEqual(
    runSql(app, 'SELECT dayKey, sum(amountMl) FROM WaterEntry GROUP BY dayKey'),
  );
}
