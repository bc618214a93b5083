import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/styles';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'filled' | 'tinted' | 'neutral' | 'accent' | 'plain';

const VARIANT_COLORS: Record<IconButtonVariant, { icon: ColorName; background?: ColorName }> = {
  filled: { icon: 'onAccent', background: 'accent' },
  tinted: { icon: 'accent', background: 'accentTint' },
  neutral: { icon: 'text', background: 'divider' },
  accent: { icon: 'accent' },
  plain: { icon: 'secondaryText' },
};

interface IconButtonProps {
  label: string;
  icon: IconName;
  variant?: IconButtonVariant;
  disabled?: boolean;
  allowsRapidTaps?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, variant = 'plain', ...props }: IconButtonProps): ReactNode {
  const palette = usePalette();
  const colors = VARIANT_COLORS[variant];
  return (
    <Touchable
      {...props}
      style={[styles.button, colors.background && { backgroundColor: palette[colors.background] }]}
    >
      <Icon name={icon} size={22} color={colors.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
