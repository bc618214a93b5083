import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { StyleSheet, type TextStyle } from 'react-native';

export const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold };

const REGULAR = 'Inter_400Regular';
const SEMIBOLD = 'Inter_600SemiBold';

function createTextStyle(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  const tracking = fontSize >= 24 ? -0.028 : -0.018;
  return { fontFamily, fontSize, lineHeight, letterSpacing: fontSize * tracking };
}

export const TEXT_STYLES = StyleSheet.create({
  amount: createTextStyle(SEMIBOLD, 56, 68),
  title: createTextStyle(SEMIBOLD, 40, 48),
  figure: createTextStyle(SEMIBOLD, 36, 42),
  tileFigure: createTextStyle(SEMIBOLD, 28, 34),
  heading: createTextStyle(SEMIBOLD, 24, 29),
  subheading: createTextStyle(SEMIBOLD, 20, 25),
  body: createTextStyle(REGULAR, 17, 25),
  rowTitle: createTextStyle(SEMIBOLD, 17, 22),
  label: createTextStyle(SEMIBOLD, 14, 20),
  caption: createTextStyle(REGULAR, 14, 20),
  smallLabel: createTextStyle(SEMIBOLD, 12, 16),
  finePrint: createTextStyle(REGULAR, 12, 16),
});

export type TextVariant = keyof typeof TEXT_STYLES;

const DEFAULT_MAX_FONT_SCALE = 2;

/** Text that is already large grows less, as in both platforms' own type scales. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  amount: 1,
  title: 1.1,
  figure: 1.2,
  tileFigure: 1.4,
  heading: 1.5,
  subheading: 1.7,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE;
}
