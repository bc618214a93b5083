import { useScrollToTop } from 'expo-router';
import { type RefObject, useRef } from 'react';
import type { FlatList, ScrollView } from 'react-native';

/** The ref for a tab's scrolling content, which returns to the top when its selected tab is pressed. */
export function useTabScrollRef<Scrollable extends ScrollView | FlatList>(
  providedRef?: RefObject<Scrollable | null>,
): RefObject<Scrollable | null> {
  const ownRef = useRef<Scrollable>(null);
  const ref = providedRef ?? ownRef;
  useScrollToTop(ref);
  return ref;
}
