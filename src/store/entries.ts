import { formatAmount } from '@/domain/amounts';
import { toTimestamp } from '@/domain/days';
import { createEntry, editEntry, type EntryValues } from '@/domain/entries';
import type { Timestamp, WaterEntry } from '@/domain/model';
import { commitEntryChange } from './entryChanges';
import {
  addToLoggedNotice,
  dismissNotice,
  removeFromLoggedNotice,
  showDeletedNotice,
} from './notices';
import type { Runtime } from './runtime';
import { selectDisplayFormat, selectIsTodayMet, selectTodayProgress } from './selectors';
import type { Notice } from './state';

const SAVE_ERROR = 'Couldn’t save that drink. Please try again.';
const DELETE_ERROR = 'Couldn’t delete that drink. Please try again.';
const UNDO_ERROR = 'Couldn’t undo that. Please try again.';

/** `loggedAt` defaults to the current time. Returns whether the drink was stored. */
export async function addEntry(
  runtime: Runtime,
  amountMl: number,
  loggedAt?: Timestamp,
): Promise<boolean> {
  const now = new Date();
  const entry = createEntry({ amountMl, loggedAt: loggedAt ?? toTimestamp(now) }, now);
  const isStored = await runWithHaptic(runtime, () => insertEntry(runtime, entry, SAVE_ERROR));
  if (isStored) confirmLoggedDrink(runtime, entry);
  return isStored;
}

/** Offers Undo for a stored drink and tells a screen reader the new total. */
export function confirmLoggedDrink(runtime: Runtime, entry: WaterEntry): void {
  addToLoggedNotice(runtime, [entry]);
  announceProgress(runtime, 'Drink added');
}

export async function updateEntry(
  runtime: Runtime,
  original: WaterEntry,
  values: EntryValues,
): Promise<boolean> {
  if (values.amountMl === original.amountMl && values.loggedAt === original.loggedAt) return true;

  const entry = editEntry(original, values, new Date());
  const isStored = await runWithHaptic(runtime, () =>
    commitEntryChange(runtime, { kind: 'put', entry }, SAVE_ERROR, () =>
      runtime.repository.entries.update(entry),
    ),
  );
  if (isStored) {
    removeFromLoggedNotice(runtime, entry.id);
    announceProgress(runtime, 'Drink saved');
  }
  return isStored;
}

export async function deleteEntry(runtime: Runtime, entry: WaterEntry): Promise<boolean> {
  const deletedRows = await deleteEntries(runtime, [entry], DELETE_ERROR);
  if (!deletedRows) return false;

  // Undo restores the stored row: `entry` may show an optimistic change whose write failed.
  for (const row of deletedRows) showDeletedNotice(runtime, row);
  removeFromLoggedNotice(runtime, entry.id);
  announceProgress(runtime, 'Drink deleted');
  return true;
}

/** Reverts what `notice` reports, once. If that fails, the notice returns for another attempt. */
export async function undoNotice(
  runtime: Runtime,
  notice: Extract<Notice, { kind: 'logged' | 'deleted' }>,
): Promise<boolean> {
  if (!dismissNotice(runtime, notice)) return false;

  const isUndone =
    notice.kind === 'logged'
      ? (await deleteEntries(runtime, notice.entries, UNDO_ERROR)) !== null
      : await insertEntry(runtime, notice.entry, UNDO_ERROR);

  if (isUndone) announceProgress(runtime, 'Undone');
  else if (notice.kind === 'logged') addToLoggedNotice(runtime, notice.entries);
  else showDeletedNotice(runtime, notice.entry);
  return isUndone;
}

function insertEntry(runtime: Runtime, entry: WaterEntry, errorMessage: string): Promise<boolean> {
  return commitEntryChange(runtime, { kind: 'put', entry }, errorMessage, () =>
    runtime.repository.entries.insert(entry),
  );
}

/** Returns the deleted rows, or `null` if the write failed. */
async function deleteEntries(
  runtime: Runtime,
  entries: readonly WaterEntry[],
  errorMessage: string,
): Promise<WaterEntry[] | null> {
  const entryIds = entries.map(({ id }) => id);
  let deletedRows: WaterEntry[] | null = null;
  await commitEntryChange(runtime, { kind: 'delete', entryIds }, errorMessage, async () => {
    deletedRows = await runtime.repository.entries.delete(entryIds);
  });
  return deletedRows;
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

function announceProgress({ device, store }: Runtime, event: string): void {
  const format = selectDisplayFormat(store.getState());
  const { displayTotalMl, goalMl, isMet } = selectTodayProgress(store.getState());
  const total = `${formatAmount(displayTotalMl, format)} of ${formatAmount(goalMl, format)} today`;
  device.announceMessage(`${event}. ${total}.${isMet ? ' Goal reached.' : ''}`);
}
