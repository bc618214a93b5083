import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MessagePage } from '@/components/MessagePage';
import { useAppState } from '@/store/hooks';

export function NotFoundScreen(): ReactNode {
  const hasProfile = useAppState((state) => state.profile !== null);
  return (
    <MessagePage
      icon="compass-outline"
      title="Page not found"
      message="That link doesn’t lead anywhere in Brimful."
      actionLabel={hasProfile ? 'Go to Today' : 'Open Brimful'}
      onAction={() => router.dismissTo(hasProfile ? '/' : '/welcome')}
    />
  );
}
