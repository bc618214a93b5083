import type { DayKey } from '@/domain/model';

/** A period that starts after today can be opened only if travel has left entries in it. */
export function isSelectable(firstDay: DayKey, totalMl: number, today: DayKey): boolean {
  return firstDay <= today || totalMl > 0;
}
