import { useState } from 'react';
import type { PagerArrows } from '@/components/Pager';
import type { DayKey, DayRange } from '@/domain/model';
import { type CalendarUnit, clampDay, type PeriodKind, shiftByUnit } from '@/domain/periods';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import type { ReportRequest } from '@/queries/reports';

export interface PeriodSelection<Kind extends PeriodKind> {
  request: ReportRequest<Kind>;
  selectKind: (kind: Kind) => void;
  selectDay: (dayKey: DayKey) => void;
  /** Arrows that move the selection by `unit`, within `limits`, from the `range` on screen. */
  createArrows: (unit: CalendarUnit, range: DayRange, limits: DayRange) => PagerArrows;
}

export function usePeriodSelection<Kind extends PeriodKind>(
  initialKind: Kind,
): PeriodSelection<Kind> {
  const today = useAppState((state) => state.today);
  const { weekStart } = useDisplayFormat();
  const [kind, selectKind] = useState(initialKind);
  // `null` follows today across midnight.
  const [pickedDay, setPickedDay] = useState<DayKey | null>(null);
  const selectedDay = pickedDay ?? today;

  const selectDay = (dayKey: DayKey): void => setPickedDay(dayKey === today ? null : dayKey);

  return {
    request: { kind, selectedDay, today, weekStart },
    selectKind,
    selectDay,
    createArrows: (unit, range, limits) => ({
      unitName: unit,
      hasPrevious: range.firstDay > limits.firstDay,
      hasNext: range.lastDay < limits.lastDay,
      onShift: (direction) =>
        selectDay(clampDay(shiftByUnit(selectedDay, unit, direction), limits)),
    }),
  };
}
