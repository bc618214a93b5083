// Installs the loader behind `import()`. Inline requires would otherwise evaluate it too late.
import 'expo';
import { loadAsync as loadFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, lazy, type ReactNode } from 'react';
import type { Controls } from '@/components/controls';
import { ICON_FONT_ASSETS } from '@/components/Icon';
import type { Services } from '@/services/services';
import { startRuntime } from '@/store/lifecycle';
import { createRuntime } from '@/store/runtime';
import { FONT_ASSETS } from '@/theme/typography';

/** Starts the runtime at once, so that it also works in a background launch without React. */
export function createApp(services: Services, controls: Controls): ComponentType {
  void preventAutoHideAsync();
  // The preview fetches this as a second script while its database opens. A phone has it bundled.
  const rootModule = import('./AppRoot');
  const runtime = createRuntime(services);
  void startRuntime(runtime);
  // Text falls back to the system font if a font file cannot be read.
  const fontsLoaded = loadFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS }).catch(() => undefined);

  const AppRoot = lazy(async () => {
    await fontsLoaded;
    return { default: (await rootModule).AppRoot };
  });
  return function App(): ReactNode {
    return <AppRoot runtime={runtime} controls={controls} />;
  };
}
