import { MAX_FONT_SCALE } from '@/theme/metrics';
import { estimateTextWidth } from '@/theme/typography';
import { BUTTON_GAP, type TodayLayout } from './todayLayout';

const NUMBER_FONT_SIZE = 17;
const UNIT_FONT_SIZE = 12;
const GRID_LABEL_MAX_SCALE = 1.2;
const GRID_VESSEL_HEIGHT = 36;
/** Below this width, "Custom" needs a smaller font. */
const MIN_WIDTH_FOR_LABEL = 62;

/** The same for every button, so that they match. */
export interface ButtonLayout {
  frame: { flexDirection: 'row' | 'column'; flexBasis: number; height: number };
  /** 0 if the number leaves no room for the vessel. */
  vesselHeight: number;
  isUnitInline: boolean;
  isNarrow: boolean;
  numberMaxScale: number;
  labelMaxScale: number;
}

export function getButtonLayout(
  { contentWidth, isButtonGrid, buttonHeight: height }: TodayLayout,
  fontScale: number,
  values: readonly string[],
  unitLabel: string,
): ButtonLayout {
  const columnCount = isButtonGrid ? 2 : values.length + 1;
  const width = Math.floor((contentWidth + BUTTON_GAP) / columnCount) - BUTTON_GAP - 1;
  const numberWidth = Math.max(
    ...values.map((value) => estimateTextWidth(value, NUMBER_FONT_SIZE)),
  );
  const unitWidth = estimateTextWidth(` ${unitLabel}`, UNIT_FONT_SIZE);

  if (isButtonGrid) {
    const textWidth =
      numberWidth * Math.min(fontScale, MAX_FONT_SCALE) + unitWidth * GRID_LABEL_MAX_SCALE;
    return {
      frame: { flexDirection: 'row', flexBasis: width, height },
      vesselHeight: textWidth + GRID_VESSEL_HEIGHT + 16 <= width ? GRID_VESSEL_HEIGHT : 0,
      isUnitInline: true,
      isNarrow: false,
      numberMaxScale: MAX_FONT_SCALE,
      labelMaxScale: GRID_LABEL_MAX_SCALE,
    };
  }

  const isUnitInline = numberWidth + unitWidth + 10 <= width;
  return {
    frame: { flexDirection: 'column', flexBasis: width, height },
    vesselHeight: height - (isUnitInline ? 40 : 48),
    isUnitInline,
    isNarrow: width < MIN_WIDTH_FOR_LABEL,
    // One row has no room for larger text, which gets the grid instead.
    numberMaxScale: 1,
    labelMaxScale: 1,
  };
}
