import { formatAmount, formatQuantityWithUnit } from '@/domain/amounts';
import { describeDay, formatClockTime } from '@/domain/dateFormat';
import { getClockTime, toDayKey } from '@/domain/days';
import { findGoalForDay } from '@/domain/goals';
import { sumEntries } from '@/domain/intake';
import type { DayKey, WaterEntry } from '@/domain/model';
import { getDayProgress } from '@/domain/progress';
import type { Runtime } from './runtime';
import { type DisplayFormat, selectDisplayFormat, selectTodayIntake } from './selectors';
import type { UndoableChange } from './undo';

type Messages = UndoableChange['messages'];

const SAVE_ERROR = 'Couldn’t save that drink. Please try again.';

/** " to yesterday" for the preposition "to", or "" for today. */
function describeOtherDay(preposition: string, dayKey: DayKey, format: DisplayFormat): string {
  const today = toDayKey(new Date());
  return dayKey === today ? '' : ` ${preposition} ${describeDay(dayKey, today, format)}`;
}

export function describeAddition(entry: WaterEntry, format: DisplayFormat): Messages {
  const subject =
    formatAmount(entry.amountMl, format) + describeOtherDay('to', entry.dayKey, format);
  return { saving: `Adding ${subject}`, saved: `Added ${subject}`, error: SAVE_ERROR };
}

export function describeDeletion(entry: WaterEntry, format: DisplayFormat): Messages {
  const subject =
    formatAmount(entry.amountMl, format) + describeOtherDay('from', entry.dayKey, format);
  return {
    saving: `Deleting ${subject}`,
    saved: `Deleted ${subject}`,
    error: 'Couldn’t delete that drink. Please try again.',
  };
}

export function describeEdit(
  original: WaterEntry,
  edited: WaterEntry,
  format: DisplayFormat,
): Messages {
  const amount = formatAmount(edited.amountMl, format);
  const isAmountChanged = edited.amountMl !== original.amountMl;
  let saved: string;
  if (edited.dayKey === original.dayKey) {
    const time = formatClockTime(getClockTime(edited.loggedAt), format);
    saved = isAmountChanged ? `Changed to ${amount}` : `Moved to ${time}`;
    saved += describeOtherDay('for', edited.dayKey, format);
  } else {
    const day = describeDay(edited.dayKey, toDayKey(new Date()), format);
    saved = isAmountChanged ? `Changed to ${amount} and moved to ${day}` : `Moved to ${day}`;
  }
  return { saving: `Saving ${amount}`, saved, error: SAVE_ERROR };
}

/** "750 ml of 2000 ml today." */
export async function describeDayTotal(
  { repository, store }: Runtime,
  dayKey: DayKey,
): Promise<string> {
  const state = store.getState();
  const format = selectDisplayFormat(state);
  const intake =
    dayKey === state.today
      ? selectTodayIntake(state)
      : sumEntries(await repository.entries.listByDay(dayKey));
  const progress = getDayProgress(intake, findGoalForDay(state.goals, dayKey), format.unit);

  const total = formatQuantityWithUnit(progress.totalQuantity, format);
  const goal = formatQuantityWithUnit(progress.goalQuantity, format);
  const day = describeOtherDay('for', dayKey, format) || ' today';
  return `${total} of ${goal}${day}.${progress.isMet ? ' Goal reached.' : ''}`;
}
