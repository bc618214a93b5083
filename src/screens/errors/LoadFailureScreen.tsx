import type { ReactNode } from 'react';
import { MessagePage } from '@/components/MessagePage';
import { useAppState, useRuntime } from '@/store/hooks';
import { loadStoredData } from '@/store/loading';
import type { LoadFailure } from '@/store/loadState';
import { RestoreScreen } from './RestoreScreen';
import { StartAgainScreen } from './StartAgainScreen';

const MESSAGES = {
  unavailable: 'Nothing has been erased. Check that your phone has free storage, then try again.',
  newerVersion:
    'They were saved by a newer version of Brimful. Update the app and they will all be here.',
};

export function LoadFailureScreen({ failure }: { failure: LoadFailure }): ReactNode {
  const runtime = useRuntime();
  const backup = useAppState((state) => state.restorableBackup);
  if (failure === 'damaged') {
    return backup ? <RestoreScreen backup={backup} /> : <StartAgainScreen />;
  }

  return (
    <MessagePage
      icon="file-tray-outline"
      title="Couldn’t open your records"
      message={MESSAGES[failure]}
      actionLabel="Retry"
      onAction={() => loadStoredData(runtime)}
    />
  );
}
