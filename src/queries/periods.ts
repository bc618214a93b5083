import type { DayKey, DayRange, Weekday } from '@/domain/model';
import {
  type CalendarUnit,
  getYear,
  listDays,
  listMonthStarts,
  type PeriodKind,
} from '@/domain/periods';
import { fillSubtotals, type Subtotal } from '@/domain/statistics';
import type { Repository } from '@/services/repository';

export interface PeriodRequest<Kind extends PeriodKind> {
  kind: Kind;
  selectedDay: DayKey;
  today: DayKey;
  weekStart: Weekday;
}

/** A report repeats its request, so a screen draws the title and figures from one object. */
export interface PeriodReport<Kind extends PeriodKind> extends PeriodRequest<Kind> {
  range: DayRange;
  /** The months of a year or of all time, or else the days. Includes those without entries. */
  subtotals: Subtotal[];
}

/** What is the same for every period. It is read apart, so that paging does not read it again. */
export interface Overview {
  boundaryDays: DayKey[];
}

export async function readOverview({ statistics }: Repository, today: DayKey): Promise<Overview> {
  return { boundaryDays: await statistics.listBoundaryDays(today) };
}

/** `range` is one whole `unit`. */
export async function readSubtotals(
  { statistics }: Repository,
  unit: CalendarUnit,
  range: DayRange,
): Promise<Subtotal[]> {
  if (unit === 'year') {
    const months = await statistics.listSubtotals(range, 'month');
    return fillSubtotals(months, listMonthStarts(getYear(range.firstDay)));
  }
  return fillSubtotals(await statistics.listSubtotals(range, 'day'), listDays(range));
}
