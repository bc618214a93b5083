import type { ReactNode } from 'react';
import { validateAmountDraft } from '@/domain/amountInput';
import { GOAL_LIMITS } from '@/domain/amounts';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { setDailyGoal } from '@/store/preferences';
import { AmountSheet } from '@/features/forms/AmountSheet';
import { selectTodayGoal } from '@/store/selectors';

export function GoalSheet(): ReactNode {
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const { goalMl } = useAppState(selectTodayGoal);
  return (
    <AmountSheet
      title="Daily goal"
      hint="A change applies from today. Earlier days keep their goal."
      initialMl={goalMl}
      limits={GOAL_LIMITS}
      validate={(draft) => validateAmountDraft(draft, GOAL_LIMITS, format)}
      onSave={async (amountMl) => amountMl === goalMl || setDailyGoal(runtime, amountMl)}
    />
  );
}
