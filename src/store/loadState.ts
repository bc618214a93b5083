import type { BackupSummary, OpenFailure } from '@/services/repository';

export type LoadFailure = OpenFailure | 'unavailable';

export interface LoadState {
  loadStatus: 'loading' | 'ready' | LoadFailure;
  /** The backup on offer while `loadStatus` is `damaged`. */
  restorableBackup: BackupSummary | null;
  isRecovering: boolean;
}

export const INITIAL_LOAD_STATE: LoadState = {
  loadStatus: 'loading',
  restorableBackup: null,
  isRecovering: false,
};
