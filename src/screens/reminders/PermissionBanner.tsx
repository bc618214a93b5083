import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useRuntime } from '@/store/hooks';
import { openSystemSettings, requestNotificationPermission } from '@/store/reminders/permission';

export function PermissionBanner({
  permission,
}: {
  permission: 'denied' | 'undetermined';
}): ReactNode {
  const runtime = useRuntime();
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title="Notifications are off"
      message="Reminders are saved, and will arrive once you allow notifications."
    >
      {permission === 'denied' ? (
        <Button
          label="Open settings"
          variant="outlined"
          onPress={() => openSystemSettings(runtime, 'notifications')}
        />
      ) : (
        <Button
          label="Allow notifications"
          variant="outlined"
          onPress={() => requestNotificationPermission(runtime)}
        />
      )}
    </Banner>
  );
}
