import { ENTRY_ROW_HEIGHT } from '@/features/entries/EntryRow';
import { getPageContentWidth } from '@/theme/metrics';

export const SECTION_GAP = 10;
export const CARD_TOP_PADDING = 16;
export const STATUS_HEIGHT = 42;
export const WEEK_STRIP_HEIGHT = 58;
export const BUTTON_GAP = 6;
/** The font scale limit inside the card, whose height is fixed. */
export const CARD_MAX_FONT_SCALE = 1.35;

const TITLE_HEIGHT = 68;
const MAX_TITLE_SCALE = 1.14;
/** The list's heading and its first row. */
const LIST_PREVIEW_HEIGHT = SECTION_GAP + 34 + ENTRY_ROW_HEIGHT;
const GRID_BUTTON_HEIGHT = 62;
const GRID_FROM_FONT_SCALE = 1.3;
const DROP_HEIGHTS = { min: 120, preferred: 190, max: 280 };

interface Viewport {
  width: number;
  /** From below the status bar to above the toast. */
  height: number;
  fontScale: number;
}

export interface TodayLayout {
  contentWidth: number;
  /** The height that the drop and the two figures share. */
  dropAreaHeight: number;
  hasWeekStrip: boolean;
  /** Whether the quick-add buttons are in two columns rather than one row. */
  isButtonGrid: boolean;
  buttonHeight: number;
}

/**
 * Fits the buttons above the toast. The week strip and then the first row are included if the drop
 * keeps its preferred height. No entry affects the result, so logging never moves a button.
 */
export function getTodayLayout(
  { width, height, fontScale }: Viewport,
  buttonCount: number,
): TodayLayout {
  const isButtonGrid = fontScale >= GRID_FROM_FONT_SCALE;
  const rowButtonHeight = width < 360 ? 74 : 82;
  const buttonHeight = isButtonGrid ? GRID_BUTTON_HEIGHT : rowButtonHeight;
  const rowCount = isButtonGrid ? Math.ceil(buttonCount / 2) : 1;
  const titleHeight = TITLE_HEIGHT * Math.min(Math.max(fontScale, 1), MAX_TITLE_SCALE);

  let freeHeight =
    height -
    titleHeight -
    2 * SECTION_GAP -
    CARD_TOP_PADDING -
    STATUS_HEIGHT -
    rowCount * (buttonHeight + BUTTON_GAP) +
    BUTTON_GAP;
  const hasWeekStrip = freeHeight - WEEK_STRIP_HEIGHT >= DROP_HEIGHTS.preferred;
  if (hasWeekStrip) freeHeight -= WEEK_STRIP_HEIGHT;
  if (freeHeight - LIST_PREVIEW_HEIGHT >= DROP_HEIGHTS.preferred) freeHeight -= LIST_PREVIEW_HEIGHT;

  return {
    contentWidth: getPageContentWidth(width),
    dropAreaHeight: Math.floor(Math.min(Math.max(freeHeight, DROP_HEIGHTS.min), DROP_HEIGHTS.max)),
    hasWeekStrip,
    isButtonGrid,
    buttonHeight,
  };
}
