import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Runtime } from './runtime';
import { type DisplayFormat, selectDisplayFormat } from './selectors';
import type { AppState } from './state';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

/** Re-renders when the selected value changes, by shallow comparison. */
export function useAppState<T>(selector: (state: AppState) => T): T {
  return useStore(useRuntime().store, useShallow(selector));
}

export function useDisplayFormat(): DisplayFormat {
  return useAppState(selectDisplayFormat);
}
