import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { Text } from './Text';

export function GroupHeading({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="rowTitle" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginBottom: -SPACING.xs,
  },
  title: { flexShrink: 1 },
});
