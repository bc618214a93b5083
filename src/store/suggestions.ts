import { includesAmount } from '@/domain/amounts';
import { findUsualAmount } from '@/domain/preferredAmounts';
import { updateSettingsSilently } from './preferences';
import type { Runtime } from './runtime';
import { selectAmountUsage, selectQuickAmountsMl, selectUnit } from './selectors';
import type { AppState } from './state';

/** The usual amount, if it has no quick-add button and one has not been suggested for it. */
export function selectAmountToSuggest(state: AppState): number | null {
  const usualMl = findUsualAmount(selectAmountUsage(state));
  if (usualMl === null || usualMl === state.settings.suggestedAmountMl) return null;
  return includesAmount(selectQuickAmountsMl(state), usualMl, selectUnit(state)) ? null : usualMl;
}

/** After a failed write, the suggestion appears again at the next launch. */
export function recordSuggestion(runtime: Runtime, suggestedAmountMl: number): Promise<void> {
  return updateSettingsSilently(runtime, 'recordSuggestion', { suggestedAmountMl });
}
