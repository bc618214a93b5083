import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useAppState, useRuntime } from '@/store/hooks';
import { PALETTES } from '@/theme/palettes';
import { ColorSchemeContext } from '@/theme/styles';

export function ColorSchemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { device } = useRuntime();
  const appearance = useAppState((state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useLayoutEffect(() => {
    device.applyAppearance(appearance, PALETTES[scheme].page);
  }, [device, appearance, scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
