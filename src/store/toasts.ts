import type { Runtime } from './runtime';

export const TOAST_DURATION_MS = 5000;

export type Toast = { message: string } & (
  | { kind: 'info' }
  | { kind: 'error'; retry?: () => Promise<void> }
  /** An undoable change: while it is written, once it is stored, and just after Undo. */
  | { kind: 'saving' | 'saved' | 'undone' }
);

/** Replaces the current toast. */
export function showToast(runtime: Runtime, toast: Toast): void {
  runtime.store.setState({ toast });
  // The write that is in progress replaces these two.
  if (toast.kind !== 'saving' && toast.kind !== 'undone') void scheduleDismissal(runtime, toast);
}

/** Shows `message` as a toast and speaks it. */
export function showMessage(runtime: Runtime, kind: 'error' | 'info', message: string): void {
  showToast(runtime, { kind, message });
  runtime.device.announceMessage(message);
}

/** With `toast`, does nothing if that one has been replaced. */
export function dismissToast({ store }: Runtime, toast?: Toast): void {
  if (!toast || store.getState().toast === toast) store.setState({ toast: null });
}

async function scheduleDismissal(runtime: Runtime, toast: Toast): Promise<void> {
  const durationMs = await runtime.device.getAccessibleTimeout(TOAST_DURATION_MS);
  setTimeout(() => dismissToast(runtime, toast), durationMs);
}
