import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { SwitchRow } from '@/components/SwitchRow';
import type { MemoryScheduler } from '../../test/standIns/memoryScheduler';
import { usePreviewState } from '../previewState';

function closeDialog(): void {
  usePreviewState.setState({ isSystemSettingsOpen: false });
}

/** Stands in for the phone's settings app. Closing it counts as returning to Brimful. */
export function SystemSettingsDialog({ scheduler }: { scheduler: MemoryScheduler }): ReactNode {
  const permission = useStore(scheduler.system, (state) => state.permission);
  return (
    <Dialog title="System settings" onDismiss={closeDialog}>
      <SwitchRow
        icon="notifications-outline"
        title="Notifications"
        subtitle="For Brimful"
        value={permission === 'granted'}
        onChange={(isGranted) =>
          scheduler.system.setState({ permission: isGranted ? 'granted' : 'denied' })
        }
      />
      <Button label="Return to Brimful" onPress={closeDialog} />
    </Dialog>
  );
}
