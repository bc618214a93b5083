import { toTimestamp } from '@/domain/days';
import { compareEntryValues, createEntry, editEntry, type EntryValues } from '@/domain/entries';
import type { Timestamp, WaterEntry } from '@/domain/model';
import { applyStoredChange, commitEntryChange } from './entryChanges';
import {
  describeAddition,
  describeDayTotal,
  describeDeletion,
  describeEdit,
} from './entryMessages';
import type { Runtime } from './runtime';
import { selectDisplayFormat, selectIsTodayMet } from './selectors';
import { runUndoableChange } from './undo';

/** `loggedAt` defaults to the current time. Returns whether the entry was stored. */
export function addEntry(
  runtime: Runtime,
  amountMl: number,
  loggedAt?: Timestamp,
): Promise<boolean> {
  const now = new Date();
  const entry = createEntry({ amountMl, loggedAt: loggedAt ?? toTimestamp(now) }, now);
  return runWithHaptic(runtime, () =>
    runAddition(runtime, entry, () => commitInsert(runtime, entry)),
  );
}

/** Shows, and offers Undo for, an entry that the caller has inserted in a transaction of its own. */
export function confirmStoredEntry(runtime: Runtime, entry: WaterEntry): Promise<boolean> {
  return runAddition(runtime, entry, async () =>
    applyStoredChange(runtime, { kind: 'insert', entry }),
  );
}

export async function updateEntry(
  runtime: Runtime,
  original: WaterEntry,
  values: EntryValues,
): Promise<boolean> {
  const hasChanges = Object.values(compareEntryValues(original, values)).includes(true);
  if (!hasChanges) return true;

  const edited = editEntry(original, values, new Date());
  return runWithHaptic(runtime, () =>
    runUndoableChange(runtime, {
      operation: 'updateEntry',
      messages: describeEdit(original, edited, selectDisplayFormat(runtime.store.getState())),
      describeResult: (isReverted) =>
        describeDayTotal(runtime, isReverted ? original.dayKey : edited.dayKey),
      async apply() {
        const previousRow = await commitUpdate(runtime, edited);
        return () => commitUpdate(runtime, previousRow);
      },
    }),
  );
}

export function deleteEntry(runtime: Runtime, entry: WaterEntry): Promise<boolean> {
  return runUndoableChange(runtime, {
    operation: 'deleteEntry',
    messages: describeDeletion(entry, selectDisplayFormat(runtime.store.getState())),
    describeResult: () => describeDayTotal(runtime, entry.dayKey),
    async apply() {
      // Undo restores the stored row: `entry` may show an optimistic change whose write failed.
      const deletedRow = await commitDelete(runtime, entry);
      return deletedRow && (() => commitInsert(runtime, deletedRow));
    },
  });
}

function runAddition(
  runtime: Runtime,
  entry: WaterEntry,
  insertEntry: () => Promise<void>,
): Promise<boolean> {
  return runUndoableChange(runtime, {
    operation: 'addEntry',
    messages: describeAddition(entry, selectDisplayFormat(runtime.store.getState())),
    describeResult: () => describeDayTotal(runtime, entry.dayKey),
    async apply() {
      await insertEntry();
      return () => commitDelete(runtime, entry);
    },
  });
}

function commitInsert(runtime: Runtime, entry: WaterEntry): Promise<void> {
  const { entries } = runtime.repository;
  return commitEntryChange(runtime, { kind: 'insert', entry }, () => entries.insert(entry));
}

function commitUpdate(runtime: Runtime, entry: WaterEntry): Promise<WaterEntry> {
  const { entries } = runtime.repository;
  return commitEntryChange(runtime, { kind: 'update', entry }, () => entries.update(entry));
}

function commitDelete(runtime: Runtime, entry: WaterEntry): Promise<WaterEntry | null> {
  const { entries } = runtime.repository;
  return commitEntryChange(runtime, { kind: 'delete', entry }, () => entries.delete(entry.id));
}

/** Plays the haptic as soon as the change is on screen, without waiting for its write. */
function runWithHaptic(
  { device, store }: Runtime,
  commitChange: () => Promise<boolean>,
): Promise<boolean> {
  const wasMet = selectIsTodayMet(store.getState());
  const result = commitChange();
  device.playHaptic(!wasMet && selectIsTodayMet(store.getState()) ? 'success' : 'tap');
  return result;
}
