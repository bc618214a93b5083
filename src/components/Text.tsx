import { type ComponentProps, type ReactNode, type Ref, use } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextStyle } from 'react-native';
import type { ColorName } from '@/theme/palettes';
import { FontScaleContext, usePalette } from '@/theme/styles';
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
  const fontScale = use(FontScaleContext);
  const typeStyle = TYPE_SCALE[variant];
  const maxFontScale = props.maxFontSizeMultiplier ?? typeStyle.maxFontScale;
  const textStyle = [
    typeStyle.font,
    !isInline && typeStyle.line,
    { color: palette[color] },
    isCentered && styles.centered,
    isTabular && styles.tabular,
    style,
  ];

  // Android applies `maxFontSizeMultiplier` to the font size, but not to the line height.
  const exceedsLimit = Platform.OS === 'android' && fontScale > maxFontScale;
  if (exceedsLimit && props.allowFontScaling !== false) {
    const scaledStyle = scaleTextStyle(StyleSheet.flatten(textStyle), maxFontScale);
    return <NativeText {...props} allowFontScaling={false} style={scaledStyle} />;
  }
  return <NativeText {...props} maxFontSizeMultiplier={maxFontScale} style={textStyle} />;
}

function scaleTextStyle(style: TextStyle, scale: number): TextStyle {
  const { fontSize, lineHeight, letterSpacing } = style;
  return {
    ...style,
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
    letterSpacing: letterSpacing && letterSpacing * scale,
  };
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
