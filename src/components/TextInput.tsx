import { type ReactNode, use } from 'react';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps } from 'react-native';
import { usePalette } from '@/theme/styles';
import { type TextVariant, TYPE_SCALE } from '@/theme/typography';
import { useControls } from './controls';
import { SheetPhaseContext } from './sheet/SheetHost';

/** A frameless input that works on a page and in a sheet. The caller draws the focus state. */
export function TextInput({
  variant,
  style,
  ...props
}: TextInputProps & { variant: TextVariant }): ReactNode {
  const palette = usePalette();
  const { SheetTextInput } = useControls();
  const isInSheet = use(SheetPhaseContext) !== null;
  const Input = isInSheet ? SheetTextInput : NativeTextInput;
  const { font, maxFontScale } = TYPE_SCALE[variant];
  return (
    <Input
      returnKeyType="done"
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={palette.secondaryText}
      {...props}
      style={[styles.input, font, { color: palette.text }, style]}
    />
  );
}

const styles = StyleSheet.create({ input: { outlineStyle: 'solid', outlineWidth: 0 } });
