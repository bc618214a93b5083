import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { Sheet } from './Sheet';
import { useSheet } from './useSheet';

/** Replaces a sheet whose subject cannot be shown. */
export function MessageSheet({ title, message }: { title: string; message: string }): ReactNode {
  const sheet = useSheet();
  return (
    <Sheet controller={sheet} title={title}>
      <Text>{message}</Text>
    </Sheet>
  );
}
