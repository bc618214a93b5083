import type { NotificationRequest, ReminderScheduler } from '@/services/reminderScheduler';

/**
 * Makes the system's pending list equal `requests`, and returns those that could not be scheduled.
 * It starts from what the system reports, so it also repairs an interrupted earlier run.
 */
export async function reconcileNotifications(
  scheduler: ReminderScheduler,
  requests: readonly NotificationRequest[],
  shouldRescheduleAll: boolean,
): Promise<NotificationRequest[]> {
  const pending = await scheduler.listPending();
  const pendingFingerprints = new Map(pending.map(({ id, fingerprint }) => [id, fingerprint]));
  const requestedIds = new Set(requests.map(({ id }) => id));

  // Cancelling first keeps the pending count within the platform's limit throughout.
  const obsoleteIds = pending.map(({ id }) => id).filter((id) => !requestedIds.has(id));
  if (obsoleteIds.length > 0) await scheduler.cancel(obsoleteIds);

  const failedRequests: NotificationRequest[] = [];
  const outdatedRequests = requests.filter(
    ({ id, fingerprint }) => shouldRescheduleAll || pendingFingerprints.get(id) !== fingerprint,
  );
  for (const request of outdatedRequests) {
    await scheduler.schedule(request).catch(() => failedRequests.push(request));
  }
  return failedRequests;
}
