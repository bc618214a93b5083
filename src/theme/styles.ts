import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorScheme, type Palette, PALETTES } from './palettes';

export const ColorSchemeContext = createContext<ColorScheme>('light');
/** For `Text`, which is too common to subscribe to the window's dimensions itself. */
export const FontScaleContext = createContext(1);

export function usePalette(): Palette {
  return PALETTES[use(ColorSchemeContext)];
}

/** Returns a hook for styles that depend on the palette. They are built once for each scheme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const cache: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (scheme: ColorScheme): Styles =>
    (cache[scheme] ??= StyleSheet.create(buildStyles(PALETTES[scheme])));

  return function useStyles() {
    return getStyles(use(ColorSchemeContext));
  };
}
