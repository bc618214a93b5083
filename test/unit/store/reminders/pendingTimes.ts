import { toClockTime, toDayKey } from '@/domain/days';
import { flushPromises } from '../../../support/clock';

/** What is pending for the rest of today once syncs have ended, as "17:00 reminder". */
export async function listPendingToday(app) {
  await flushPromises();
  return app
    .listPending()
    .filter(({ fireAtMs }) => toDayKey(new Date(fireAtMs)) === toDayKey(new Date()))
    .map(({ fireAtMs, kind }) => `${toClockTime(new Date(fireAtMs))} ${kind}`);
}
