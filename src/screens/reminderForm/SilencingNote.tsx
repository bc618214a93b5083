import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { SPACING } from '@/theme/metrics';

/** Says what quiet hours silence. */
export function SilencingNote({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name="moon" size={14} color="warning" />
      <Text variant="label" color="warning" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
