import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useState } from 'react';

export interface SheetController {
  isClosing: boolean;
  /** Slides this sheet out and removes its route. It does nothing once the sheet is gone. */
  closeSheet: () => void;
  /** Removes its route at once. */
  removeSheet: () => void;
}

/** For a sheet's route. Pass the result to `Sheet`. */
export function useSheet(): SheetController {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);

  // With `target`, the stack pops this route rather than its topmost one.
  const removeSheet = (): void =>
    navigation.dispatch({ ...StackActions.pop(), target: navigation.getState()?.key });

  return { isClosing, closeSheet: () => setIsClosing(true), removeSheet };
}
