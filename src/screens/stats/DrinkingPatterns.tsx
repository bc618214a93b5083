import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { BarChart } from '@/components/chart/BarChart';
import { UNIT_LABELS } from '@/domain/amounts';
import type { StatsReport } from '@/queries/stats';
import { useDisplayFormat } from '@/store/hooks';
import { createHourBars, createWeekdayBars } from './chartContents';

const PLOT_HEIGHT = 96;

export function DrinkingPatterns({ report }: { report: StatsReport }): ReactNode {
  const format = useDisplayFormat();
  // A day's main chart is already by hour.
  if (report.kind === 'day' || report.summary.totalMl === 0) return null;

  const unitLabel = UNIT_LABELS[format.unit];
  return (
    <>
      <Card>
        <BarChart
          title="Intake by hour of day"
          bars={createHourBars(report, format)}
          plotHeight={PLOT_HEIGHT}
          caption={`Total for this period, in ${unitLabel}`}
        />
      </Card>
      {report.weekdays.length > 0 && (
        <Card>
          <BarChart
            title="Average by weekday"
            bars={createWeekdayBars(report, format)}
            plotHeight={PLOT_HEIGHT}
            caption={`Days logged before today, in ${unitLabel}`}
          />
        </Card>
      )}
    </>
  );
}
