import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { hasWeekday, listWeekdays, toggleWeekday, WEEKDAY_NAMES } from '@/domain/weekdays';
import { useDisplayFormat } from '@/store/hooks';
import { GRID_HIT_SLOP, GRID_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';

interface WeekdayTogglesProps {
  mask: number;
  onChange: (mask: number) => void;
}

export function WeekdayToggles({ mask, onChange }: WeekdayTogglesProps): ReactNode {
  const styles = useStyles();
  const { weekStart } = useDisplayFormat();
  return (
    <View style={styles.row}>
      {listWeekdays(weekStart).map((weekday) => {
        const isSelected = hasWeekday(mask, weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            allowsRapidTaps
            aria-checked={isSelected}
            label={WEEKDAY_NAMES[weekday]}
            hitSlop={GRID_HIT_SLOP}
            onPress={() => onChange(toggleWeekday(mask, weekday))}
            style={styles.target}
          >
            <View style={[styles.circle, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
              >
                {WEEKDAY_NAMES[weekday].charAt(0)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', maxWidth: 7 * (MIN_TOUCH_SIZE + 6), marginHorizontal: -2 },
  target: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.pill,
  },
  circle: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
