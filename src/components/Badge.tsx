import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  text: string;
  icon: IconName;
  tone: Tone;
}

export function Badge({ text, icon, tone }: BadgeProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette[`${tone}Tint`] }]}>
      <Icon name={icon} size={16} color={tone} />
      <Text variant="label" color={tone} maxFontSizeMultiplier={1.4}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: SPACING.sm,
    paddingEnd: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
