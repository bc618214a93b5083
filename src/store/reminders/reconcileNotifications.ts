import type { NotificationRequest, PendingNotification } from '@/services/reminderScheduler';
import type { Runtime } from '../runtime';
import { callScheduler } from './callScheduler';
import type { SyncResult } from './state';

/**
 * Makes the system's pending list equal `requests`, as far as the system allows. It starts from
 * what the system reports, so it also repairs an interrupted run. Rejects if that cannot be read.
 */
export async function reconcileNotifications(
  runtime: Runtime,
  requests: NotificationRequest[],
  shouldRescheduleAll: boolean,
): Promise<Omit<SyncResult, 'completeUntilMs'>> {
  const listPending = (): Promise<PendingNotification[]> =>
    callScheduler(() => runtime.scheduler.listPending());
  const pendingBefore = await listPending();

  // Cancelling first keeps the pending count within the platform's limit throughout.
  const requestedIds = new Set(requests.map(({ id }) => id));
  const obsoleteIds = pendingBefore.map(({ id }) => id).filter((id) => !requestedIds.has(id));
  const isCancelled = obsoleteIds.length === 0 || (await cancelNotifications(runtime, obsoleteIds));

  const outdated = requests.filter(
    (request) => shouldRescheduleAll || !isPending(request, pendingBefore),
  );
  const rejected = await scheduleNotifications(runtime, outdated);
  if (isCancelled && rejected.length === 0) {
    return { pendingRequests: requests, failedReminderIds: [], hasSyncFailed: false };
  }

  // A failed call may have taken effect in part.
  const pendingAfter = await listPending();
  const failed = [...rejected, ...requests.filter((request) => !isPending(request, pendingAfter))];
  return {
    pendingRequests: pendingAfter.flatMap(({ request }) => request ?? []),
    failedReminderIds: [...new Set(failed.map(({ reminderId }) => reminderId))],
    hasSyncFailed: true,
  };
}

function isPending(request: NotificationRequest, pending: readonly PendingNotification[]): boolean {
  const match = pending.find(({ id }) => id === request.id);
  return JSON.stringify(match?.request) === JSON.stringify(request);
}

/** Returns whether all were cancelled. */
async function cancelNotifications(
  { logger, scheduler }: Runtime,
  ids: string[],
): Promise<boolean> {
  try {
    await callScheduler(() => scheduler.cancel(ids));
    return true;
  } catch (error) {
    logger.logError('cancelNotifications', error);
    return false;
  }
}

/** Returns the rejected requests. The calls are concurrent, so one that hangs delays no other. */
async function scheduleNotifications(
  { logger, scheduler }: Runtime,
  requests: readonly NotificationRequest[],
): Promise<NotificationRequest[]> {
  const results = await Promise.allSettled(
    requests.map((request) => callScheduler(() => scheduler.schedule(request))),
  );
  // One fault usually fails every request, so each distinct cause is logged once.
  const causes = results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : []));
  for (const cause of new Map(causes.map((cause) => [String(cause), cause])).values()) {
    logger.logError('scheduleNotifications', cause);
  }
  return requests.filter((_, index) => results[index]?.status === 'rejected');
}
