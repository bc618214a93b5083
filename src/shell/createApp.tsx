import { loadAsync as loadFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, type ReactNode, use } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { type Controls, ControlsContext } from '@/components/controls';
import { ICON_FONT_ASSETS } from '@/components/Icon';
import type { Services } from '@/services/services';
import { scheduleBackups } from '@/store/backups';
import { RuntimeContext } from '@/store/hooks';
import { startRuntime } from '@/store/lifecycle';
import { createRuntime } from '@/store/runtime';
import { FONT_ASSETS } from '@/theme/typography';
import { ROUTES } from './routes';
import { ThemeProvider } from './ThemeProvider';

/** Starts the runtime at once, so that it also works in a background launch without React. */
export function createApp(services: Services, controls: Controls): ComponentType {
  void preventAutoHideAsync();
  const runtime = createRuntime(services);
  void startRuntime(runtime);
  scheduleBackups(runtime);
  // Text falls back to the system font if a font file cannot be read.
  const fontsLoaded = loadFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS }).catch((error) =>
    services.logger.logError('loadFonts', error),
  );

  // `App` must hold no state: rendering `ExpoRoot` again remounts every screen.
  return function App(): ReactNode {
    use(fontsLoaded);
    return (
      <RuntimeContext value={runtime}>
        <ControlsContext value={controls}>
          <ThemeProvider>
            <GestureHandlerRootView>
              <ExpoRoot context={ROUTES} />
            </GestureHandlerRootView>
          </ThemeProvider>
        </ControlsContext>
      </RuntimeContext>
    );
  };
}
