import type { ReactNode } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { ListRow } from '@/components/ListRow';
import { useSheetActions } from '@/components/sheet/SheetHost';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { formatAmount } from '@/domain/amounts';
import { formatClockTime } from '@/domain/dateFormat';
import { getClockTime } from '@/domain/days';
import type { WaterEntry } from '@/domain/model';
import { deleteEntry } from '@/store/entries';
import { useDisplayFormat, useRuntime } from '@/store/hooks';
import { EntrySheet } from '@/screens/entry/EntrySheet';

export function EntryRow({ entry }: { entry: WaterEntry }): ReactNode {
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const { openSheet } = useSheetActions();
  // With a mouse or trackpad, the release that ends a swipe is also reported as a press.
  const hasSwiped = useSharedValue(false);
  const handleDelete = (): Promise<boolean> => deleteEntry(runtime, entry);

  return (
    <SwipeToDelete hasSwiped={hasSwiped} onDelete={handleDelete}>
      <ListRow
        testID="entry-row"
        icon="water-outline"
        title={formatAmount(entry.amountMl, format)}
        subtitle={formatClockTime(getClockTime(entry.loggedAt), format)}
        accessibilityActions={[{ name: 'delete', label: 'Delete' }]}
        onAccessibilityAction={handleDelete}
        onPress={() => {
          if (!hasSwiped.get()) openSheet(<EntrySheet entry={entry} />);
        }}
      />
    </SwipeToDelete>
  );
}
