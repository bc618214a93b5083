import type { ReactNode } from 'react';
import { validateAmountDraft } from '@/domain/amountInput';
import { GOAL_LIMITS } from '@/domain/amounts';
import { createGoal } from '@/domain/goals';
import { useDisplayFormat, useRuntime } from '@/store/hooks';
import { setDailyGoal } from '@/store/preferences';
import { AmountSheet } from '@/features/forms/AmountSheet';

export function GoalSheet({ goalMl }: { goalMl: number }): ReactNode {
  const runtime = useRuntime();
  const format = useDisplayFormat();
  return (
    <AmountSheet
      title="Daily goal"
      hint="A change applies from today. Earlier days keep their goal."
      initialMl={goalMl}
      limits={GOAL_LIMITS}
      validate={(draft) => validateAmountDraft(draft, GOAL_LIMITS, format)}
      onSave={async (amount, isEdited) =>
        isEdited ? setDailyGoal(runtime, createGoal(amount)) : true
      }
    />
  );
}
