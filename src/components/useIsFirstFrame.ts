import { useDeferredValue } from 'react';

/** True for the first render only. React then renders again at low priority. */
export function useIsFirstFrame(): boolean {
  return useDeferredValue(false, true);
}
