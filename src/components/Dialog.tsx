import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { Card } from './Card';
import { Text } from './Text';
import { TouchGuard } from './TouchGuard';

interface DialogProps {
  title: string;
  /** Called by Android's back button and the screen reader's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/** Visible for as long as it is mounted. */
export function Dialog({ title, onDismiss, children }: DialogProps): ReactNode {
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <View accessibilityViewIsModal style={styles.scrim} onAccessibilityEscape={onDismiss}>
        <ScrollView contentContainerStyle={styles.content} bounces={false}>
          <Card style={styles.card}>
            <Text role="heading" variant="subheading" isCentered>
              {title}
            </Text>
            {children}
          </Card>
        </ScrollView>
        <TouchGuard />
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook((palette) => ({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.sm },
  card: { width: '100%', maxWidth: 356, borderWidth: 1, borderColor: palette.divider },
}));
