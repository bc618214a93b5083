import { type ReactNode, useRef } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Pager } from '@/components/Pager';
import { EARLIEST_DAY } from '@/domain/days';
import type { DayKey, WaterEntry } from '@/domain/model';
import { formatPeriodTitle } from '@/domain/periods';
import { EntryListPage } from '@/features/entries/EntryListPage';
import { getHistoryPageUnit, type HistoryKind, readHistoryReport } from '@/queries/reports';
import { NO_RECORDS_MESSAGE, ReportHeader } from '@/features/reports/ReportHeader';
import { usePeriodSelection } from '@/features/reports/usePeriodSelection';
import { useReport } from '@/queries/useReport';
import { useDisplayFormat } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';
import { Calendar } from './Calendar';
import { DayEntries } from './DayEntries';
import { MonthDays } from './MonthDays';
import { YearMonths } from './YearMonths';

const KINDS: readonly HistoryKind[] = ['day', 'month', 'year'];

export function HistoryScreen(): ReactNode {
  const listRef = useRef<FlatList<WaterEntry>>(null);
  const format = useDisplayFormat();
  const selection = usePeriodSelection<HistoryKind>('day');
  const { selectKind, selectDay, createArrows } = selection;
  const { report, hasFailed, reloadReport } = useReport(readHistoryReport, selection.request);

  function openPeriod(kind: HistoryKind, dayKey: DayKey): void {
    selectKind(kind);
    selectDay(dayKey);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <EntryListPage
      listRef={listRef}
      entries={report?.entries ?? []}
      emptyMessage={report?.kind === 'day' ? NO_RECORDS_MESSAGE : null}
      header={
        <View style={styles.header}>
          <ReportHeader
            title="History"
            kinds={KINDS}
            selection={selection}
            hasFailed={hasFailed}
            onRetry={reloadReport}
          />
          {report && (
            <Card>
              <Pager
                title={formatPeriodTitle(
                  getHistoryPageUnit(report.kind),
                  report.range,
                  report.today,
                  format,
                )}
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
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.lg, marginBottom: SPACING.lg } });
