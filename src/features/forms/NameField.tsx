import type { ReactNode } from 'react';
import { TextField } from '@/components/TextField';
import { validateName } from '@/domain/text';
import { createFieldSchema } from './useSchemaForm';

/** A blank name is stored as `null`. */
export const NAME_SCHEMA = createFieldSchema(validateName).transform((name) => name || null);

interface NameFieldProps {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
}

export function NameField(props: NameFieldProps): ReactNode {
  return (
    <TextField
      {...props}
      label="Name"
      placeholder="Optional"
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
    />
  );
}
