import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { useRuntime } from '@/store/hooks';
import type { Runtime } from '@/store/runtime';
import { dismissToast, type Toast } from '@/store/toasts';
import { undoNewestChange } from '@/store/undo';
import { SPACING, TOAST_HEIGHT } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';

/** Two lines at this scale still fit the space that pages leave for the toast. */
const TOAST_MAX_FONT_SCALE = 1.25;

const ICONS: Record<Toast['kind'], IconName> = {
  saving: 'ellipsis-horizontal-circle',
  saved: 'checkmark-circle',
  undone: 'arrow-undo-circle',
  info: 'information-circle',
  error: 'alert-circle',
};

export function ToastCard({ toast }: { toast: Toast }): ReactNode {
  const styles = useStyles();
  const action = getAction(useRuntime(), toast);
  const isError = toast.kind === 'error';
  return (
    <View testID="toast" role={isError ? 'alert' : 'status'} style={styles.card}>
      <Icon name={ICONS[toast.kind]} color={isError ? 'toastDanger' : 'onToast'} />
      <Text
        variant="label"
        color="onToast"
        maxFontSizeMultiplier={TOAST_MAX_FONT_SCALE}
        style={[styles.message, toast.kind === 'undone' && styles.undone]}
      >
        {toast.message}
      </Text>
      <Touchable
        {...action}
        accessibilityHint={toast.message}
        // Otherwise the toast library takes over any touch that moves by more than 2 points.
        cancelable={false}
        style={styles.action}
      >
        <Text variant="label" color="toastAccent" maxFontSizeMultiplier={TOAST_MAX_FONT_SCALE}>
          {action.label}
        </Text>
      </Touchable>
    </View>
  );
}

function getAction(runtime: Runtime, toast: Toast): TouchableProps {
  if (toast.kind === 'error' && toast.retry) return { label: 'Try again', onPress: toast.retry };
  if (toast.kind === 'error' || toast.kind === 'info') {
    return { label: 'OK', onPress: () => dismissToast(runtime) };
  }
  return {
    label: 'Undo',
    disabled: toast.kind === 'undone',
    allowsRapidTaps: true,
    onPress: () => undoNewestChange(runtime),
  };
}

const useStyles = createStyleHook((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    borderRadius: TOAST_HEIGHT / 2,
    backgroundColor: palette.toast,
    boxShadow: `0 2px 8px ${palette.overlayShadow}`,
  },
  message: { flex: 1, marginStart: SPACING.sm, marginVertical: SPACING.xs, lineHeight: 17 },
  undone: { textDecorationLine: 'line-through' },
  action: {
    minHeight: TOAST_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 18,
    borderRadius: TOAST_HEIGHT / 2,
  },
}));
