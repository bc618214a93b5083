import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Pager } from '@/components/Pager';
import { formatPeriodTitle, type PeriodKind } from '@/domain/periods';
import { readStatsReport } from '@/queries/reports';
import { ReportPage } from '@/features/reports/ReportPage';
import { usePeriodSelection } from '@/features/reports/usePeriodSelection';
import { useReport } from '@/queries/useReport';
import { DrinkingPatterns } from './DrinkingPatterns';
import { PeriodChart } from './PeriodChart';
import { StatCards } from './StatCards';

const KINDS: readonly PeriodKind[] = ['day', 'week', 'month', 'year', 'all'];

export function StatsScreen(): ReactNode {
  const selection = usePeriodSelection<PeriodKind>('week');
  const { report, hasFailed, reloadReport } = useReport(readStatsReport, selection.request);

  return (
    <ReportPage
      title="Stats"
      kinds={KINDS}
      selection={selection}
      hasFailed={hasFailed}
      onRetry={reloadReport}
    >
      {report && (
        <>
          <Card>
            <Pager
              title={formatPeriodTitle(report.kind, report.range, report.today)}
              arrows={
                report.kind === 'all'
                  ? null
                  : selection.createArrows(report.kind, report.range, report.recordedRange)
              }
            />
            <PeriodChart report={report} />
          </Card>
          <StatCards report={report} />
          <DrinkingPatterns report={report} />
        </>
      )}
    </ReportPage>
  );
}
