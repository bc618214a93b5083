import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount } from '@/domain/text';
import { useAppState } from '@/store/hooks';
import { selectCurrentStreak } from '@/store/selectors';
import { GRID_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';

export function StreakIndicator(): ReactNode {
  const styles = useStyles();
  const dayCount = useAppState(selectCurrentStreak);
  if (dayCount === 0) return null;

  const text = formatCount(dayCount, 'day');
  return (
    <Touchable
      label={`Streak: ${text}`}
      accessibilityHint="Opens Stats"
      onPress={() => router.navigate('/stats')}
      style={styles.pill}
    >
      <Icon name="flame" size={16} color="accent" />
      <Text variant="label" color="accent" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
}));
