import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { IconButton } from './IconButton';

interface BackHeaderProps {
  onBack: () => void;
  /** Centred between the back button and the opposite edge. */
  children: ReactNode;
}

export function BackHeader({ onBack, children }: BackHeaderProps): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton label="Back" icon="chevron-back" variant="neutral" onPress={onBack} />
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
  },
  center: { flex: 1, marginEnd: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
});
