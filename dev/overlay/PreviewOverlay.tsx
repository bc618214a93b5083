import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { ColorSchemeContext } from '@/theme/styles';
import type { MemoryScheduler } from '../../test/standIns/memoryScheduler';
import type { DevHandles } from '../handles';
import { usePreviewState } from '../previewState';
import type { StorageHandles } from '../storageHandles';
import { ControlPanel } from './ControlPanel';
import { NotificationBanner } from './NotificationBanner';
import { SystemSettingsDialog } from './SystemSettingsDialog';

/** Read at load, because navigation rewrites the address. */
const HAS_PANEL = new URLSearchParams(location.search).has('panel');

interface PreviewOverlayProps {
  handles: DevHandles;
  storageHandles: StorageHandles;
  scheduler: MemoryScheduler;
}

/** What a phone's system would draw above the app, and the control panel. */
export function PreviewOverlay(props: PreviewOverlayProps): ReactNode {
  const { scheduler } = props;
  const { isOpenInAnotherTab, isSystemSettingsOpen } = usePreviewState();
  return (
    <ColorSchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <NotificationBanner scheduler={scheduler} />
      {HAS_PANEL && <ControlPanel {...props} />}
      {isSystemSettingsOpen && <SystemSettingsDialog scheduler={scheduler} />}
      {isOpenInAnotherTab && (
        <Dialog title="Brimful is open in another tab" onDismiss={() => location.reload()}>
          <Text isCentered>
            The preview works in one tab at a time. Close the other one, then reload.
          </Text>
          <Button label="Reload" onPress={() => location.reload()} />
        </Dialog>
      )}
    </ColorSchemeContext>
  );
}
