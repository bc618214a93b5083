import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { RadioList } from '@/components/RadioList';
import type { MemoryScheduler } from '../../test/standIns/memoryScheduler';
import { usePreviewState } from '../previewState';

const PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Notifications on' },
  { value: 'denied', label: 'Notifications off' },
] as const;

function closeDialog(): void {
  usePreviewState.setState({ isSystemSettingsOpen: false });
}

/** Stands in for the phone's settings app. Closing it counts as returning to Brimful. */
export function SystemSettingsDialog({ scheduler }: { scheduler: MemoryScheduler }): ReactNode {
  const permission = useStore(scheduler.system, (state) => state.permission);
  return (
    <Dialog title="System settings" onDismiss={closeDialog}>
      <RadioList
        label="Notifications"
        options={PERMISSION_OPTIONS}
        value={permission}
        onChange={(value) => scheduler.system.setState({ permission: value })}
      />
      <Button label="Return to Brimful" onPress={closeDialog} />
    </Dialog>
  );
}
