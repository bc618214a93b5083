import type { DayKey } from '@/domain/model';
import type { Subtotal } from '@/domain/statistics';
import type { HistoryKind, HistoryReport } from '@/queries/history';

/** The props of the Day, Month and Year views. */
export interface HistoryViewProps {
  report: HistoryReport;
  onOpen: (kind: HistoryKind, dayKey: DayKey) => void;
}

/** A day or month that starts after today can be opened only if travel has left entries in it. */
export function canOpenSubtotal({ firstDay, totalMl }: Subtotal, today: DayKey): boolean {
  return firstDay <= today || totalMl > 0;
}
