import type { ComponentProps, ReactNode, Ref } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/styles';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '@/theme/typography';

interface TextProps extends ComponentProps<typeof NativeText> {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives all digits one width, so a changing number does not shift. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        TEXT_STYLES[variant],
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
