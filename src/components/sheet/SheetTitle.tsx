import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, type Text as NativeText, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { useControls } from '../controls';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export function SheetTitle({ title, onClose }: { title: string; onClose: () => void }): ReactNode {
  const { moveAccessibilityFocus } = useControls();
  const titleRef = useRef<NativeText>(null);

  useEffect(() => {
    if (titleRef.current) moveAccessibilityFocus(titleRef.current);
  }, [moveAccessibilityFocus]);

  return (
    <View style={styles.row}>
      <Text ref={titleRef} role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <IconButton label="Close" icon="close" variant="neutral" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
