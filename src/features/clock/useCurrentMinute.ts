import { useAppState } from '@/store/hooks';

/** The current time, updated at the start of each minute and when the app resumes. */
export function useCurrentMinute(): Date {
  const nowMs = useAppState((state) => state.nowMs);
  return new Date(nowMs);
}
