import { EARLIEST_DAY } from '@/domain/days';
import { EMPTY_INTAKE } from '@/domain/intake';
import type { DayKey, WaterEntry } from '@/domain/model';
import type { DayTotal } from '@/domain/statistics';
import { chooseCatchUpTime, type TimeDraft } from '@/domain/timeInput';
import type { Repository } from '@/services/repository';

export interface EntryFormSetup {
  /** The entry to edit. Without one, the form adds an entry. */
  entry: WaterEntry | null;
  time: TimeDraft;
  /** The earliest day that can be chosen. */
  earliestDay: DayKey;
}

export const NEW_ENTRY_SETUP: EntryFormSetup = {
  entry: null,
  time: { kind: 'relative', minutesAgo: 0 },
  earliestDay: EARLIEST_DAY,
};

interface EntryFormRequest {
  entryId: string | undefined;
  /** The day of a new entry. */
  dayKey: DayKey;
}

export async function readEntryFormSetup(
  { entries, statistics }: Repository,
  { entryId, dayKey }: EntryFormRequest,
): Promise<EntryFormSetup> {
  // A wrong clock can store an entry before `EARLIEST_DAY`.
  const earliestDay = (await statistics.getRecordedRange(EARLIEST_DAY)).firstDay;
  const entry = entryId === undefined ? null : await entries.find(entryId);
  const time: TimeDraft = entry
    ? { kind: 'stored', loggedAt: entry.loggedAt }
    : { kind: 'picked', dayKey, clockTime: chooseCatchUpTime(await entries.listByDay(dayKey)) };
  return { entry, time, earliestDay };
}

export async function readDayTotal({ statistics }: Repository, dayKey: DayKey): Promise<DayTotal> {
  const [total] = await statistics.listDayTotals({ firstDay: dayKey, lastDay: dayKey });
  return total ?? { ...EMPTY_INTAKE, dayKey };
}
