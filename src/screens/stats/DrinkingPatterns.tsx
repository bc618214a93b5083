import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { BarChart } from '@/components/chart/BarChart';
import { GroupHeading } from '@/components/GroupHeading';
import { UNIT_LABELS } from '@/domain/amounts';
import { useDisplayFormat } from '@/store/hooks';
import type { StatsReport } from '@/queries/reports';
import { createHourBars, createWeekdayBars, getChartKey } from './bars';

const PLOT_HEIGHT = 96;

export function DrinkingPatterns({ report }: { report: StatsReport }): ReactNode {
  const format = useDisplayFormat();
  // A day's main chart is already by hour, and it has one weekday.
  if (report.kind === 'day' || report.summary.totalMl === 0) return null;

  const unitLabel = UNIT_LABELS[format.unit];
  const chartKey = getChartKey(report);
  return (
    <>
      <Card>
        <GroupHeading title="Intake by hour of day" />
        <BarChart
          key={chartKey}
          bars={createHourBars(report, format)}
          plotHeight={PLOT_HEIGHT}
          captions={[`Total for this period, in ${unitLabel}`]}
        />
      </Card>
      <Card>
        <GroupHeading title="Average by weekday" />
        <BarChart
          key={chartKey}
          bars={createWeekdayBars(report, format)}
          plotHeight={PLOT_HEIGHT}
          captions={[`For the days you logged, in ${unitLabel}`]}
        />
      </Card>
    </>
  );
}
