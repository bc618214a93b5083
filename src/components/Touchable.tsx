import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { absorbTouches } from './TouchGuard';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name. */
  label: string;
  /**
   * For a control that stays in position when pressed, such as a stepper. After any other control,
   * touches are absorbed briefly.
   */
  allowsRapidTaps?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role, a name, and pressed and disabled states. */
export function Touchable({
  label,
  role = 'button',
  allowsRapidTaps,
  onPress,
  style,
  ...props
}: TouchableProps): ReactNode {
  function handlePress(): void {
    if (!allowsRapidTaps) absorbTouches();
    onPress?.();
  }

  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.4 },
});
