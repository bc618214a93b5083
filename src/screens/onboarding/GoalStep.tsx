import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { type AmountDraft, createAmountDraft } from '@/domain/amountInput';
import { formatAmount, GOAL_LIMITS } from '@/domain/amounts';
import { getGlassAmount } from '@/domain/preferredAmounts';
import { useAppState } from '@/store/hooks';
import { AmountField, AmountHint } from '@/features/forms/AmountField';
import { CommonGoals } from './CommonGoals';
import { StepPage, type StepProps } from './StepPage';
import { validateGoalDraft } from './useOnboardingForm';

export function GoalStep({ form, position, onNext }: StepProps): ReactNode {
  const locale = useAppState((state) => state.locale);
  const { field, fieldState } = useController({ control: form.control, name: 'goal' });
  const unit = form.getValues('unit');
  const format = { ...locale, unit };

  const result = validateGoalDraft(field.value, locale);
  const goalMl = result.isValid ? result.value : null;
  const needsConversion = goalMl !== null && field.value.unit !== unit;
  const glassMl = getGlassAmount(unit);

  const changeGoal = (draft: AmountDraft): void => field.onChange({ ...draft, unit });

  async function submitStep(): Promise<void> {
    if (await form.trigger('goal')) onNext();
  }

  return (
    <StepPage
      position={position}
      title="Daily goal"
      sentence="How much would you like to drink?"
      actions={<Button label="Continue" onPress={submitStep} />}
    >
      <Card>
        <AmountField
          label="Daily goal"
          draft={needsConversion ? createAmountDraft(goalMl, format) : field.value}
          limits={GOAL_LIMITS}
          format={format}
          error={fieldState.error?.message}
          onChange={changeGoal}
        >
          {goalMl !== null && (
            <AmountHint
              text={`About ${Math.round(goalMl / glassMl)} glasses of ${formatAmount(glassMl, format)}`}
            />
          )}
        </AmountField>
        <CommonGoals selectedMl={goalMl} format={format} onSelect={changeGoal} />
      </Card>
    </StepPage>
  );
}
