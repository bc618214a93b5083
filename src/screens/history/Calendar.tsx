import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { formatDate } from '@/domain/dateFormat';
import { toLocalDate } from '@/domain/days';
import type { DayKey } from '@/domain/model';
import { describeProgress } from '@/domain/progress';
import { listWeekdays, shiftWeekday, WEEKDAY_NAMES } from '@/domain/weekdays';
import { useDisplayFormat } from '@/store/hooks';
import type { HistoryReport } from '@/queries/reports';
import { GRID_MAX_FONT_SCALE, SPACING } from '@/theme/metrics';
import { useDayProgress } from '@/features/reports/useDayProgress';
import { CalendarCell, COLUMN_WIDTH } from './CalendarCell';
import { CalendarLegend } from './CalendarLegend';
import { isSelectable } from './selectable';

interface CalendarProps {
  report: HistoryReport;
  onSelect: (dayKey: DayKey) => void;
}

export function Calendar({ report, onSelect }: CalendarProps): ReactNode {
  const format = useDisplayFormat();
  const getProgress = useDayProgress();
  const { days, range, selectedDay, today, weekStart } = report;
  const leadingBlankCount = shiftWeekday(toLocalDate(range.firstDay).getDay(), -weekStart);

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
            style={styles.column}
          >
            {WEEKDAY_NAMES[weekday].charAt(0)}
          </Text>
        ))}
        {Array.from({ length: leadingBlankCount }, (_, index) => (
          <View key={index} style={styles.column} />
        ))}
        {days.map((day, index) => {
          const progress = getProgress(day);
          const isToday = day.dayKey === today;
          const dayName = `${formatDate(day.dayKey, 'long', today, format)}${isToday ? ', today' : ''}`;
          return (
            // Keyed by position, so paging updates the cells instead of remounting them.
            <CalendarCell
              key={index}
              dayKey={day.dayKey}
              label={`${dayName}, ${describeProgress(progress, format)}`}
              fraction={progress.fraction}
              isToday={isToday}
              isSelected={day.dayKey === selectedDay}
              disabled={!isSelectable(day.dayKey, day.totalMl, today)}
              onSelect={onSelect}
            />
          );
        })}
      </View>
      <CalendarLegend />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.sm },
  column: { width: COLUMN_WIDTH, marginBottom: SPACING.xs },
});
