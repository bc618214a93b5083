import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRID_MAX_FONT_SCALE, SPACING } from '@/theme/metrics';
import { Text } from './Text';

interface PageTitleProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  trailing?: ReactNode;
}

export function PageTitle({ title, overline, trailing }: PageTitleProps): ReactNode {
  return (
    <View>
      {overline !== undefined && (
        <Text variant="label" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
          {overline}
        </Text>
      )}
      <View style={styles.row}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
