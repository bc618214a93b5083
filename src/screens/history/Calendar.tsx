import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { formatDate } from '@/domain/dateFormat';
import { getWeekday } from '@/domain/days';
import type { DayKey } from '@/domain/model';
import { describeProgress } from '@/domain/progress';
import { listWeekdays, shiftWeekday, WEEKDAY_NAMES } from '@/domain/weekdays';
import { useDisplayFormat } from '@/store/hooks';
import { GRID_MAX_FONT_SCALE, SPACING } from '@/theme/metrics';
import { CalendarCell, COLUMN_PERCENT, DisabledCalendarCell } from './CalendarCell';
import { CalendarLegend } from './CalendarLegend';
import { canOpenSubtotal, type HistoryViewProps } from './historyView';
import { useDayProgress } from '@/features/reports/useDayProgress';

export function Calendar({ report, onOpen }: HistoryViewProps): ReactNode {
  const format = useDisplayFormat();
  const getProgress = useDayProgress();
  const { subtotals, range, selectedDay, today, weekStart } = report;
  const blankColumnCount = shiftWeekday(getWeekday(range.firstDay), -weekStart);
  const openDay = (dayKey: DayKey): void => onOpen('day', dayKey);

  // Keyed by index, so that paging updates the cells instead of remounting them.
  const cells = subtotals.map((day, index) => {
    const dayKey = day.firstDay;
    const date = formatDate(dayKey, 'long', today, format);
    if (!canOpenSubtotal(day, today)) {
      return <DisabledCalendarCell key={index} dayKey={dayKey} label={date} />;
    }
    const progress = getProgress(dayKey, day);
    const isToday = dayKey === today;
    return (
      <CalendarCell
        key={index}
        dayKey={dayKey}
        label={`${date}${isToday ? ', today' : ''}, ${describeProgress(progress, format)}`}
        fraction={progress.fraction}
        isToday={isToday}
        isSelected={dayKey === selectedDay}
        onSelect={openDay}
      />
    );
  });

  return (
    <>
      <View style={styles.grid}>
        {listWeekdays(weekStart).map((weekday) => (
          <Text
            key={weekday}
            aria-hidden
            variant="label"
            color="secondaryText"
            isCentered
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {WEEKDAY_NAMES[weekday].charAt(0)}
          </Text>
        ))}
        <View style={{ width: `${blankColumnCount * COLUMN_PERCENT}%` }} />
        {cells}
      </View>
      <CalendarLegend />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 5, marginHorizontal: -SPACING.sm },
  weekday: { width: `${COLUMN_PERCENT}%` },
});
