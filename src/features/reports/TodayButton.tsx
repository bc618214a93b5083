import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { GRID_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';

export function TodayButton({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label="Back to today" onPress={onPress} style={styles.button}>
      <Icon name="return-up-back" size={18} color="accent" />
      <Text variant="label" color="accent" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        Today
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
}));
