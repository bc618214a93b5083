import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { TouchGuard } from '@/components/TouchGuard';
import { useAppState } from '@/store/hooks';
import { usePalette } from '@/theme/styles';
import { LoadFailureScreen } from '@/screens/errors/LoadFailureScreen';
import { SHEET_ROUTE_NAMES } from './sheetRoutes';

/** `Sheet` draws its own scrim and animates itself. */
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  gestureEnabled: false,
} as const;

export function RootLayout(): ReactNode {
  const loadStatus = useAppState((state) => state.loadStatus);
  const isLoading = loadStatus === 'loading';

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <>
      {loadStatus === 'ready' ? <RootStack /> : <LoadFailureScreen failure={loadStatus} />}
      <TouchGuard />
    </>
  );
}

function RootStack(): ReactNode {
  const hasProfile = useAppState((state) => state.profile !== null);
  const backgroundColor = usePalette().page;
  // iOS shows the theme's background around pages during a transition.
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: backgroundColor },
  };
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={hasProfile}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="reminder" />
          {SHEET_ROUTE_NAMES.map((name) => (
            <Stack.Screen key={name} name={name} options={SHEET_OPTIONS} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!hasProfile}>
          <Stack.Screen name="(onboarding)/welcome" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
