import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListCard } from '@/components/Card';
import { GroupHeading } from '@/components/GroupHeading';
import { IconButton } from '@/components/IconButton';
import { Page } from '@/components/Page';
import { PageTitle } from '@/components/PageTitle';
import { useAppState, useRuntime } from '@/store/hooks';
import { checkReminderCapacity } from '@/store/reminders/edits';
import { CapWarning } from './CapWarning';
import { DeliveryOptions } from './DeliveryOptions';
import { NextReminderCard } from './NextReminderCard';
import { NoReminders } from './NoReminders';
import { PermissionBanner } from './PermissionBanner';
import { QuietHoursCard } from './QuietHoursCard';
import { ReminderRow } from './ReminderRow';
import { SyncFailureBanner } from './SyncFailureBanner';

export function RemindersScreen(): ReactNode {
  const runtime = useRuntime();
  const reminders = useAppState((state) => state.reminders);
  const permission = useAppState((state) => state.settings.permission);

  function openNewReminder(): void {
    if (checkReminderCapacity(runtime)) router.navigate('/reminder');
  }

  return (
    <Page>
      <PageTitle
        title="Reminders"
        trailing={
          <IconButton label="Add reminder" icon="add" variant="filled" onPress={openNewReminder} />
        }
      />
      {permission !== 'granted' && <PermissionBanner permission={permission} />}
      <SyncFailureBanner />
      {reminders.length === 0 ? (
        <NoReminders />
      ) : (
        <>
          {permission === 'granted' && <NextReminderCard />}
          <CapWarning />
          <GroupHeading title="Your reminders" />
          <ListCard>
            {reminders.map((reminder) => (
              <ReminderRow key={reminder.id} reminder={reminder} />
            ))}
          </ListCard>
        </>
      )}
      <QuietHoursCard />
      <DeliveryOptions />
    </Page>
  );
}
