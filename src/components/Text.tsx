import type { ComponentProps, ReactNode, Ref } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/styles';
import { type TextVariant, TYPE_SCALE } from '@/theme/typography';

interface TextProps extends ComponentProps<typeof NativeText> {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, so a changing number does not shift. */
  isTabular?: boolean;
  /** For text nested in larger text, whose line height it must not override. */
  isInline?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  isInline,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  const typeStyle = TYPE_SCALE[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={typeStyle.maxFontScale}
      {...props}
      style={[
        typeStyle.font,
        !isInline && typeStyle.line,
        { color: palette[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
