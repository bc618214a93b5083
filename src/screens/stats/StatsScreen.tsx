import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Page } from '@/components/Page';
import { Pager } from '@/components/Pager';
import { PageTitle } from '@/components/PageTitle';
import { formatPeriodTitle } from '@/domain/dateFormat';
import type { PeriodKind } from '@/domain/periods';
import { PeriodPicker } from '@/features/reports/PeriodPicker';
import { ReadFailureBanner } from '@/features/reports/ReadFailureBanner';
import { TodayButton } from '@/features/reports/TodayButton';
import { type PeriodReportOptions, usePeriodReport } from '@/features/reports/usePeriodReport';
import {
  readStatsOverview,
  readStatsReport,
  type StatsOverview,
  type StatsReport,
} from '@/queries/stats';
import { useDisplayFormat } from '@/store/hooks';
import { DrinkingPatterns } from './DrinkingPatterns';
import { PeriodChart } from './PeriodChart';
import { StatCards } from './StatCards';
import { TrendCard } from './TrendCard';

const KINDS: readonly PeriodKind[] = ['day', 'week', 'month', 'year', 'all'];

const REPORT_OPTIONS: PeriodReportOptions<PeriodKind, StatsReport, StatsOverview> = {
  readOverview: readStatsOverview,
  readReport: readStatsReport,
  initialKind: 'week',
  getPageUnit: (kind) => (kind === 'all' ? null : kind),
  getEarliestDay: (firstRecordedDay) => firstRecordedDay,
};

export function StatsScreen(): ReactNode {
  const format = useDisplayFormat();
  const { request, report, overview, hasFailed, arrows, selectKind, selectDay, reloadReport } =
    usePeriodReport(REPORT_OPTIONS);

  return (
    <Page>
      <PageTitle
        title="Stats"
        trailing={<TodayButton request={request} onSelectDay={selectDay} />}
      />
      <PeriodPicker kinds={KINDS} value={request.kind} onChange={selectKind} />
      {hasFailed && <ReadFailureBanner onRetry={reloadReport} />}
      {report && (
        <>
          <Card>
            <Pager
              title={formatPeriodTitle(report.kind, report.range, report.today, format)}
              arrows={arrows}
            />
            <PeriodChart report={report} />
          </Card>
          {overview && <TrendCard comparison={overview.trend} />}
          <StatCards report={report} bestStreak={overview?.bestStreak ?? null} />
          <DrinkingPatterns report={report} />
        </>
      )}
    </Page>
  );
}
