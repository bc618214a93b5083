import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { MessagePage } from '@/components/MessagePage';
import { useRuntime } from '@/store/hooks';
import { checkForDamage } from '@/store/loading';

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const runtime = useRuntime();

  // A garbled row can break a render without failing a statement.
  const handleError = useEffectEvent(async () => {
    runtime.logger.logError('render', error);
    if (await checkForDamage(runtime, error)) await retry();
  });
  useEffect(() => void handleError(), [error]);

  return (
    <MessagePage
      icon="alert-circle-outline"
      title="Something went wrong"
      message="This screen couldn’t be shown. Your saved drinks are safe."
      actionLabel="Try again"
      onAction={retry}
    />
  );
}
