import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';

export function ReadFailureBanner({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title="Couldn’t load this period"
      message="Nothing has been changed."
    >
      <Button label="Retry" variant="outlined" onPress={onRetry} />
    </Banner>
  );
}
