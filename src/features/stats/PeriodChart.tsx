import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from '@/components/chart/BarChart';
import type { Bar } from '@/components/chart/chartGeometry';
import { EmptyState } from '@/components/EmptyState';
import { UNIT_LABELS } from '@/domain/amounts';
import { useDisplayFormat } from '@/store/hooks';
import type { StatsReport } from '@/store/reports';
import { NO_RECORDS_MESSAGE } from '../reports/ReportPage';
import { useDayProgress } from '../reports/useDayProgress';
import { createDayBars, createHourBars, createMonthBars, getChartKey } from './bars';

const PLOT_HEIGHT = 140;
/** The plot with its caption and axis, so that an empty period takes the same space. */
const CHART_HEIGHT = PLOT_HEIGHT + 58;

export const PeriodChart = memo(function PeriodChart({
  report,
}: {
  report: StatsReport;
}): ReactNode {
  const format = useDisplayFormat();
  const getProgress = useDayProgress();
  const unitLabel = UNIT_LABELS[format.unit];

  function createChartContent(): { bars: Bar[]; caption: string } {
    switch (report.kind) {
      case 'day':
        return { bars: createHourBars(report, format), caption: `By hour, in ${unitLabel}` };
      case 'week':
      case 'month':
        return {
          bars: createDayBars(report, getProgress, format),
          caption: `By day, in ${unitLabel}, with your goal line`,
        };
      case 'year':
      case 'all':
        return { bars: createMonthBars(report, format), caption: `By month, in ${unitLabel}` };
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
});

const styles = StyleSheet.create({ container: { minHeight: CHART_HEIGHT } });
