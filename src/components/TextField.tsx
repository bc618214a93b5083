import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FIELD_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook, usePalette } from '@/theme/styles';
import { getMaxFontScale, TEXT_STYLES } from '@/theme/typography';
import { useControls } from './controls';
import { FormRow } from './FormRow';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  isInSheet?: boolean;
}

export function TextField({ label, error, isInSheet, ...inputProps }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { SheetTextInput } = useControls();
  const [isFocused, setIsFocused] = useState(false);
  const Input = isInSheet ? SheetTextInput : TextInput;
  return (
    <FormRow label={label} error={error}>
      <Input
        aria-label={label}
        returnKeyType="done"
        placeholderTextColor={palette.secondaryText}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, error !== undefined && styles.invalid]}
      />
    </FormRow>
  );
}

const useStyles = createStyleHook((palette) => ({
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: {
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: SPACING.lg - 2,
    borderRadius: RADIUS.field,
    borderWidth: 2,
    borderColor: palette.field,
    backgroundColor: palette.field,
    color: palette.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
}));
