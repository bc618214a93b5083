import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod/v3';
import { FormActions } from '@/components/FormActions';
import { type AmountDraft, createAmountDraft, validateAmountDraft } from '@/domain/amountInput';
import { ENTRY_LIMITS } from '@/domain/amounts';
import { describeDay } from '@/domain/dateFormat';
import { getDayKey } from '@/domain/days';
import type { Validation } from '@/domain/model';
import { getDefaultAmount } from '@/domain/preferredAmounts';
import { resolveTimeDraft, type TimeDraft, validateTimeDraft } from '@/domain/timeInput';
import { useCurrentMinute } from '@/features/clock/useCurrentMinute';
import { AmountField } from '@/features/forms/AmountField';
import { createFieldSchema, useSchemaForm } from '@/features/forms/useSchemaForm';
import { useSubmitOnce } from '@/features/forms/useSubmitOnce';
import { Sheet } from '@/features/sheet/Sheet';
import { useSheet } from '@/features/sheet/useSheet';
import type { EntryFormSetup } from '@/queries/entries';
import { addEntry, deleteEntry, updateEntry } from '@/store/entries';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { selectAmountUsage } from '@/store/selectors';
import { DayTotalPreview } from './DayTotalPreview';
import { EntryTimeError } from './EntryTimeError';
import { EntryTimeField } from './EntryTimeField';
import { PreferredAmounts } from './PreferredAmounts';

interface EntryFormProps {
  setup: EntryFormSetup;
  initialAmountMl: number | undefined;
}

export function EntryForm({ setup, initialAmountMl }: EntryFormProps): ReactNode {
  const { entry, earliestDay } = setup;
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const now = useCurrentMinute();
  const today = useAppState((state) => state.today);
  const defaultAmountMl = useAppState((state) =>
    getDefaultAmount(selectAmountUsage(state), format.unit),
  );
  const sheet = useSheet();
  const submitOnce = useSubmitOnce(sheet.closeSheet);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const validateAmount = (draft: AmountDraft): Validation<number> =>
    validateAmountDraft(draft, ENTRY_LIMITS, format);
  const { control, handleSubmit } = useSchemaForm(
    z.object({
      amount: createFieldSchema(validateAmount),
      time: createFieldSchema((draft: TimeDraft) =>
        validateTimeDraft(draft, new Date(), earliestDay),
      ),
    }),
    {
      amount: createAmountDraft(entry?.amountMl ?? initialAmountMl ?? defaultAmountMl, format),
      time: setup.time,
    },
  );
  const amount = useController({ control, name: 'amount' });
  const time = useController({ control, name: 'time' });

  const amountResult = validateAmount(amount.field.value);
  const draftAmountMl = amountResult.isValid ? amountResult.value : null;
  const draftLoggedAt = resolveTimeDraft(time.field.value, now);
  const draftDay = getDayKey(draftLoggedAt);
  const timeError = time.fieldState.error?.message;
  const addTitle =
    draftDay === today ? 'Add water' : `Add to ${describeDay(draftDay, today, format)}`;

  function submitChange(commitChange: () => Promise<boolean>): Promise<void> {
    return submitOnce(async () => {
      setIsSubmitted(true);
      const isStored = await commitChange();
      setIsSubmitted(isStored);
      return isStored;
    });
  }

  const handleSave = handleSubmit(({ amount: amountMl, time: loggedAt }) =>
    submitChange(() =>
      entry
        ? updateEntry(runtime, entry, { amountMl, loggedAt })
        : addEntry(runtime, amountMl, loggedAt),
    ),
  );
  const handleDelete = entry ? () => submitChange(() => deleteEntry(runtime, entry)) : undefined;

  return (
    <Sheet
      controller={sheet}
      title={entry ? 'Edit drink' : addTitle}
      footer={
        <>
          {/* Pinned, because the space below the time fields can be scrolled out of view. */}
          {timeError !== undefined && (
            <EntryTimeError
              message={timeError}
              draft={time.field.value}
              onChange={time.field.onChange}
            />
          )}
          <FormActions onSave={handleSave} onDelete={handleDelete} />
        </>
      }
    >
      <AmountField
        testID="entry-amount"
        label="Amount"
        inputRef={(input) => amount.field.ref(input)}
        draft={amount.field.value}
        limits={ENTRY_LIMITS}
        format={format}
        error={amount.fieldState.error?.message}
        onChange={amount.field.onChange}
      >
        <DayTotalPreview
          dayKey={draftDay}
          amountMl={draftAmountMl}
          editedEntry={entry}
          isSubmitted={isSubmitted}
        />
      </AmountField>
      <PreferredAmounts
        selectedMl={draftAmountMl}
        onSelect={(amountMl) => amount.field.onChange(createAmountDraft(amountMl, format))}
      />
      <EntryTimeField
        draft={time.field.value}
        loggedAt={draftLoggedAt}
        earliestDay={earliestDay}
        onChange={time.field.onChange}
      />
    </Sheet>
  );
}
