import { attemptTask } from './attemptTask';
import type { Runtime } from './runtime';
import { dismissToast, showToast, TOAST_DURATION_MS } from './toasts';

/** The toast stays this long after Undo, so that a double tap reverts one change. */
export const UNDO_LOCK_MS = 500;
const UNDO_ERROR = 'Couldn’t undo that.';

/** Reverts one stored change. It rejects if its write fails. */
export type RevertChange = () => Promise<unknown>;

export interface UndoableChange {
  /** Identifies the change in the device log. */
  operation: string;
  messages: { saving: string; saved: string; error: string };
  /** Stores the change. Resolves to `null` if there was nothing to change. */
  apply: () => Promise<RevertChange | null>;
  /** Returns a sentence for screen readers, spoken after the change or its reversal is stored. */
  describeResult?: (isReverted: boolean) => Promise<string>;
}

export interface RecentChange extends UndoableChange {
  startedAtMs: number;
  result: Promise<RevertChange | null>;
  isStored: boolean;
}

/** Applies `change` and offers Undo for it. Returns whether it succeeded. */
export async function runUndoableChange(
  runtime: Runtime,
  change: UndoableChange,
): Promise<boolean> {
  const { store, undoStack } = runtime;
  const recent = { ...change, startedAtMs: Date.now(), result: change.apply(), isStored: false };
  const previous = undoStack.at(-1);
  if (previous && Math.abs(recent.startedAtMs - previous.startedAtMs) > TOAST_DURATION_MS) {
    undoStack.length = 0;
  }
  undoStack.push(recent);
  // A visible Undo must never name an older change than the one that it reverts.
  if (isUndoOffered(runtime)) offerNewestChange(runtime);

  const isSuccessful = await attemptTask(
    runtime,
    change.operation,
    change.messages.error,
    async () => {
      recent.isStored = (await recent.result) !== null;
    },
  );
  if (!undoStack.includes(recent)) return isSuccessful;

  if (recent.isStored) void announceResult(runtime, change, false);
  else undoStack.splice(undoStack.indexOf(recent), 1);

  const toastKind = store.getState().toast?.kind;
  const isToastLocked = toastKind === 'error' || toastKind === 'undone';
  if (recent.isStored ? !isToastLocked : isUndoOffered(runtime)) offerNewestChange(runtime);
  return isSuccessful;
}

/** Reverts the change that the toast names, and then offers the one before it. */
export async function undoNewestChange(runtime: Runtime): Promise<void> {
  const change = isUndoOffered(runtime) ? runtime.undoStack.pop() : undefined;
  if (change) await revertChange(runtime, change);
}

async function revertChange(runtime: Runtime, change: RecentChange): Promise<void> {
  showToast(runtime, { kind: 'undone', message: change.messages.saved });
  const lockTimeout = new Promise((resolve) => setTimeout(resolve, UNDO_LOCK_MS));
  // `runUndoableChange` reports a failed write, which leaves nothing to revert.
  const revert = await change.result.catch(() => null);

  if (revert && !(await attemptTask(runtime, `undo:${change.operation}`, UNDO_ERROR, revert))) {
    const retry = (): Promise<void> => revertChange(runtime, change);
    showToast(runtime, { kind: 'error', message: UNDO_ERROR, retry });
    return;
  }
  void announceResult(runtime, change, true);
  await lockTimeout;
  if (runtime.store.getState().toast?.kind === 'undone') offerNewestChange(runtime);
}

function isUndoOffered({ store }: Runtime): boolean {
  const toastKind = store.getState().toast?.kind;
  return toastKind === 'saving' || toastKind === 'saved';
}

function offerNewestChange(runtime: Runtime): void {
  const change = runtime.undoStack.at(-1);
  if (!change) {
    dismissToast(runtime);
    return;
  }
  const kind = change.isStored ? 'saved' : 'saving';
  showToast(runtime, { kind, message: change.messages[kind] });
}

async function announceResult(
  { device, logger }: Runtime,
  { messages, describeResult }: UndoableChange,
  isReverted: boolean,
): Promise<void> {
  const event = isReverted ? 'Undone' : messages.saved;
  const result = await describeResult?.(isReverted).catch((error) =>
    logger.logError('describeResult', error),
  );
  device.announceMessage(result ? `${event}. ${result}` : event);
}
