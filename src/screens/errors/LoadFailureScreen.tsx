import type { ReactNode } from 'react';
import { MessagePage } from '@/components/MessagePage';
import type { OpenFailure } from '@/services/repository';
import { useRuntime } from '@/store/hooks';
import { loadStoredData } from '@/store/loading';

const MESSAGES: Record<OpenFailure, string> = {
  unavailable: 'Nothing has been erased. Check that your phone has free storage, then try again.',
  damaged:
    'The file that holds them looks damaged. It has been left as it is, and a backup of your phone may hold a good copy.',
  newerVersion:
    'They were saved by a newer version of Brimful. Update the app and they will all be here.',
};

export function LoadFailureScreen({ failure }: { failure: OpenFailure }): ReactNode {
  const runtime = useRuntime();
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
