import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { FormPage } from './Page';
import { Text } from './Text';

interface MessagePageProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  /** Shown above the action. */
  toast?: ReactNode;
}

/** A full page that explains a problem and offers one action. */
export function MessagePage({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  toast,
}: MessagePageProps): ReactNode {
  const styles = useStyles();
  return (
    <FormPage
      hasGradient
      footer={
        <>
          {toast}
          <Button label={actionLabel} onPress={onAction} />
        </>
      }
    >
      <View style={styles.content}>
        <View style={styles.icon}>
          <Icon name={icon} size={44} color="accent" />
        </View>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text isCentered>{message}</Text>
      </View>
    </FormPage>
  );
}

const useStyles = createStyleHook((palette) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  icon: {
    marginBottom: SPACING.lg,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
}));
