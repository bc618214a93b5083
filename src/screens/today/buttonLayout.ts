import { GRID_MAX_FONT_SCALE, MAX_FONT_SCALE } from '@/theme/metrics';
import { estimateTextWidth } from '@/theme/typography';
import { BUTTON_GAP, type TodayLayout } from './todayLayout';

const NUMBER_FONT_SIZE = 17;
const UNIT_FONT_SIZE = 12;
const GRID_VESSEL_HEIGHT = 36;
/** The share of the width that Custom takes beside the grid. */
const CUSTOM_COLUMN_RATIO = 0.2;
/** The width that "Custom" needs at the default text size. */
const CUSTOM_LABEL_WIDTH = 62;

/** The same for every quick-add button, so that they match. */
export interface ButtonLayout {
  frame: { flexDirection: 'row' | 'column'; flexBasis: number; height: number };
  /** 0 if the number leaves no room for the vessel. */
  vesselHeight: number;
  isUnitInline: boolean;
  numberMaxScale: number;
  unitMaxScale: number;
}

export function getCustomButtonLayout(
  { contentWidth, isButtonGrid }: TodayLayout,
  buttonCount: number,
): { width: number; labelScale: number } {
  const width = isButtonGrid
    ? contentWidth * CUSTOM_COLUMN_RATIO
    : (contentWidth + BUTTON_GAP) / (buttonCount + 1) - BUTTON_GAP;
  return { width, labelScale: width / CUSTOM_LABEL_WIDTH };
}

/** `values` holds the number on each button. */
export function getButtonLayout(
  layout: TodayLayout,
  fontScale: number,
  values: readonly string[],
  unitLabel: string,
): ButtonLayout {
  const { contentWidth, isButtonGrid, buttonHeight: height } = layout;
  const columnsWidth = contentWidth - getCustomButtonLayout(layout, values.length).width;
  // One point less than a column, so that rounding never wraps a row.
  const width = Math.floor(columnsWidth / (isButtonGrid ? 2 : values.length)) - BUTTON_GAP - 1;
  const numberWidth = Math.max(
    ...values.map((value) => estimateTextWidth(value, NUMBER_FONT_SIZE)),
  );
  const unitWidth = estimateTextWidth(` ${unitLabel}`, UNIT_FONT_SIZE);

  // One row has no room for larger text, which gets the grid instead.
  const numberMaxScale = isButtonGrid ? MAX_FONT_SCALE : 1;
  const unitMaxScale = isButtonGrid ? GRID_MAX_FONT_SCALE : 1;
  const spareWidth =
    width - numberWidth * Math.min(fontScale, numberMaxScale) - unitWidth * unitMaxScale;
  const isUnitInline = spareWidth >= 10;
  const gridVesselHeight = spareWidth >= GRID_VESSEL_HEIGHT + 10 ? GRID_VESSEL_HEIGHT : 0;
  const rowVesselHeight = height - (isUnitInline ? 40 : 48);

  return {
    frame: { flexDirection: isButtonGrid ? 'row' : 'column', flexBasis: width, height },
    vesselHeight: isButtonGrid ? gridVesselHeight : rowVesselHeight,
    isUnitInline,
    numberMaxScale,
    unitMaxScale,
  };
}
