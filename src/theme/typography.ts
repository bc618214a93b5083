import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { StyleSheet, type TextStyle } from 'react-native';
import { MAX_FONT_SCALE } from './metrics';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold };

const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';

interface TypeStyle {
  font: TextStyle;
  /** Separate from `font`, because inputs and nested text must not set a line height. */
  line: TextStyle;
  maxFontScale: number;
}

function createTypeStyle(
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  maxFontScale = MAX_FONT_SCALE,
): TypeStyle {
  const letterSpacing = fontSize * (fontSize >= 24 ? -0.028 : -0.018);
  const styles = StyleSheet.create({
    font: { fontFamily, fontSize, letterSpacing },
    line: { lineHeight },
  });
  return { ...styles, maxFontScale };
}

/** Text that is already large grows less with the system font size, as on both platforms. */
export const TYPE_SCALE = {
  amount: createTypeStyle(SEMIBOLD, 52, 64, 1),
  title: createTypeStyle(SEMIBOLD, 40, 48, 1.1),
  figure: createTypeStyle(SEMIBOLD, 36, 42, 1.2),
  tileFigure: createTypeStyle(SEMIBOLD, 28, 34, 1.4),
  heading: createTypeStyle(SEMIBOLD, 24, 29, 1.5),
  subheading: createTypeStyle(SEMIBOLD, 20, 25, 1.7),
  body: createTypeStyle(REGULAR, 17, 25),
  rowTitle: createTypeStyle(SEMIBOLD, 17, 22),
  label: createTypeStyle(SEMIBOLD, 14, 20),
  caption: createTypeStyle(REGULAR, 14, 20),
  smallLabel: createTypeStyle(SEMIBOLD, 12, 16),
  finePrint: createTypeStyle(REGULAR, 12, 16),
};

export type TextVariant = keyof typeof TYPE_SCALE;

/** The approximate width of a number or short label in the semibold font, without measuring it. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const narrowCount = text.match(/[ .,/fil]/g)?.length ?? 0;
  return fontSize * (0.62 * (text.length - narrowCount) + 0.28 * narrowCount);
}
