import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, type RefCallback, use } from 'react';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps } from 'react-native';
import { usePalette } from '@/theme/styles';
import { type TextVariant, TYPE_SCALE } from '@/theme/typography';
import { useControls } from './controls';

/** Longer than any accepted value, so a huge paste is cut and then refused with a message. */
const MAX_TEXT_LENGTH = 1000;

export const IsInSheetContext = createContext(false);

/** A frameless input that works on a page and in a sheet. The caller draws the focus state. */
export function TextInput({
  variant,
  style,
  ...props
}: TextInputProps & { variant: TextVariant; ref?: RefCallback<unknown> }): ReactNode {
  const palette = usePalette();
  const { SheetTextInput = BottomSheetTextInput } = useControls();
  const isInSheet = use(IsInSheetContext);
  const Input = isInSheet ? SheetTextInput : NativeTextInput;
  const { font, maxFontScale } = TYPE_SCALE[variant];
  return (
    <Input
      returnKeyType="done"
      maxLength={MAX_TEXT_LENGTH}
      maxFontSizeMultiplier={maxFontScale}
      placeholderTextColor={palette.secondaryText}
      {...props}
      style={[styles.input, font, { color: palette.text }, style]}
    />
  );
}

const styles = StyleSheet.create({ input: { outlineStyle: 'solid', outlineWidth: 0 } });
