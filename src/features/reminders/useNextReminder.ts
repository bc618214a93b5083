import { useAppState } from '@/store/hooks';
import { type NextFiring, selectNextFiring } from '@/store/reminders/selectors';

export interface NextReminder extends Omit<NextFiring, 'fireAtMs'> {
  fireAt: Date;
}

/** The next reminder or snooze that the system holds. `undefined` until a sync has found out. */
export function useNextReminder(): NextReminder | null | undefined {
  // The selector returns no `Date`, so a sync or minute that changes nothing renders nothing.
  const next = useAppState(selectNextFiring);
  return next && { kind: next.kind, title: next.title, fireAt: new Date(next.fireAtMs) };
}
