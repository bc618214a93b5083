import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A text button beside a heading. Its touch target extends beyond the heading's line. */
export function LinkButton({ icon, ...props }: LinkButtonProps): ReactNode {
  return (
    <Touchable {...props} style={styles.button}>
      {icon && <Icon name={icon} size={16} color="accent" />}
      <Text variant="label" color="accent" maxFontSizeMultiplier={1.6}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginVertical: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
});
