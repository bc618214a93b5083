import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What the user can do next. */
  hint: string;
}

export function EmptyState({ icon, title, hint }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile name={icon} />
      <Text variant="rowTitle" isCentered style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="secondaryText" isCentered>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  title: { marginTop: SPACING.sm, marginBottom: 2 },
});
