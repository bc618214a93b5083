import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { MessagePage } from '@/components/MessagePage';
import { Text } from '@/components/Text';
import { InlineToast } from '@/features/toast/InlineToast';
import { useAppState, useRuntime } from '@/store/hooks';
import { recoverFromDamage } from '@/store/recovery';

export function StartAgainScreen(): ReactNode {
  const runtime = useRuntime();
  const isRecovering = useAppState((state) => state.isRecovering);
  const [isConfirming, setIsConfirming] = useState(false);

  const closeDialog = (): void => setIsConfirming(false);
  const startAgain = (): void => {
    closeDialog();
    void recoverFromDamage(runtime);
  };

  return (
    <>
      <MessagePage
        icon="file-tray-outline"
        title="Couldn’t open your records"
        message="Sorry, your history looks damaged and there’s no copy on this phone. You can start again with any drinks that can still be read."
        toast={<InlineToast />}
        actionLabel={isRecovering ? 'Starting again…' : 'Start again'}
        onAction={() => setIsConfirming(!isRecovering)}
      />
      {isConfirming && (
        <Dialog title="Start again?" onDismiss={closeDialog}>
          <Text color="secondaryText" isCentered>
            Some drinks may be missing, and you’ll set your goal and reminders again.
          </Text>
          <Button label="Cancel" onPress={closeDialog} />
          <Button label="Yes, start again" variant="danger" onPress={startAgain} />
        </Dialog>
      )}
    </>
  );
}
