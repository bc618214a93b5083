import { useRef } from 'react';
import { absorbTouches } from '@/components/TouchGuard';

type SubmitOnce = (action: () => Promise<boolean>) => Promise<void>;

/**
 * Returns a function that runs a store action and then `onSuccess`. It ignores calls while an
 * action is running or after one has succeeded, so a double press writes once.
 */
export function useSubmitOnce(onSuccess?: () => void): SubmitOnce {
  const isLocked = useRef(false);
  return async (action) => {
    if (isLocked.current) return;
    isLocked.current = true;
    if (await action()) {
      // After a slow write, the form leaves long after its button was pressed.
      absorbTouches();
      onSuccess?.();
    } else {
      isLocked.current = false;
    }
  };
}
