import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod/v3';
import { FormActions } from '@/components/FormActions';
import { Sheet } from '../sheet/Sheet';
import { type AmountDraft, createAmountDraft } from '@/domain/amountInput';
import type { AmountLimits } from '@/domain/amounts';
import type { Validation } from '@/domain/model';
import { useDisplayFormat } from '@/store/hooks';
import { useSheet } from '../sheet/useSheet';
import { AmountField, AmountHint } from './AmountField';
import { createFieldSchema, useSchemaForm } from './useSchemaForm';
import { useSubmitOnce } from './useSubmitOnce';

interface AmountSheetProps {
  title: string;
  hint: string;
  initialMl: number;
  limits: AmountLimits;
  validate: (draft: AmountDraft) => Validation<number>;
  /** Resolves to whether it was stored. */
  onSave: (amountMl: number) => Promise<boolean>;
}

/** A sheet whose only field is an amount. */
export function AmountSheet({
  title,
  hint,
  initialMl,
  limits,
  validate,
  onSave,
}: AmountSheetProps): ReactNode {
  const format = useDisplayFormat();
  const sheet = useSheet();
  const submitOnce = useSubmitOnce(sheet.closeSheet);
  const { control, handleSubmit } = useSchemaForm(
    z.object({ amount: createFieldSchema(validate) }),
    {
      amount: createAmountDraft(initialMl, format),
    },
  );
  const { field, fieldState } = useController({ control, name: 'amount' });
  const saveAmount = handleSubmit(({ amount }) => submitOnce(() => onSave(amount)));

  return (
    <Sheet controller={sheet} title={title} footer={<FormActions onSave={saveAmount} />}>
      <AmountField
        label={title}
        draft={field.value}
        limits={limits}
        format={format}
        error={fieldState.error?.message}
        onChange={field.onChange}
      >
        <AmountHint text={hint} />
      </AmountField>
    </Sheet>
  );
}
