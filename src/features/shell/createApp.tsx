import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';
import type { Controls } from '@/components/controls';
import type { Services } from '@/services/services';
import { startRuntime } from '@/store/lifecycle';
import { createRuntime } from '@/store/runtime';
import { AppProviders } from './AppProviders';
import { ROUTES } from './routes';

/** Starts the runtime at once, so the database opens while React mounts, or without React. */
export function createApp(services: Services, controls: Controls): ComponentType {
  const runtime = createRuntime(services);
  void startRuntime(runtime);
  void preventAutoHideAsync();

  return function App(): ReactNode {
    return (
      <AppProviders runtime={runtime} controls={controls}>
        <ExpoRoot context={ROUTES} />
      </AppProviders>
    );
  };
}
