import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Card } from '@/components/Card';
import { Pager } from '@/components/Pager';
import { EARLIEST_DAY } from '@/domain/days';
import type { DayKey } from '@/domain/model';
import { formatPeriodTitle } from '@/domain/periods';
import { getHistoryPageUnit, type HistoryKind, readHistoryReport } from '@/queries/reports';
import { ReportPage } from '@/features/reports/ReportPage';
import { usePeriodSelection } from '@/features/reports/usePeriodSelection';
import { useReport } from '@/queries/useReport';
import { Calendar } from './Calendar';
import { DayEntries } from './DayEntries';
import { MonthDays } from './MonthDays';
import { YearMonths } from './YearMonths';

const KINDS: readonly HistoryKind[] = ['day', 'month', 'year'];

export function HistoryScreen(): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const selection = usePeriodSelection<HistoryKind>('day');
  const { selectKind, selectDay, createArrows } = selection;
  const { report, hasFailed, reloadReport } = useReport(readHistoryReport, selection.request);

  function openPeriod(kind: HistoryKind, dayKey: DayKey): void {
    selectKind(kind);
    selectDay(dayKey);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <ReportPage
      title="History"
      kinds={KINDS}
      selection={selection}
      hasFailed={hasFailed}
      onRetry={reloadReport}
      scrollRef={scrollRef}
    >
      {report && (
        <Card>
          <Pager
            title={formatPeriodTitle(getHistoryPageUnit(report.kind), report.range, report.today)}
            arrows={createArrows(getHistoryPageUnit(report.kind), report.range, {
              firstDay: EARLIEST_DAY,
              lastDay: report.recordedRange.lastDay,
            })}
          />
          {report.kind === 'day' && <Calendar report={report} onSelect={selectDay} />}
          {report.kind === 'month' && <MonthDays report={report} onOpen={openPeriod} />}
          {report.kind === 'year' && <YearMonths report={report} onOpen={openPeriod} />}
        </Card>
      )}
      {report?.kind === 'day' && <DayEntries key={report.selectedDay} report={report} />}
    </ReportPage>
  );
}
