import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Pager } from '@/components/Pager';
import { formatPeriodTitle } from '@/domain/dateFormat';
import { EARLIEST_DAY } from '@/domain/days';
import type { DayKey } from '@/domain/model';
import { EntryListPage } from '@/features/entries/EntryListPage';
import { NO_RECORDS_MESSAGE } from '@/features/reports/messages';
import { PeriodPicker } from '@/features/reports/PeriodPicker';
import { ReadFailureBanner } from '@/features/reports/ReadFailureBanner';
import { type PeriodReportOptions, usePeriodReport } from '@/features/reports/usePeriodReport';
import {
  getHistoryPageUnit,
  type HistoryKind,
  type HistoryReport,
  readHistoryReport,
} from '@/queries/history';
import { readOverview } from '@/queries/periods';
import { useDisplayFormat } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';
import { Calendar } from './Calendar';
import { DayHeading } from './DayHeading';
import { HistoryTitleBar, TITLE_BAR_HEIGHT } from './HistoryTitleBar';
import { MonthDays } from './MonthDays';
import { useLinkedPeriod } from './useLinkedPeriod';
import { useScrollToPeriod } from './useScrollToPeriod';
import { YearMonths } from './YearMonths';

const KINDS: readonly HistoryKind[] = ['day', 'month', 'year'];

const REPORT_OPTIONS: PeriodReportOptions<HistoryKind, HistoryReport> = {
  readOverview,
  readReport: readHistoryReport,
  initialKind: 'day',
  getPageUnit: getHistoryPageUnit,
  // Entries can be added to the days before the first one.
  getEarliestDay: (firstDay) => (firstDay < EARLIEST_DAY ? firstDay : EARLIEST_DAY),
};

export function HistoryScreen(): ReactNode {
  const format = useDisplayFormat();
  const { request, report, hasFailed, arrows, selectKind, selectDay, reloadReport } =
    usePeriodReport(REPORT_OPTIONS);
  const { listRef, headerRef, scrollToPeriod } = useScrollToPeriod(report);

  function openPeriod(kind: HistoryKind, dayKey: DayKey): void {
    selectKind(kind);
    selectDay(dayKey);
    scrollToPeriod({ kind, selectedDay: dayKey });
  }

  useLinkedPeriod(openPeriod);

  return (
    <View style={styles.screen}>
      <HistoryTitleBar request={request} onSelectDay={selectDay} />
      <EntryListPage
        listRef={listRef}
        entries={report?.entries ?? []}
        emptyMessage={report?.kind === 'day' ? NO_RECORDS_MESSAGE : null}
        header={
          <View ref={headerRef} collapsable={false} style={styles.header}>
            <PeriodPicker kinds={KINDS} value={request.kind} onChange={selectKind} />
            {hasFailed && <ReadFailureBanner onRetry={reloadReport} />}
            {report && (
              <Card>
                <Pager
                  title={formatPeriodTitle(
                    getHistoryPageUnit(report.kind),
                    report.range,
                    report.today,
                    format,
                  )}
                  arrows={arrows}
                />
                {report.kind === 'day' && <Calendar report={report} onOpen={openPeriod} />}
                {report.kind === 'month' && <MonthDays report={report} onOpen={openPeriod} />}
                {report.kind === 'year' && <YearMonths report={report} onOpen={openPeriod} />}
              </Card>
            )}
            {report?.kind === 'day' && <DayHeading report={report} />}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { gap: SPACING.lg, paddingTop: TITLE_BAR_HEIGHT + SPACING.sm, paddingBottom: SPACING.md },
});
