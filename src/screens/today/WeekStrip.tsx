import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { abbreviateName, formatDate } from '@/domain/dateFormat';
import { getWeekday, shiftDay } from '@/domain/days';
import { EMPTY_INTAKE } from '@/domain/intake';
import type { DayKey } from '@/domain/model';
import { type DayProgress, describeProgress } from '@/domain/progress';
import { WEEKDAY_NAMES } from '@/domain/weekdays';
import { DropGlyph } from '@/features/drop/DropGlyph';
import { useDayProgress } from '@/features/reports/useDayProgress';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import { selectTodayProgress } from '@/store/selectors';
import { RECENT_DAY_COUNT } from '@/store/today';
import { GRID_MAX_FONT_SCALE } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';
import { createStyleHook } from '@/theme/styles';
import { WEEK_STRIP_HEIGHT } from './todayLayout';

export function WeekStrip(): ReactNode {
  const styles = useStyles();
  const today = useAppState((state) => state.today);
  const progress = useAppState(selectTodayProgress);
  return (
    <View testID="week-strip" style={styles.strip}>
      <EarlierDays today={today} />
      <WeekDay dayKey={today} name="Today" shortName="Today" progress={progress} color="accent" />
    </View>
  );
}

function EarlierDays({ today }: { today: DayKey }): ReactNode {
  const totals = useAppState((state) => state.recentDayTotals);
  const getProgress = useDayProgress();
  const format = useDisplayFormat();

  return Array.from({ length: RECENT_DAY_COUNT }, (_, index) => {
    const dayKey = shiftDay(today, index - RECENT_DAY_COUNT);
    const intake = totals.find((total) => total.dayKey === dayKey) ?? EMPTY_INTAKE;
    return (
      <WeekDay
        key={dayKey}
        dayKey={dayKey}
        name={formatDate(dayKey, 'medium', today, format)}
        shortName={abbreviateName(WEEKDAY_NAMES[getWeekday(dayKey)])}
        progress={getProgress(dayKey, intake)}
        color="secondaryText"
      />
    );
  });
}

interface WeekDayProps {
  dayKey: DayKey;
  name: string;
  shortName: string;
  progress: DayProgress;
  color: ColorName;
}

function WeekDay({ dayKey, name, shortName, progress, color }: WeekDayProps): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  return (
    <Touchable
      label={`${name}, ${describeProgress(progress, format)}`}
      accessibilityHint="Opens this day in History"
      onPress={() => router.navigate({ pathname: '/history', params: { day: dayKey } })}
      style={styles.day}
    >
      <DropGlyph height={24} fraction={progress.fraction} />
      <Text variant="smallLabel" color={color} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
        {shortName}
      </Text>
    </Touchable>
  );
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
