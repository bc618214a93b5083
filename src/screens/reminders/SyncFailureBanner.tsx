import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useAppState, useRuntime } from '@/store/hooks';
import { syncReminders } from '@/store/reminders/sync';

export function SyncFailureBanner(): ReactNode {
  const runtime = useRuntime();
  const hasSyncFailed = useAppState((state) => state.hasSyncFailed);
  if (!hasSyncFailed) return null;

  return (
    <Banner
      testID="sync-failure"
      tone="warning"
      icon="alert-circle-outline"
      title="Couldn’t update reminders"
      message="Some may not arrive, and one that you changed may still ring."
    >
      <Button label="Update now" variant="outlined" onPress={() => syncReminders(runtime)} />
    </Banner>
  );
}
