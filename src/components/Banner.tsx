import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { usePalette } from '@/theme/styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  testID?: string;
  /** An action, shown below the message. */
  children?: ReactNode;
}

export function Banner({ tone, icon, title, message, testID, children }: BannerProps): ReactNode {
  const palette = usePalette();
  return (
    <View testID={testID} style={[styles.banner, { backgroundColor: palette[`${tone}Tint`] }]}>
      <View style={styles.content}>
        <Icon name={icon} size={22} color={tone} />
        <View style={styles.text}>
          <Text variant="rowTitle" color={tone}>
            {title}
          </Text>
          <Text variant="caption">{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.md, padding: CARD_PADDING, borderRadius: RADIUS.card },
  content: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
