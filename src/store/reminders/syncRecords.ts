import { shallow } from 'zustand/vanilla/shallow';
import type { Snooze } from '@/domain/model';
import type { ReminderRepository, SyncRecords } from '@/services/reminderRepository';
import type { Runtime } from '../runtime';
import type { AppState } from '../state';
import { selectPendingRequests } from './selectors';

const EMPTY_RECORDS: SyncRecords = {
  snoozes: [],
  answeredFirings: [],
  latestEntryAt: null,
  notificationIds: {},
};

export async function readSyncRecords({ repository, store }: Runtime): Promise<SyncRecords> {
  const hasReminders = store.getState().reminders.length > 0;
  return hasReminders ? repository.reminders.readSyncRecords(new Date()) : EMPTY_RECORDS;
}

/** Writes what differs from `stored`. A failure affects no notification, and the next sync retries. */
export async function saveSyncRecords(
  { logger, repository, store }: Runtime,
  stored: SyncRecords,
  plannedSnoozes: readonly Snooze[],
): Promise<void> {
  try {
    await saveSnoozes(repository.reminders, stored.snoozes, plannedSnoozes);
    await saveNotificationIds(repository.reminders, stored.notificationIds, store.getState());
  } catch (error) {
    logger.logError('saveSyncRecords', error);
  }
}

async function saveSnoozes(
  repository: ReminderRepository,
  storedSnoozes: readonly Snooze[],
  plannedSnoozes: readonly Snooze[],
): Promise<void> {
  for (const { id, fireAt } of storedSnoozes) {
    const planned = plannedSnoozes.find((snooze) => snooze.id === id);
    if (!planned) await repository.deleteSnooze(id);
    else if (planned.fireAt !== fireAt) await repository.moveSnooze(id, planned.fireAt);
  }
}

async function saveNotificationIds(
  repository: ReminderRepository,
  stored: SyncRecords['notificationIds'],
  state: AppState,
): Promise<void> {
  const changes: SyncRecords['notificationIds'] = {};
  for (const [reminderId, storedIds] of Object.entries(stored)) {
    // Sorted, because the order of a plan changes with the time of day.
    const pendingIds = selectPendingRequests(state, reminderId)
      .map(({ id }) => id)
      .sort();
    if (!shallow(pendingIds, storedIds)) changes[reminderId] = pendingIds;
  }
  if (Object.keys(changes).length > 0) await repository.updateNotificationIds(changes);
}
