import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { getNextMinute } from '@/domain/days';

/** The current time, updated at the start of each minute while the screen has focus. */
export function useCurrentMinute(): Date {
  const [now, setNow] = useState(() => new Date());
  useFocusEffect(
    useCallback(() => {
      const delayMs = getNextMinute(now).getTime() - Date.now();
      const timeout = setTimeout(() => setNow(new Date()), Math.max(delayMs, 0));
      return () => clearTimeout(timeout);
    }, [now]),
  );
  return now;
}
