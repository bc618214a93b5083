import type { Controls } from '@/components/controls';
import { moveAccessibilityFocus } from './accessibilityFocus';
import { interceptBackButton } from './backButton';
import { Picker } from './Picker';
import { SheetTextInput } from './SheetTextInput';

export const PHONE_CONTROLS: Controls = {
  Picker,
  SheetTextInput,
  moveAccessibilityFocus,
  interceptBackButton,
};
