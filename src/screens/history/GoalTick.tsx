import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '@/theme/styles';

/** Two borders of a rotated view, which a month of cells mounts faster than an icon. */
export function GoalTick(): ReactNode {
  return <View style={useStyles().tick} />;
}

const useStyles = createStyleHook((palette) => ({
  tick: {
    width: 9,
    height: 5,
    marginBottom: 2,
    borderLeftWidth: 2,
    borderBottomWidth: 2,
    borderColor: palette.onAccent,
    transform: [{ rotate: '-45deg' }],
  },
}));
