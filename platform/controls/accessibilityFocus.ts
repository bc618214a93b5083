import { AccessibilityInfo, type HostInstance } from 'react-native';

/** Screen readers ignore an off-screen view, so this outlasts a sheet's layout and slide-in. */
const FOCUS_DELAY_MS = 450;

export function moveAccessibilityFocus(element: HostInstance): void {
  setTimeout(() => {
    if (element.isConnected) AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
  }, FOCUS_DELAY_MS);
}
