import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from '@/components/chart/BarChart';
import type { Bar } from '@/components/chart/chartGeometry';
import { EmptyState } from '@/components/EmptyState';
import { formatQuantity, UNIT_LABELS } from '@/domain/amounts';
import { useDisplayFormat } from '@/store/hooks';
import type { StatsReport } from '@/queries/reports';
import { NO_RECORDS_MESSAGE } from '@/features/reports/ReportHeader';
import { useDayProgress } from '@/features/reports/useDayProgress';
import { createDayBars, createHourBars, createMonthBars, getChartKey } from './bars';

const PLOT_HEIGHT = 140;
/** The plot with its caption and axis, so that an empty period takes the same space. */
const CHART_HEIGHT = PLOT_HEIGHT + 58;

export function PeriodChart({ report }: { report: StatsReport }): ReactNode {
  const format = useDisplayFormat();
  const getProgress = useDayProgress();
  const unitLabel = UNIT_LABELS[format.unit];

  /** "2000", or "1800–2000" if the goal changed during the period. */
  function describeGoals(): string {
    const goals = report.days.map((day) => getProgress(day).goalQuantity);
    const extremes = new Set([Math.min(...goals), Math.max(...goals)]);
    return [...extremes].map((goal) => formatQuantity(goal, format)).join('–');
  }

  function createChartContent(): { bars: Bar[]; captions: string[] } {
    switch (report.kind) {
      case 'day':
        return { bars: createHourBars(report, format), captions: [`By hour, in ${unitLabel}`] };
      case 'week':
      case 'month':
        return {
          bars: createDayBars(report, getProgress, format),
          captions: [`By day, in ${unitLabel}`, `- - - Goal ${describeGoals()}`],
        };
      case 'year':
      case 'all':
        return { bars: createMonthBars(report, format), captions: [`By month, in ${unitLabel}`] };
    }
  }

  return (
    <View style={styles.container}>
      {report.summary.totalMl === 0 ? (
        <EmptyState
          icon="stats-chart-outline"
          title={NO_RECORDS_MESSAGE}
          hint="Drinks that you log will show up here."
        />
      ) : (
        <BarChart key={getChartKey(report)} plotHeight={PLOT_HEIGHT} {...createChartContent()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { minHeight: CHART_HEIGHT } });
