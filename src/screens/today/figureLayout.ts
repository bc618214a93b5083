import type { TextStyle } from 'react-native';
import { estimateTextWidth } from '@/theme/typography';

const FONT_SIZES = { total: 34, remaining: 24, label: 14 };
const NUMBER_LINE_HEIGHT = 40;
const LABEL_LINE_HEIGHT = 18;
/** Half the width of the drop's tip, with a margin, at the bottom of each line. */
const TIP_CLEARANCES = { number: 36, label: 54 };
/** The figures shrink to this fraction of their size before they move above the drop. */
const MIN_FIT_RATIO = 0.8;

interface DropArea {
  width: number;
  height: number;
  fontScale: number;
}

interface FigureLayout {
  fonts: Record<'total' | 'remaining' | 'unit' | 'label', TextStyle>;
  dropHeight: number;
}

/** Sets the figures beside the drop's tip, or above a smaller drop if they do not fit there. */
export function getFigureLayout(
  { width, height, fontScale }: DropArea,
  { total, goal, unit }: Record<'total' | 'goal' | 'unit', string>,
): FigureLayout {
  // The remainder is at most the goal, so the result is the same all through an ordinary day.
  const numberWidth = Math.max(
    estimateTextWidth(total, FONT_SIZES.total),
    estimateTextWidth(goal, FONT_SIZES.total),
    estimateTextWidth(goal, FONT_SIZES.remaining) + estimateTextWidth(` ${unit}`, FONT_SIZES.label),
  );
  const labelWidth = estimateTextWidth(`/ ${goal} ${unit}`, FONT_SIZES.label);
  const besideScale =
    width / 2 / Math.max(numberWidth + TIP_CLEARANCES.number, labelWidth + TIP_CLEARANCES.label);
  const aboveScale = width / 2 / Math.max(numberWidth, labelWidth);

  const isBeside = besideScale >= fontScale * MIN_FIT_RATIO;
  const scale = Math.min(fontScale, isBeside ? besideScale : aboveScale);
  const lineHeight = NUMBER_LINE_HEIGHT * scale;
  return {
    fonts: {
      total: { fontSize: FONT_SIZES.total * scale, lineHeight },
      remaining: { fontSize: FONT_SIZES.remaining * scale, lineHeight, height: lineHeight },
      unit: { fontSize: FONT_SIZES.label * scale },
      label: { fontSize: FONT_SIZES.label * scale, lineHeight: LABEL_LINE_HEIGHT * scale },
    },
    // The tip still fits between the two labels.
    dropHeight: isBeside ? height : Math.floor(height - lineHeight),
  };
}
