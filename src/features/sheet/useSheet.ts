import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

export const SHEET_CLOSE_DURATION_MS = 220;

export interface SheetController {
  isClosing: boolean;
  /** Slides this sheet out and removes its route. It does nothing once the sheet is gone. */
  closeSheet: () => void;
}

/** For a sheet's route. Pass the result to `Sheet`. */
export function useSheet(): SheetController {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);

  // A timer, because the library reports no close for a sheet that has not finished opening.
  useEffect(() => {
    if (!isClosing) return undefined;
    const timeout = setTimeout(
      // With `target`, the stack pops this route rather than its topmost one.
      () => navigation.dispatch({ ...StackActions.pop(), target: navigation.getState()?.key }),
      SHEET_CLOSE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [isClosing, navigation]);

  return { isClosing, closeSheet: () => setIsClosing(true) };
}
