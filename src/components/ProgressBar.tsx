import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';
import { createStyleHook, usePalette } from '@/theme/styles';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Decorative: text nearby states the same value. */
export function ProgressBar({ fraction, color = 'accent' }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = usePalette()[color];
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: palette.divider },
  fill: { height: 6, borderRadius: RADIUS.pill },
}));
