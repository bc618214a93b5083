import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Page } from '@/components/Page';
import { Pager } from '@/components/Pager';
import { formatPeriodTitle, type PeriodKind } from '@/domain/periods';
import { readStatsReport } from '@/queries/reports';
import { ReportHeader } from '@/features/reports/ReportHeader';
import { usePeriodSelection } from '@/features/reports/usePeriodSelection';
import { useReport } from '@/queries/useReport';
import { useDisplayFormat } from '@/store/hooks';
import { DrinkingPatterns } from './DrinkingPatterns';
import { PeriodChart } from './PeriodChart';
import { StatCards } from './StatCards';

const KINDS: readonly PeriodKind[] = ['day', 'week', 'month', 'year', 'all'];

export function StatsScreen(): ReactNode {
  const format = useDisplayFormat();
  const selection = usePeriodSelection<PeriodKind>('week');
  const { report, hasFailed, reloadReport } = useReport(readStatsReport, selection.request);

  return (
    <Page>
      <ReportHeader
        title="Stats"
        kinds={KINDS}
        selection={selection}
        hasFailed={hasFailed}
        onRetry={reloadReport}
      />
      {report && (
        <>
          <Card>
            <Pager
              title={formatPeriodTitle(report.kind, report.range, report.today, format)}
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
    </Page>
  );
}
