import type { WaterEntry } from '@/domain/model';
import type { Runtime } from './runtime';
import type { Notice } from './state';

const NOTICE_DURATION_MS = 5000;
const LOGGED_NOTICE_KEY = 'logged';

function showNotice(runtime: Runtime, notice: Notice): void {
  runtime.store.setState(({ notices }) => ({
    notices: notices.some(({ key }) => key === notice.key)
      ? notices.map((existing) => (existing.key === notice.key ? notice : existing))
      : [...notices, notice],
  }));
  setTimeout(() => dismissNotice(runtime, notice), NOTICE_DURATION_MS);
}

/** Returns `false` if this notice has already expired, been dismissed or been replaced. */
export function dismissNotice({ store }: Runtime, notice: Notice): boolean {
  const { notices } = store.getState();
  if (!notices.includes(notice)) return false;
  store.setState({ notices: notices.filter((existing) => existing !== notice) });
  return true;
}

export function showMessage(runtime: Runtime, kind: 'error' | 'info', message: string): void {
  showNotice(runtime, { key: message, kind, message });
  runtime.device.announceMessage(message);
}

export function showDeletedNotice(runtime: Runtime, entry: WaterEntry): void {
  showNotice(runtime, { key: entry.id, kind: 'deleted', entry });
}

/** Drinks logged in quick succession share one notice. */
export function addToLoggedNotice(runtime: Runtime, addedEntries: readonly WaterEntry[]): void {
  const entries = [...(findLoggedNotice(runtime)?.entries ?? []), ...addedEntries];
  showNotice(runtime, { key: LOGGED_NOTICE_KEY, kind: 'logged', entries });
}

/** Keeps the notice from naming, or undoing, a drink that has since been edited or deleted. */
export function removeFromLoggedNotice(runtime: Runtime, entryId: string): void {
  const notice = findLoggedNotice(runtime);
  if (!notice?.entries.some(({ id }) => id === entryId)) return;

  const entries = notice.entries.filter(({ id }) => id !== entryId);
  if (entries.length === 0) dismissNotice(runtime, notice);
  else showNotice(runtime, { ...notice, entries });
}

function findLoggedNotice({ store }: Runtime): Extract<Notice, { kind: 'logged' }> | undefined {
  return store.getState().notices.find((notice) => notice.kind === 'logged');
}
