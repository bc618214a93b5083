import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
// Metro would bundle every locale of the version 4 API, which is several times the size.
import { z } from 'zod/v3';
import type { Validation } from '@/domain/model';

/** Long enough that typing "250" does not flash an error for "2". Save shows errors at once. */
const TYPING_ERROR_DELAY_MS = 700;

/** Adapts a domain validation function to a zod schema. */
export function createFieldSchema<Input, Output>(
  validate: (input: Input) => Validation<Output>,
): z.ZodType<Output, z.ZodTypeDef, Input> {
  return z.custom<Input>().transform((input, context) => {
    const result = validate(input);
    if (result.isValid) return result.value;
    context.addIssue({ code: 'custom', message: result.message });
    return z.NEVER;
  });
}

export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
  defaultValues: NoInfer<Input>,
): UseFormReturn<Input, unknown, Output> {
  return useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
    mode: 'onChange',
    delayError: TYPING_ERROR_DELAY_MS,
  });
}
