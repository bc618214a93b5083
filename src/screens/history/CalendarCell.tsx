import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { DayKey } from '@/domain/model';
import { GRID_HIT_SLOP, GRID_MAX_FONT_SCALE, RADIUS } from '@/theme/metrics';
import { getProgressTint } from '@/theme/palettes';
import { createStyleHook, usePalette } from '@/theme/styles';

/** Slightly under a seventh, so that rounding never wraps the last column. */
export const COLUMN_WIDTH = '14.28%';

interface CalendarCellProps {
  dayKey: DayKey;
  label: string;
  /** The fraction of the day's goal. 1 means that it was met. */
  fraction: number;
  isToday: boolean;
  isSelected: boolean;
  disabled: boolean;
  onSelect: (dayKey: DayKey) => void;
}

export function CalendarCell({
  dayKey,
  label,
  fraction,
  isToday,
  isSelected,
  disabled,
  onSelect,
}: CalendarCellProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = getProgressTint(usePalette(), fraction);
  const isMet = fraction === 1;
  return (
    <Touchable
      testID={`calendar-${dayKey}`}
      label={isSelected ? `${label}, selected` : label}
      disabled={disabled}
      hitSlop={GRID_HIT_SLOP}
      onPress={() => onSelect(dayKey)}
      style={[styles.target, isSelected && styles.selected]}
    >
      <View style={[styles.cell, { backgroundColor }]}>
        <Text
          variant="label"
          color={isMet ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {Number(dayKey.slice(8))}
        </Text>
        {isMet && <Icon name="checkmark-sharp" size={13} color="onAccent" />}
      </View>
      {isToday && <View style={styles.todayMarker} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  target: {
    width: COLUMN_WIDTH,
    padding: 1,
    borderRadius: RADIUS.iconTile + 3,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: palette.text },
  cell: {
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.iconTile,
  },
  todayMarker: {
    position: 'absolute',
    top: -3,
    right: -3,
    width: 13,
    height: 13,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.text,
  },
}));
