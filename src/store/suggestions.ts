import { includesAmount } from '@/domain/amounts';
import { findUsualAmount } from '@/domain/preferredAmounts';
import type { Runtime } from './runtime';
import { selectAmountUsage, selectQuickAmountsMl, selectUnit } from './selectors';
import type { AppState } from './state';

/** The usual amount, if it has no quick-add button and one has not been suggested for it. */
export function selectAmountToSuggest(state: AppState): number | null {
  const usualMl = findUsualAmount(selectAmountUsage(state));
  if (usualMl === null || usualMl === state.settings.suggestedAmountMl) return null;
  return includesAmount(selectQuickAmountsMl(state), usualMl, selectUnit(state)) ? null : usualMl;
}

/** A failure shows no error: the user asked for no change, and the suggestion only appears again. */
export async function recordSuggestion(
  { logger, repository, store }: Runtime,
  suggestedAmountMl: number,
): Promise<void> {
  store.setState(({ settings }) => ({ settings: { ...settings, suggestedAmountMl } }));
  await repository.preferences
    .updateSettings({ suggestedAmountMl })
    .catch((error) => logger.logError('recordSuggestion', error));
}
