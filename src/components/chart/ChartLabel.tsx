import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { GRID_MAX_FONT_SCALE } from '@/theme/metrics';
import { Text } from '../Text';

/** The small text of axes and legends. */
export function ChartLabel({
  text,
  style,
}: {
  text: string;
  style: StyleProp<TextStyle>;
}): ReactNode {
  return (
    <Text
      variant="finePrint"
      color="secondaryText"
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      style={style}
    >
      {text}
    </Text>
  );
}
