import { startTransition, useEffect, useState } from 'react';

/** True for the first commit only. React then renders again at low priority. */
export function useIsFirstFrame(): boolean {
  const [isFirstFrame, setIsFirstFrame] = useState(true);
  useEffect(() => startTransition(() => setIsFirstFrame(false)), []);
  return isFirstFrame;
}
