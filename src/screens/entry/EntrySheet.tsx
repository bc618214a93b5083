import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod/v3';
import { FormActions } from '@/components/FormActions';
import { ErrorText } from '@/components/FormRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useSheetActions } from '@/components/sheet/SheetHost';
import {
  type AmountDraft,
  createAmountDraft,
  type ParsedAmount,
  validateAmountDraft,
} from '@/domain/amountInput';
import { ENTRY_LIMITS } from '@/domain/amounts';
import { getDayKey, toClockTime, toDayKey } from '@/domain/days';
import type { DayKey, Validation, WaterEntry } from '@/domain/model';
import { getDefaultAmount } from '@/domain/preferredAmounts';
import { resolveTimeDraft, type TimeDraft, validateTimeDraft } from '@/domain/timeInput';
import { deleteEntry, addEntry, updateEntry } from '@/store/entries';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { useCurrentMinute } from '@/features/clock/useCurrentMinute';
import { AmountField } from '@/features/forms/AmountField';
import { createFieldSchema, useSchemaForm } from '@/features/forms/useSchemaForm';
import { useSubmitOnce } from '@/features/forms/useSubmitOnce';
import { DayTotalPreview } from './DayTotalPreview';
import { EntryTimeField } from './EntryTimeField';
import { PreferredAmounts } from './PreferredAmounts';

interface EntrySheetProps {
  /** The entry to edit. Without one, the sheet adds a drink. */
  entry?: WaterEntry;
  initialAmountMl?: number;
  initialDay?: DayKey;
}

export function EntrySheet({ entry, initialAmountMl, initialDay }: EntrySheetProps): ReactNode {
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const now = useCurrentMinute();
  const defaultAmountMl = useAppState((state) => getDefaultAmount(state.amountUsage, format.unit));
  const submitOnce = useSubmitOnce(useSheetActions().closeSheet);

  const validateAmount = (draft: AmountDraft): Validation<ParsedAmount> =>
    validateAmountDraft(draft, ENTRY_LIMITS, format);
  const { control, handleSubmit } = useSchemaForm(
    z.object({
      amount: createFieldSchema(validateAmount),
      time: createFieldSchema((draft: TimeDraft) => validateTimeDraft(draft, new Date())),
    }),
    {
      amount: createAmountDraft(entry?.amountMl ?? initialAmountMl ?? defaultAmountMl, format),
      time: createInitialTime(entry, initialDay, now),
    },
  );
  const amount = useController({ control, name: 'amount' });
  const time = useController({ control, name: 'time' });

  const amountResult = validateAmount(amount.field.value);
  const draftAmountMl = amountResult.isValid ? amountResult.value.amountMl : null;
  const draftLoggedAt = resolveTimeDraft(time.field.value, now);
  const timeError = time.fieldState.error?.message;

  const saveEntry = handleSubmit(({ amount: { amountMl }, time: loggedAt }) =>
    submitOnce(() =>
      entry
        ? updateEntry(runtime, entry, { amountMl, loggedAt })
        : addEntry(runtime, amountMl, loggedAt),
    ),
  );
  const handleDelete = entry && (() => submitOnce(() => deleteEntry(runtime, entry)));

  return (
    <Sheet
      title={entry ? 'Edit drink' : 'Add water'}
      footer={
        <>
          {/* Pinned, because the space below the time fields can be scrolled out of view. */}
          {timeError !== undefined && <ErrorText message={timeError} />}
          <FormActions onSave={saveEntry} onDelete={handleDelete} />
        </>
      }
    >
      <AmountField
        testID="entry-amount"
        label="Amount"
        draft={amount.field.value}
        limits={ENTRY_LIMITS}
        format={format}
        error={amount.fieldState.error?.message}
        onChange={amount.field.onChange}
      >
        <DayTotalPreview
          dayKey={getDayKey(draftLoggedAt)}
          amountMl={draftAmountMl}
          editedEntryId={entry?.id}
        />
      </AmountField>
      <PreferredAmounts
        selectedMl={draftAmountMl}
        onSelect={(amountMl) => amount.field.onChange(createAmountDraft(amountMl, format))}
      />
      <EntryTimeField
        draft={time.field.value}
        loggedAt={draftLoggedAt}
        onChange={time.field.onChange}
      />
    </Sheet>
  );
}

function createInitialTime(
  entry: WaterEntry | undefined,
  dayKey: DayKey | undefined,
  now: Date,
): TimeDraft {
  if (entry) return { kind: 'stored', loggedAt: entry.loggedAt };
  if (dayKey && dayKey !== toDayKey(now)) {
    return { kind: 'picked', dayKey, clockTime: toClockTime(now) };
  }
  return { kind: 'relative', minutesAgo: 0 };
}
