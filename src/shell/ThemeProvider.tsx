import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { useAppState, useRuntime } from '@/store/hooks';
import { PALETTES } from '@/theme/palettes';
import { ColorSchemeContext, FontScaleContext } from '@/theme/styles';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { device } = useRuntime();
  const appearance = useAppState((state) => state.settings.appearance);
  const { fontScale } = useWindowDimensions();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useLayoutEffect(() => {
    device.applyAppearance(appearance, PALETTES[scheme].page);
  }, [device, appearance, scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <FontScaleContext value={fontScale}>{children}</FontScaleContext>
    </ColorSchemeContext>
  );
}
