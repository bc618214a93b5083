import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatClockTime } from '@/domain/dateFormat';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { useSubmitOnce } from '@/features/forms/useSubmitOnce';
import { offerExactAlarms } from '@/features/reminders/offerExactAlarms';
import { REMINDER_TEMPLATES } from '@/features/reminders/templates';
import { useDisplayFormat, useRuntime } from '@/store/hooks';
import { completeOnboarding } from '@/store/onboarding';
import { SPACING } from '@/theme/metrics';
import { AVATAR_COLORS } from '@/theme/palettes';
import { StepPage, type StepProps } from './StepPage';
import { TemplateOptions } from './TemplateOptions';

export function NotificationStep({ form, position }: StepProps): ReactNode {
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const { value: templateIndex, onChange: selectTemplate } = useController({
    control: form.control,
    name: 'templateIndex',
  }).field;
  const firstReminder =
    templateIndex === null ? undefined : REMINDER_TEMPLATES[templateIndex]?.values;
  const submitOnce = useSubmitOnce(() => {
    if (firstReminder) offerExactAlarms(runtime);
  });
  const quietStart = formatClockTime(DEFAULT_SETTINGS.quietStart, format);
  const quietEnd = formatClockTime(DEFAULT_SETTINGS.quietEnd, format);

  function finishSetup(shouldRequestPermission: boolean): Promise<void> {
    return form.handleSubmit(({ name, unit, presetUnit, goal }) =>
      submitOnce(() =>
        completeOnboarding(runtime, {
          name,
          unit,
          presetUnit,
          goalMl: goal,
          avatarColor: AVATAR_COLORS.Blue,
          firstReminder,
          shouldRequestPermission,
        }),
      ),
    )();
  }

  return (
    <StepPage
      position={position}
      title="Reminders"
      sentence="When would you like a nudge? You can change this at any time."
      actions={
        <>
          <Button label="Skip" variant="plain" onPress={() => finishSetup(false)} />
          <Button label="Allow notifications" onPress={() => finishSetup(true)} />
        </>
      }
    >
      <TemplateOptions value={templateIndex} onChange={selectTemplate} />
      <View style={styles.note}>
        <Icon name="moon-outline" size={16} color="secondaryText" />
        <Text variant="caption" color="secondaryText" style={styles.noteText}>
          {`Quiet from ${quietStart} to ${quietEnd}`}
        </Text>
      </View>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  noteText: { flexShrink: 1 },
});
