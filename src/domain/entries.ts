import { getDayKey, toTimestamp } from './days';
import { createId } from './ids';
import type { DayKey, WaterEntry } from './model';

export type EntryValues = Pick<WaterEntry, 'amountMl' | 'loggedAt'>;

/** The effect of one write on the stored entries. */
export interface EntryChange {
  kind: 'insert' | 'update' | 'delete';
  entry: WaterEntry;
}

export function createEntry(values: EntryValues, now: Date): WaterEntry {
  const createdAt = toTimestamp(now);
  const dayKey = getDayKey(values.loggedAt);
  return { id: createId(now), ...values, dayKey, createdAt, updatedAt: createdAt };
}

/** Whether each field of `values` differs from `entry`. The return type requires every field. */
export function compareEntryValues(
  entry: WaterEntry,
  values: EntryValues,
): Record<keyof EntryValues, boolean> {
  return {
    amountMl: values.amountMl !== entry.amountMl,
    loggedAt: values.loggedAt !== entry.loggedAt,
  };
}

export function editEntry(entry: WaterEntry, values: EntryValues, now: Date): WaterEntry {
  const dayKey = values.loggedAt === entry.loggedAt ? entry.dayKey : getDayKey(values.loggedAt);
  return { ...entry, ...values, dayKey, updatedAt: toTimestamp(now) };
}

/** Returns the entries of `dayKey` after `change`, newest first. Applying it twice is harmless. */
export function applyEntryChange(
  entries: readonly WaterEntry[],
  { kind, entry }: EntryChange,
  dayKey: DayKey,
): WaterEntry[] {
  const result = entries.filter(({ id }) => id !== entry.id);
  if (kind !== 'delete' && entry.dayKey === dayKey) {
    const index = result.findIndex((other) => isNewerEntry(entry, other));
    result.splice(index === -1 ? result.length : index, 0, entry);
  }
  return result;
}

/** Compares instants, because the written times of one day can have different offsets. */
function isNewerEntry(entry: WaterEntry, other: WaterEntry): boolean {
  const differenceMs = Date.parse(entry.loggedAt) - Date.parse(other.loggedAt);
  return differenceMs === 0 ? entry.id > other.id : differenceMs > 0;
}
