import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/text';
import { useAppState } from '@/store/hooks';
import { selectCurrentStreak } from '@/store/selectors';
import { GRID_MAX_FONT_SCALE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';

export function StreakIndicator(): ReactNode {
  const styles = useStyles();
  const dayCount = useAppState(selectCurrentStreak);
  if (dayCount === null) return null;

  const text = formatCount(dayCount, 'day');
  const color = dayCount > 0 ? 'accent' : 'secondaryText';
  return (
    <View accessible role="img" aria-label={`Streak: ${text}`} style={styles.pill}>
      <Icon name={dayCount > 0 ? 'flame' : 'flame-outline'} size={16} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.card,
  },
}));
