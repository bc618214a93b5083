import type { Bar } from '@/components/chart/chartGeometry';
import { formatQuantityWithUnit } from '@/domain/amounts';
import { formatDay, formatHour } from '@/domain/dateFormat';
import { EMPTY_INTAKE, getIntakeQuantity } from '@/domain/intake';
import { EMPTY_SUMMARY, getDailyAverage } from '@/domain/statistics';
import { listWeekdays, WEEKDAY_NAMES } from '@/domain/weekdays';
import type { StatsReport } from '@/queries/reports';
import type { DisplayFormat } from '@/store/selectors';
import type { GetDayProgress } from '@/features/reports/useDayProgress';

const HOURS_PER_AXIS_LABEL = 6;
/** With more months than this, the axis names years. */
const MAX_NAMED_MONTH_COUNT = 24;

/** Changes with the period, so that a chart resets its selected bar. */
export function getChartKey({ kind, range }: StatsReport): string {
  return `${kind} ${range.firstDay}`;
}

function createBar(
  name: string,
  quantity: number,
  axisLabel: string | null,
  format: DisplayFormat,
): Bar {
  return {
    value: quantity,
    axisLabel,
    description: `${name} · ${formatQuantityWithUnit(quantity, format)}`,
    isEmphasized: true,
  };
}

export function createHourBars({ hours }: StatsReport, format: DisplayFormat): Bar[] {
  return Array.from({ length: 24 }, (_, hour) => {
    const name = formatHour(hour, format);
    const intake = hours.find((total) => total.hour === hour) ?? EMPTY_INTAKE;
    return createBar(
      name,
      getIntakeQuantity(intake, format.unit),
      hour % HOURS_PER_AXIS_LABEL === 0 ? name : null,
      format,
    );
  });
}

export function createDayBars(
  { days, kind }: StatsReport,
  getProgress: GetDayProgress,
  format: DisplayFormat,
): Bar[] {
  return days.map((day, index) => {
    const { totalQuantity, goalQuantity, isMet } = getProgress(day);
    const name = formatDay(day.dayKey, kind === 'week' ? 'EEEE' : 'EEE d');
    const weeklyDateLabel = index % 7 === 0 ? String(index + 1) : null;
    const bar = createBar(
      name,
      totalQuantity,
      kind === 'week' ? name.charAt(0) : weeklyDateLabel,
      format,
    );
    return {
      ...bar,
      description: isMet ? `${bar.description} · goal met` : bar.description,
      isEmphasized: isMet,
      target: goalQuantity,
    };
  });
}

export function createMonthBars({ months, kind }: StatsReport, format: DisplayFormat): Bar[] {
  function getAxisLabel(monthStart: string): string | null {
    if (kind === 'year') return formatDay(monthStart, 'MMMMM');
    if (months.length <= MAX_NAMED_MONTH_COUNT) return formatDay(monthStart, 'MMM ’yy');
    return monthStart.endsWith('-01-01') ? monthStart.slice(0, 4) : null;
  }
  return months.map((month) =>
    createBar(
      formatDay(month.monthStart, 'MMMM yyyy'),
      getIntakeQuantity(month, format.unit),
      getAxisLabel(month.monthStart),
      format,
    ),
  );
}

export function createWeekdayBars({ weekdays }: StatsReport, format: DisplayFormat): Bar[] {
  return listWeekdays(format.weekStart).map((weekday) => {
    const name = WEEKDAY_NAMES[weekday];
    const consumption = weekdays.find((total) => total.weekday === weekday) ?? EMPTY_SUMMARY;
    return createBar(name, getDailyAverage(consumption, format.unit) ?? 0, name.charAt(0), format);
  });
}
