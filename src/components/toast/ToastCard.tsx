import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import type { Tone } from '@/theme/palettes';
import { createStyleHook } from '@/theme/styles';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useTextWidth } from '../useTextWidth';

const TOAST_MAX_FONT_SCALE = 1.4;
/** Below this text width, the icon tile gives its space to the message. */
const MIN_WIDTH_FOR_ICON = 340;

interface ToastCardProps {
  icon: IconName;
  tone: Tone;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

export function ToastCard({
  icon,
  tone,
  message,
  actionLabel,
  onAction,
}: ToastCardProps): ReactNode {
  const styles = useStyles();
  const hasRoomForIcon = useTextWidth() >= MIN_WIDTH_FOR_ICON;
  return (
    <View testID="toast" role={tone === 'danger' ? 'alert' : 'status'} style={styles.card}>
      {hasRoomForIcon && <IconTile name={icon} tone={tone} />}
      <Text variant="label" maxFontSizeMultiplier={TOAST_MAX_FONT_SCALE} style={styles.message}>
        {message}
      </Text>
      <Touchable
        label={actionLabel}
        accessibilityHint={message}
        // Otherwise the toast library takes over any touch that moves by more than 2 points.
        cancelable={false}
        onPress={onAction}
        style={styles.action}
      >
        <Text variant="rowTitle" color="accent" maxFontSizeMultiplier={TOAST_MAX_FONT_SCALE}>
          {actionLabel}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 10,
    paddingEnd: SPACING.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: `0 2px 6px ${palette.overlayShadow}`,
  },
  message: { flex: 1, marginStart: SPACING.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
}));
