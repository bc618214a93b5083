import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormRow } from '@/components/FormRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { UNIT_LABELS } from '@/domain/amounts';
import type { Unit } from '@/domain/model';
import { useAppState } from '@/store/hooks';
import { NameField } from '@/features/forms/NameField';
import { StepPage, type StepProps } from './StepPage';
import { validateGoalDraft } from './useOnboardingForm';

const UNIT_SEGMENTS = (['ml', 'oz'] as const).map((value) => ({
  value,
  label: UNIT_LABELS[value],
}));

export function IdentityStep({ form, position, onNext }: StepProps): ReactNode {
  const locale = useAppState((state) => state.locale);
  const name = useController({ control: form.control, name: 'name' });
  const unitField = useController({ control: form.control, name: 'unit' }).field;

  function changeUnit(unit: Unit): void {
    unitField.onChange(unit);
    // A refused goal has no amount to convert, so its text is read in the new unit.
    const goal = form.getValues('goal');
    if (!validateGoalDraft(goal, locale).isValid) {
      form.setValue('goal', { ...goal, unit });
      form.clearErrors('goal');
    }
  }

  async function submitStep(): Promise<void> {
    if (await form.trigger('name')) onNext();
  }

  return (
    <StepPage
      position={position}
      title="About you"
      sentence="You can change both of these later."
      actions={<Button label="Continue" onPress={submitStep} />}
    >
      <Card>
        <NameField
          value={name.field.value}
          error={name.fieldState.error?.message}
          onChangeText={name.field.onChange}
        />
        <FormRow label="Unit">
          <SegmentedControl
            label="Unit"
            options={UNIT_SEGMENTS}
            value={unitField.value}
            onChange={changeUnit}
          />
        </FormRow>
      </Card>
    </StepPage>
  );
}
