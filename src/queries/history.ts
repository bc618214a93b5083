import type { WaterEntry } from '@/domain/model';
import { getPeriodRange } from '@/domain/periods';
import type { Repository } from '@/services/repository';
import { type PeriodReport, type PeriodRequest, readSubtotals } from './periods';

export type HistoryKind = 'day' | 'month' | 'year';

export interface HistoryReport extends PeriodReport<HistoryKind> {
  /** The entries of `selectedDay`. Empty unless `kind` is "day". */
  entries: WaterEntry[];
}

/** The Day view pages by month, because it shows a month's calendar. */
export function getHistoryPageUnit(kind: HistoryKind): 'month' | 'year' {
  return kind === 'year' ? 'year' : 'month';
}

export async function readHistoryReport(
  repository: Repository,
  request: PeriodRequest<HistoryKind>,
): Promise<HistoryReport> {
  const { kind, selectedDay, weekStart } = request;
  const unit = getHistoryPageUnit(kind);
  const range = getPeriodRange(unit, selectedDay, weekStart);
  const [subtotals, entries] = await Promise.all([
    readSubtotals(repository, unit, range),
    kind === 'day' ? repository.entries.listByDay(selectedDay) : [],
  ]);
  return { ...request, range, subtotals, entries };
}
