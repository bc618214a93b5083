import { useState } from 'react';
import type { PagerArrows } from '@/components/Pager';
import type { DayKey } from '@/domain/model';
import { createCursor, type DayCursor, isSelectableDay, shiftCursor } from '@/domain/paging';
import type { CalendarUnit, PeriodKind } from '@/domain/periods';
import type { Overview, PeriodRequest } from '@/queries/periods';
import { useReport } from '@/queries/useReport';
import type { Repository } from '@/services/repository';
import { useAppState, useDisplayFormat } from '@/store/hooks';

export interface PeriodReportOptions<Kind extends PeriodKind, Report, OverviewReport = Overview> {
  readOverview: (repository: Repository, today: DayKey) => Promise<OverviewReport>;
  readReport: (repository: Repository, request: PeriodRequest<Kind>) => Promise<Report>;
  initialKind: Kind;
  /** What the arrows page by. `null` hides them. */
  getPageUnit: (kind: Kind) => CalendarUnit | null;
  /** Where paging stops, given the first logged day, or today if that is earlier. */
  getEarliestDay: (firstRecordedDay: DayKey) => DayKey;
}

interface PeriodReportState<Kind extends PeriodKind, Report, OverviewReport> {
  /** The selected period. `report` follows once it has been read. */
  request: PeriodRequest<Kind>;
  report: Report | null;
  overview: OverviewReport | null;
  hasFailed: boolean;
  arrows: PagerArrows | null;
  selectKind: (kind: Kind) => void;
  selectDay: (dayKey: DayKey) => void;
  reloadReport: () => void;
}

/** Holds the period that History or Stats shows, and reads its report. */
export function usePeriodReport<Kind extends PeriodKind, Report, OverviewReport extends Overview>({
  readOverview,
  readReport,
  initialKind,
  getPageUnit,
  getEarliestDay,
}: PeriodReportOptions<Kind, Report, OverviewReport>): PeriodReportState<
  Kind,
  Report,
  OverviewReport
> {
  const today = useAppState((state) => state.today);
  const { weekStart } = useDisplayFormat();
  const [kind, selectKind] = useState(initialKind);
  // `null` follows today across midnight.
  const [pickedCursor, setPickedCursor] = useState<DayCursor | null>(null);

  const overview = useReport(readOverview, today);
  const boundaryDays = overview.report?.boundaryDays ?? [];
  const earliestDay = getEarliestDay(boundaryDays[0] ?? today);
  const bounds = { today, weekStart, earliestDay, boundaryDays };
  // A link can name any day, and a day can lose the entry that made it selectable.
  const cursor =
    pickedCursor && isSelectableDay(pickedCursor.dayKey, bounds)
      ? pickedCursor
      : createCursor(today);

  const request = { kind, selectedDay: cursor.dayKey, today, weekStart };
  const period = useReport(readReport, request);

  function selectCursor(nextCursor: DayCursor): void {
    setPickedCursor(nextCursor.dayKey === today ? null : nextCursor);
  }

  // These start from the selection and not from the report, so taps during a read all count.
  function createArrows(unit: CalendarUnit): PagerArrows {
    const previous = shiftCursor(cursor, unit, -1, bounds);
    const next = shiftCursor(cursor, unit, 1, bounds);
    return {
      unitName: unit,
      onPrevious: previous && (() => selectCursor(previous)),
      onNext: next && (() => selectCursor(next)),
    };
  }

  const pageUnit = getPageUnit(kind);
  return {
    request,
    report: period.report,
    overview: overview.report,
    hasFailed: overview.hasFailed || period.hasFailed,
    arrows: period.report && pageUnit && createArrows(pageUnit),
    selectKind,
    selectDay: (dayKey) => selectCursor(createCursor(dayKey)),
    reloadReport: () => {
      overview.reloadReport();
      period.reloadReport();
    },
  };
}
