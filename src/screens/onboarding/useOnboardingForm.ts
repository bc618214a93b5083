import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';
import { type AmountDraft, createAmountDraft, validateAmountDraft } from '@/domain/amountInput';
import { GOAL_LIMITS } from '@/domain/amounts';
import { DEFAULT_GOAL } from '@/domain/goals';
import type { DeviceLocale, Unit, Validation } from '@/domain/model';
import { useAppState } from '@/store/hooks';
import { createFieldSchema, useSchemaForm } from '@/features/forms/useSchemaForm';
import { NAME_SCHEMA } from '@/features/forms/NameField';

/** Keeps the unit that the goal was typed in, so that switching unit changes no stored number. */
interface GoalDraft extends AmountDraft {
  unit: Unit;
}

export type OnboardingForm = UseFormReturn<
  { name: string; unit: Unit; presetUnit: Unit; goal: GoalDraft; templateIndex: number | null },
  unknown,
  { name: string | null; unit: Unit; presetUnit: Unit; goal: number; templateIndex: number | null }
>;

export function useOnboardingForm(): OnboardingForm {
  const locale = useAppState((state) => state.locale);
  const schema = z.object({
    name: NAME_SCHEMA,
    unit: z.enum(['ml', 'oz']),
    presetUnit: z.enum(['ml', 'oz']),
    goal: createFieldSchema((draft: GoalDraft) => validateGoalDraft(draft, locale)),
    templateIndex: z.number().nullable(),
  });
  const goal = createAmountDraft(DEFAULT_GOAL.goalMl, { ...locale, unit: 'ml' });
  return useSchemaForm(schema, {
    name: '',
    unit: 'ml',
    presetUnit: 'ml',
    goal: { ...goal, unit: 'ml' },
    templateIndex: null,
  });
}

export function validateGoalDraft(draft: GoalDraft, locale: DeviceLocale): Validation<number> {
  return validateAmountDraft(draft, GOAL_LIMITS, { ...locale, unit: draft.unit });
}
