import type { ReactNode } from 'react';
import { SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';
import { createStyleHook } from '@/theme/styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_HEIGHT = 48;

type ButtonVariant = 'filled' | 'outlined' | 'plain' | 'danger';

interface ButtonProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  onPress: () => void;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  filled: 'onAccent',
  outlined: 'text',
  plain: 'accent',
  danger: 'danger',
};

export function Button({ label, variant = 'filled', icon, onPress }: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, styles[variant]]}>
      {icon && <Icon name={icon} color={color} />}
      <Text variant="rowTitle" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    // Not a full pill, whose ends would cut into a label that wraps.
    borderRadius: MIN_HEIGHT / 2,
  },
  label: { flexShrink: 1 },
  filled: { backgroundColor: palette.accent },
  outlined: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.outline },
  plain: {},
  danger: { backgroundColor: palette.dangerTint },
}));
