import { useEffect, useState } from 'react';
import { getNextMinute } from '@/domain/days';

/** The current time, updated at the start of each minute. */
export function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const delayMs = getNextMinute(now).getTime() - Date.now();
    const timeout = setTimeout(() => setNow(new Date()), delayMs);
    return () => clearTimeout(timeout);
  }, [now]);
  return now;
}
