import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { MessagePage } from '@/components/MessagePage';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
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
