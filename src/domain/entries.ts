import { getDayKey, toTimestamp } from './days';
import { createId } from './ids';
import type { DayKey, WaterEntry } from './model';

export type EntryValues = Pick<WaterEntry, 'amountMl' | 'loggedAt'>;

/** The effect of one write on the stored entries. */
export type EntryChange =
  { kind: 'put'; entry: WaterEntry } | { kind: 'delete'; entryIds: readonly string[] };

export function createEntry({ amountMl, loggedAt }: EntryValues, now: Date): WaterEntry {
  const createdAt = toTimestamp(now);
  const dayKey = getDayKey(loggedAt);
  return { id: createId(now), amountMl, loggedAt, dayKey, createdAt, updatedAt: createdAt };
}

export function editEntry(
  entry: WaterEntry,
  { amountMl, loggedAt }: EntryValues,
  now: Date,
): WaterEntry {
  const dayKey = loggedAt === entry.loggedAt ? entry.dayKey : getDayKey(loggedAt);
  return { ...entry, amountMl, loggedAt, dayKey, updatedAt: toTimestamp(now) };
}

export function sumAmounts(entries: readonly WaterEntry[]): number {
  return entries.reduce((totalMl, entry) => totalMl + entry.amountMl, 0);
}

/** Orders by instant: the written times of one day can have different offsets. */
export function sortNewestFirst(entries: readonly WaterEntry[]): WaterEntry[] {
  return [...entries].sort(
    (first, second) =>
      Date.parse(second.loggedAt) - Date.parse(first.loggedAt) || (first.id < second.id ? 1 : -1),
  );
}

/** Returns the entries of `dayKey` after `change`, unordered. Applying it twice is harmless. */
export function applyEntryChange(
  entries: readonly WaterEntry[],
  change: EntryChange,
  dayKey: DayKey,
): WaterEntry[] {
  if (change.kind === 'delete') {
    return entries.filter((entry) => !change.entryIds.includes(entry.id));
  }
  const otherEntries = entries.filter((entry) => entry.id !== change.entry.id);
  return change.entry.dayKey === dayKey ? [change.entry, ...otherEntries] : otherEntries;
}
