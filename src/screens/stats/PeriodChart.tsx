import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from '@/components/chart/BarChart';
import type { Bar } from '@/components/chart/chartGeometry';
import { EmptyState } from '@/components/EmptyState';
import { type Option, SegmentedControl } from '@/components/SegmentedControl';
import { NO_RECORDS_MESSAGE } from '@/features/reports/messages';
import type { StatsReport } from '@/queries/stats';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import { createPeriodChart, type MonthMeasure } from './chartContents';

const PLOT_HEIGHT = 140;
/** The plot with its header and axis, so that an empty period takes the same space. */
const CHART_HEIGHT = PLOT_HEIGHT + 76;

const MEASURE_OPTIONS: readonly Option<MonthMeasure>[] = [
  { value: 'total', label: 'Total' },
  { value: 'average', label: 'Daily average' },
];

export function PeriodChart({ report }: { report: StatsReport }): ReactNode {
  const format = useDisplayFormat();
  const goals = useAppState((state) => state.goals);
  const [measure, setMeasure] = useState<MonthMeasure>('total');
  const { kind, subtotals, summary } = report;

  if (summary.totalMl === 0) {
    return (
      <View style={styles.empty}>
        <EmptyState
          icon="stats-chart-outline"
          title={NO_RECORDS_MESSAGE}
          hint="Drinks that you log will show up here."
        />
      </View>
    );
  }

  const content = createPeriodChart(report, measure, goals, format);
  const isByMonth = kind === 'year' || kind === 'all';

  const openInHistory = (bar: Bar): void => {
    const day = subtotals[content.bars.indexOf(bar)]?.firstDay;
    router.navigate({ pathname: '/history', params: { day, view: isByMonth ? 'month' : 'day' } });
  };

  return (
    <>
      <BarChart
        {...content}
        plotHeight={PLOT_HEIGHT}
        canScroll={kind === 'all'}
        action={kind === 'day' ? undefined : { label: 'Open in History', onPress: openInHistory }}
      />
      {isByMonth && (
        <SegmentedControl
          label="Each month shows"
          options={MEASURE_OPTIONS}
          value={measure}
          onChange={setMeasure}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ empty: { minHeight: CHART_HEIGHT } });
