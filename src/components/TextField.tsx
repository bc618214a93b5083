import { type ReactNode, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { FIELD_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { FormRow } from './FormRow';
import { TextInput } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
}

export function TextField({ label, error, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormRow label={label} error={error}>
      <TextInput
        variant="body"
        aria-label={label}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, error !== undefined && styles.invalid]}
      />
    </FormRow>
  );
}

const useStyles = createStyleHook((palette) => ({
  input: {
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: palette.field,
    backgroundColor: palette.field,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
}));
