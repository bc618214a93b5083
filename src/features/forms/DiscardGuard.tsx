import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';

/** Asks before any navigation, including the back button and gesture, removes a changed form. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const closeDialog = (): void => setBlockedAction(null);
  const discardChanges = (): void => {
    closeDialog();
    navigation.dispatch(blockedAction);
  };

  return (
    <Dialog title="Discard your changes?" onDismiss={closeDialog}>
      <Text color="secondaryText" isCentered>
        They haven’t been saved yet.
      </Text>
      <Button label="Keep editing" onPress={closeDialog} />
      <Button label="Discard" variant="danger" onPress={discardChanges} />
    </Dialog>
  );
}
