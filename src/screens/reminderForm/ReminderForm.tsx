import { router } from 'expo-router';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { BackHeader } from '@/components/BackHeader';
import { Card, ListCard } from '@/components/Card';
import { FormActions } from '@/components/FormActions';
import { FormRow } from '@/components/FormRow';
import { FormPage } from '@/components/Page';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import type { ReminderValues } from '@/domain/model';
import { DEFAULT_REMINDER_LABEL, formatDuration } from '@/domain/reminders/descriptions';
import { SNOOZE_MINUTES } from '@/domain/reminders/schedule';
import { offerExactAlarms } from '@/features/reminders/offerExactAlarms';
import { InlineToast } from '@/features/toast/InlineToast';
import { useRuntime } from '@/store/hooks';
import { addReminder, deleteReminder, updateReminder } from '@/store/reminders/edits';
import { CARD_PADDING, GRID_MAX_FONT_SCALE, SPACING } from '@/theme/metrics';
import { DiscardGuard } from '@/features/forms/DiscardGuard';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useSubmitOnce } from '@/features/forms/useSubmitOnce';
import { AdvanceAlertRow } from './AdvanceAlertRow';
import { createReminderFields, REMINDER_SCHEMA } from './reminderSchema';
import { ScheduleFields } from './ScheduleFields';

const KIND_OPTIONS = [
  { value: 'fixed', label: 'Fixed time' },
  { value: 'interval', label: 'Interval' },
] as const;
const SNOOZE_OPTIONS = SNOOZE_MINUTES.map((value) => ({ value, label: formatDuration(value) }));

type Outcome = 'saved' | 'deleted';

interface ReminderFormProps {
  /** The reminder to edit. Without one, the form adds a reminder. */
  reminderId: string | undefined;
  initialValues: ReminderValues;
}

export function ReminderForm({ reminderId, initialValues }: ReminderFormProps): ReactNode {
  const runtime = useRuntime();
  const scrollRef = useRef<ScrollView>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const submitOnce = useSubmitOnce();

  const { control, handleSubmit, formState } = useSchemaForm(
    REMINDER_SCHEMA,
    createReminderFields(initialValues),
  );
  const kind = useController({ control, name: 'schedule.kind' }).field;
  const label = useController({ control, name: 'label' });
  const snoozeMin = useController({ control, name: 'snoozeMin' }).field;

  // An effect, so that the discard guard is off before the navigation starts.
  useEffect(() => {
    if (outcome !== null) returnToList();
    if (outcome === 'saved') offerExactAlarms(runtime);
  }, [outcome, runtime]);

  function submitAction(action: () => Promise<boolean>, successOutcome: Outcome): Promise<void> {
    return submitOnce(async () => {
      const isSuccessful = await action();
      if (isSuccessful) setOutcome(successOutcome);
      return isSuccessful;
    });
  }

  const saveReminder = (): Promise<void> =>
    handleSubmit(
      (values) =>
        submitAction(
          () =>
            reminderId ? updateReminder(runtime, reminderId, values) : addReminder(runtime, values),
          'saved',
        ),
      // Every field that can be invalid is in the first card.
      () => scrollRef.current?.scrollTo({ y: 0 }),
    )();
  const removeReminder = reminderId
    ? () => submitAction(() => deleteReminder(runtime, reminderId), 'deleted')
    : undefined;

  return (
    <FormPage
      scrollRef={scrollRef}
      header={
        <BackHeader onBack={returnToList}>
          <Text
            role="heading"
            variant="subheading"
            isCentered
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          >
            {reminderId ? 'Edit reminder' : 'New reminder'}
          </Text>
        </BackHeader>
      }
      footer={
        <>
          <InlineToast />
          <FormActions onSave={saveReminder} onDelete={removeReminder} />
        </>
      }
    >
      <DiscardGuard hasChanges={formState.isDirty && outcome === null} />
      <SegmentedControl
        label="Type"
        options={KIND_OPTIONS}
        value={kind.value}
        onChange={kind.onChange}
      />
      <Card>
        <TextField
          label="Label"
          placeholder={DEFAULT_REMINDER_LABEL}
          value={label.field.value}
          error={label.fieldState.error?.message}
          onChangeText={label.field.onChange}
        />
        <ScheduleFields control={control} />
      </Card>
      <ListCard>
        <AdvanceAlertRow control={control} />
        <View style={styles.snooze}>
          <FormRow label="Snooze length">
            <SegmentedControl
              label="Snooze length"
              options={SNOOZE_OPTIONS}
              value={snoozeMin.value}
              onChange={snoozeMin.onChange}
            />
          </FormRow>
        </View>
      </ListCard>
    </FormPage>
  );
}

function returnToList(): void {
  router.dismissTo('/reminders');
}

const styles = StyleSheet.create({ snooze: { padding: CARD_PADDING, paddingTop: SPACING.md } });
