import type { OpenFailure } from '@/services/repository';

export interface LoadState {
  loadStatus: 'loading' | 'ready' | OpenFailure;
}

export const INITIAL_LOAD_STATE: LoadState = { loadStatus: 'loading' };
