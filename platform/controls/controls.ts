import type { Controls } from '@/components/controls';
import { moveAccessibilityFocus } from './accessibilityFocus';
import { interceptBackButton } from './backButton';
import { Picker } from './Picker';

export const PHONE_CONTROLS: Controls = {
  Picker,
  moveAccessibilityFocus,
  interceptBackButton,
};
