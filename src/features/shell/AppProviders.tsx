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

interface AppProvidersProps {
  runtime: Runtime;
  controls: Controls;
  children: ReactNode;
}

export function AppProviders({ runtime, controls, children }: AppProvidersProps): ReactNode {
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
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </ColorSchemeContext>
      </ControlsContext>
    </RuntimeContext>
  );
}
