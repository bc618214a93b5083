import type { ChartContent } from '@/components/chart/BarChart';
import type { Bar } from '@/components/chart/chartGeometry';
import {
  convertFromMl,
  formatQuantity,
  formatQuantityWithUnit,
  UNIT_LABELS,
} from '@/domain/amounts';
import {
  abbreviateName,
  formatDateWithoutYear,
  formatHour,
  formatMonth,
} from '@/domain/dateFormat';
import { findGoalForDay } from '@/domain/goals';
import { EMPTY_INTAKE, getIntakeQuantity } from '@/domain/intake';
import type { GoalPeriod } from '@/domain/model';
import { getMonthStart, getYear } from '@/domain/periods';
import { getDayProgress } from '@/domain/progress';
import { EMPTY_SUMMARY, findGoalForMonth, getDailyAverage } from '@/domain/statistics';
import { listWeekdays, WEEKDAY_NAMES } from '@/domain/weekdays';
import type { StatsReport } from '@/queries/stats';
import type { DisplayFormat } from '@/store/selectors';

const HOURS_PER_AXIS_LABEL = 6;

/** What the bar of a month shows. */
export type MonthMeasure = 'total' | 'average';

export function createPeriodChart(
  report: StatsReport,
  measure: MonthMeasure,
  goals: readonly GoalPeriod[],
  format: DisplayFormat,
): ChartContent {
  const createContent = (title: string, bars: Bar[]): ChartContent => ({
    bars,
    caption: `${title}, in ${UNIT_LABELS[format.unit]}`,
    targetLabel: describeGoals(bars, format),
  });

  switch (report.kind) {
    case 'day':
      return createContent('By hour', createHourBars(report, format));
    case 'week':
    case 'month':
      return createContent('By day', createDayBars(report, goals, format));
    case 'year':
    case 'all':
      return createContent('By month', createMonthBars(report, measure, goals, format));
  }
}

export function createHourBars({ hours }: StatsReport, format: DisplayFormat): Bar[] {
  const totalsByHour = new Map(hours.map((total) => [total.hour, total]));
  return Array.from({ length: 24 }, (_, hour) => {
    const name = formatHour(hour, format);
    const value = getIntakeQuantity(totalsByHour.get(hour) ?? EMPTY_INTAKE, format.unit);
    return {
      name,
      value,
      valueText: formatQuantityWithUnit(value, format),
      variant: 'solid',
      axisLabel: hour % HOURS_PER_AXIS_LABEL === 0 ? name : null,
    };
  });
}

export function createWeekdayBars({ weekdays }: StatsReport, format: DisplayFormat): Bar[] {
  return listWeekdays(format.weekStart).map((weekday) => {
    const name = WEEKDAY_NAMES[weekday];
    const consumption = weekdays.find((total) => total.weekday === weekday) ?? EMPTY_SUMMARY;
    const value = getDailyAverage(consumption, format.unit) ?? 0;
    return {
      name,
      value,
      valueText: formatQuantityWithUnit(value, format),
      variant: 'solid',
      axisLabel: name.charAt(0),
    };
  });
}

function createDayBars(
  { subtotals, kind, today }: StatsReport,
  goals: readonly GoalPeriod[],
  format: DisplayFormat,
): Bar[] {
  return subtotals.map((day, index) => {
    const progress = getDayProgress(day, findGoalForDay(goals, day.firstDay), format.unit);
    const name = formatDateWithoutYear(day.firstDay, 'long', format);
    const amount = formatQuantityWithUnit(progress.totalQuantity, format);
    const isInProgress = day.firstDay >= today && day.totalMl > 0;
    const weeklyDateLabel = index % 7 === 0 ? String(index + 1) : null;
    return {
      name,
      value: progress.totalQuantity,
      valueText: `${amount}${isInProgress ? ' so far' : ''}${progress.isMet ? ' · goal met' : ''}`,
      variant: chooseVariant({ isInProgress, isBelowGoal: !progress.isMet }),
      axisLabel: kind === 'week' ? name.charAt(0) : weeklyDateLabel,
      target: progress.goalQuantity,
    };
  });
}

function createMonthBars(
  { subtotals, kind, today }: StatsReport,
  measure: MonthMeasure,
  goals: readonly GoalPeriod[],
  format: DisplayFormat,
): Bar[] {
  const { unit } = format;
  const isAverage = measure === 'average';
  const currentMonthStart = getMonthStart(today);

  return subtotals.map((month, index) => {
    const { firstDay } = month;
    const name = formatMonth(firstDay);
    const value = isAverage ? (getDailyAverage(month, unit) ?? 0) : getIntakeQuantity(month, unit);
    const amount = formatQuantityWithUnit(value, format);
    const target = isAverage
      ? convertFromMl(findGoalForMonth(goals, firstDay).goalMl, unit)
      : undefined;
    const isInProgress = firstDay >= currentMonthStart && month.totalMl > 0;
    const isFirstOfYear = !subtotals[index - 1]?.firstDay.startsWith(getYear(firstDay));
    // The label of a first December would touch that of the January beside it.
    const hasYearLabel = isFirstOfYear && !firstDay.endsWith('-12-01');
    return {
      name,
      value,
      valueText: `${amount}${isAverage ? ' a day' : ''}${isInProgress ? ' so far' : ''}`,
      variant: chooseVariant({ isInProgress, isBelowGoal: value < (target ?? 0) }),
      axisLabel: kind === 'all' ? abbreviateName(name) : name.charAt(0),
      groupLabel: kind === 'all' && hasYearLabel ? getYear(firstDay) : undefined,
      target,
    };
  });
}

function chooseVariant(state: { isInProgress: boolean; isBelowGoal: boolean }): Bar['variant'] {
  if (state.isInProgress) return 'inProgress';
  return state.isBelowGoal ? 'muted' : 'solid';
}

/** "Goal 2000", or "Goal 1800–2000" if it changed during the period. */
function describeGoals(bars: readonly Bar[], format: DisplayFormat): string | undefined {
  const targets = bars.map(({ target }) => target).filter((target) => target !== undefined);
  if (targets.length === 0) return undefined;
  const extremes = new Set([Math.min(...targets), Math.max(...targets)]);
  return `Goal ${[...extremes].map((target) => formatQuantity(target, format)).join('–')}`;
}
