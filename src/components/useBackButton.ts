import { useEffect } from 'react';
import { useControls } from './controls';

/** Replaces the default action of the system's back button while `onBack` is not `null`. */
export function useBackButton(onBack: (() => void) | null): void {
  const { interceptBackButton } = useControls();
  useEffect(
    () => (onBack ? interceptBackButton(onBack) : undefined),
    [interceptBackButton, onBack],
  );
}
