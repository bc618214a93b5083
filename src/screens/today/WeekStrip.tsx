import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getWeekday, shiftDay } from '@/domain/days';
import { findGoalForDay } from '@/domain/goals';
import { EMPTY_INTAKE } from '@/domain/intake';
import type { DayKey } from '@/domain/model';
import { type DayProgress, describeProgress, getDayProgress } from '@/domain/progress';
import { WEEKDAY_NAMES } from '@/domain/weekdays';
import { DropGlyph } from '@/features/drop/DropGlyph';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import { selectTodayProgress, selectUnit } from '@/store/selectors';
import type { AppState } from '@/store/state';
import { RECENT_DAY_COUNT } from '@/store/today';
import { GRID_MAX_FONT_SCALE } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { WEEK_STRIP_HEIGHT } from './todayLayout';

export function WeekStrip(): ReactNode {
  const styles = useStyles();
  const today = useAppState((state) => state.today);
  const days = Array.from({ length: RECENT_DAY_COUNT + 1 }, (_, index) =>
    shiftDay(today, index - RECENT_DAY_COUNT),
  );
  return (
    <View testID="week-strip" style={styles.strip}>
      {days.map((dayKey) => (
        <WeekDay key={dayKey} dayKey={dayKey} isToday={dayKey === today} />
      ))}
    </View>
  );
}

function WeekDay({ dayKey, isToday }: { dayKey: DayKey; isToday: boolean }): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  const progress = useAppState((state) => selectDayProgress(state, dayKey));
  const name = isToday ? 'Today' : WEEKDAY_NAMES[getWeekday(dayKey)];
  return (
    <Touchable
      label={`${name}, ${describeProgress(progress, format)}`}
      accessibilityHint="Opens this day in History"
      onPress={() => router.navigate({ pathname: '/history', params: { day: dayKey } })}
      style={styles.day}
    >
      <DropGlyph height={24} fraction={progress.fraction} />
      <Text
        variant="smallLabel"
        color={isToday ? 'accent' : 'secondaryText'}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      >
        {isToday ? name : name.slice(0, 3)}
      </Text>
    </Touchable>
  );
}

function selectDayProgress(state: AppState, dayKey: DayKey): DayProgress {
  if (dayKey === state.today) return selectTodayProgress(state);
  const intake = state.recentDayTotals.find((total) => total.dayKey === dayKey) ?? EMPTY_INTAKE;
  return getDayProgress(intake, findGoalForDay(state.goals, dayKey), selectUnit(state));
}

const useStyles = createStyleHook((palette) => ({
  strip: {
    height: WEEK_STRIP_HEIGHT,
    flexDirection: 'row',
    marginHorizontal: -10,
    borderTopWidth: 1,
    borderColor: palette.divider,
  },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
}));
