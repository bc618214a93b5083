import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { DayKey } from '@/domain/model';
import { getDayOfMonth } from '@/domain/periods';
import {
  GRID_HIT_SLOP,
  GRID_MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '@/theme/metrics';
import { getProgressTint } from '@/theme/palettes';
import { createStyleHook, usePalette } from '@/theme/styles';
import { GoalTick } from './GoalTick';

/** Slightly under a seventh, so that rounding never wraps the last column. */
export const COLUMN_PERCENT = 14.28;
const CELL_MARGIN_PERCENT = 0.8;
const SELECTION_OFFSET = 3.5;

interface DateProps {
  dayKey: DayKey;
  /** The accessible name. */
  label: string;
}

interface CalendarCellProps extends DateProps {
  /** The fraction of the day's goal. 1 means that it was met. */
  fraction: number;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (dayKey: DayKey) => void;
}

export function CalendarCell({
  dayKey,
  label,
  fraction,
  isToday,
  isSelected,
  onSelect,
}: CalendarCellProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = getProgressTint(usePalette(), fraction);
  const isMet = fraction === 1;
  return (
    <Touchable
      testID={`calendar-${dayKey}`}
      label={isSelected ? `${label}, selected` : label}
      hitSlop={GRID_HIT_SLOP}
      onPress={() => onSelect(dayKey)}
      style={[styles.cell, { backgroundColor }]}
    >
      {isSelected && <View style={styles.selection} />}
      <Text
        variant="label"
        color={isMet ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        style={isToday && styles.today}
      >
        {getDayOfMonth(dayKey)}
      </Text>
      {isMet && <GoalTick />}
    </Touchable>
  );
}

/** A future day. It takes no touches, so it is one text and mounts faster. */
export function DisabledCalendarCell({ dayKey, label }: DateProps): ReactNode {
  const styles = useStyles();
  return (
    <Text
      testID={`calendar-${dayKey}`}
      role="button"
      aria-label={label}
      aria-disabled
      variant="label"
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      style={styles.disabledCell}
    >
      {getDayOfMonth(dayKey)}
    </Text>
  );
}

const useStyles = createStyleHook((palette) => ({
  cell: {
    width: `${COLUMN_PERCENT - 2 * CELL_MARGIN_PERCENT}%`,
    height: MIN_TOUCH_SIZE,
    marginHorizontal: `${CELL_MARGIN_PERCENT}%`,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.iconTile,
  },
  disabledCell: {
    width: `${COLUMN_PERCENT}%`,
    paddingVertical: SPACING.md,
    textAlign: 'center',
    opacity: 0.4,
  },
  selection: {
    position: 'absolute',
    inset: -SELECTION_OFFSET,
    borderRadius: RADIUS.iconTile + SELECTION_OFFSET,
    borderWidth: 2,
    borderColor: palette.text,
  },
  today: {
    minWidth: 26,
    overflow: 'hidden',
    borderRadius: 10,
    textAlign: 'center',
    color: palette.card,
    backgroundColor: palette.text,
  },
}));
