import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  type AmountDraft,
  createAmountDraft,
  type ParsedAmount,
  validateAmountDraft,
} from '@/domain/amountInput';
import { GOAL_LIMITS } from '@/domain/amounts';
import { createGoal, DEFAULT_GOAL } from '@/domain/goals';
import type { DeviceLocale, Goal, Unit, Validation } from '@/domain/model';
import { useAppState } from '@/store/hooks';
import { createFieldSchema, useSchemaForm } from '@/features/forms/useSchemaForm';
import { NAME_SCHEMA } from '@/features/forms/NameField';

/** Keeps the unit that the goal was typed in, so that switching unit changes no stored number. */
interface GoalDraft extends AmountDraft {
  unit: Unit;
}

export type OnboardingForm = UseFormReturn<
  { name: string; unit: Unit; goal: GoalDraft },
  unknown,
  { name: string | null; unit: Unit; goal: Goal }
>;

export function useOnboardingForm(): OnboardingForm {
  const locale = useAppState((state) => state.locale);
  const schema = z.object({
    name: NAME_SCHEMA,
    unit: z.enum(['ml', 'oz']),
    goal: createFieldSchema((draft: GoalDraft) => validateGoalDraft(draft, locale)).transform(
      createGoal,
    ),
  });
  const goal = createAmountDraft(DEFAULT_GOAL.goalMl, { ...locale, unit: 'ml' });
  return useSchemaForm(schema, { name: '', unit: 'ml', goal: { ...goal, unit: 'ml' } });
}

export function validateGoalDraft(
  draft: GoalDraft,
  locale: DeviceLocale,
): Validation<ParsedAmount> {
  return validateAmountDraft(draft, GOAL_LIMITS, { ...locale, unit: draft.unit });
}
