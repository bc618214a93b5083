import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { type Controls, ControlsContext } from '@/components/controls';
import { RuntimeContext } from '@/store/hooks';
import type { Runtime } from '@/store/runtime';
import { PALETTES } from '@/theme/palettes';
import { ColorSchemeContext } from '@/theme/styles';
import { ROUTES } from './routes';

interface AppRootProps {
  runtime: Runtime;
  controls: Controls;
}

export function AppRoot({ runtime, controls }: AppRootProps): ReactNode {
  const appearance = useStore(runtime.store, (state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useLayoutEffect(() => {
    runtime.device.applyAppearance(appearance, PALETTES[scheme].page);
  }, [runtime, appearance, scheme]);

  return (
    <RuntimeContext value={runtime}>
      <ControlsContext value={controls}>
        <ColorSchemeContext value={scheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <GestureHandlerRootView>
            <ExpoRoot context={ROUTES} />
          </GestureHandlerRootView>
        </ColorSchemeContext>
      </ControlsContext>
    </RuntimeContext>
  );
}
