import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormRow } from '@/components/FormRow';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { UNIT_LABELS, UNITS, US_OUNCES_NOTE } from '@/domain/amounts';
import type { Unit } from '@/domain/model';
import { QuickAmountPresetField } from '@/features/forms/QuickAmountPresetField';
import { useAppState } from '@/store/hooks';
import { NameField } from '@/features/forms/NameField';
import { StepPage, type StepProps } from './StepPage';
import { validateGoalDraft } from './useOnboardingForm';

const UNIT_SEGMENTS = UNITS.map((value) => ({
  value,
  label: UNIT_LABELS[value],
}));

export function IdentityStep({ form, position, onNext }: StepProps): ReactNode {
  const locale = useAppState((state) => state.locale);
  const name = useController({ control: form.control, name: 'name' });
  const unitField = useController({ control: form.control, name: 'unit' }).field;
  const presetField = useController({ control: form.control, name: 'presetUnit' }).field;

  function changeUnit(unit: Unit): void {
    unitField.onChange(unit);
    if (unit === 'ml') presetField.onChange('ml');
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
      sentence="You can change all of this later."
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
          {unitField.value === 'oz' && (
            <Text variant="caption" color="secondaryText">
              {US_OUNCES_NOTE}
            </Text>
          )}
        </FormRow>
        {unitField.value === 'oz' && (
          <QuickAmountPresetField
            format={{ ...locale, unit: 'oz' }}
            value={presetField.value}
            onChange={presetField.onChange}
          />
        )}
      </Card>
    </StepPage>
  );
}
