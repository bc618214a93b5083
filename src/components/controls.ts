import { type ComponentType, createContext, type ReactNode, use } from 'react';
import type { HostInstance, StyleProp, TextInputProps, ViewStyle } from 'react-native';

export interface PickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string;
  /** Inclusive `YYYY-MM-DD` limits, for the date mode. */
  minimumDay?: string;
  maximumDay?: string;
  label: string;
  /** `value` as the user reads it. */
  valueText: string;
  /** Not called if the user confirms an unchanged value. */
  onChange: (value: string) => void;
  style: StyleProp<ViewStyle>;
  /** The content of the field that opens the picker. */
  children: ReactNode;
}

/** The parts of the UI that need a native implementation. An entry point provides them. */
export interface Controls {
  Picker: ComponentType<PickerProps>;
  /** Replaces the sheet library's text input. */
  SheetTextInput?: ComponentType<TextInputProps>;
  /** Points the screen reader at `element`. */
  moveAccessibilityFocus: (element: HostInstance) => void;
  /** Calls `onBack` in place of the default action, until the returned function is called. */
  interceptBackButton: (onBack: () => void) => () => void;
}

export const ControlsContext = createContext<Controls | null>(null);

export function useControls(): Controls {
  const controls = use(ControlsContext);
  if (!controls) throw new Error('useControls requires a ControlsContext provider');
  return controls;
}
