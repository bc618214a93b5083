import type { ReactNode } from 'react';
import { GroupHeading } from '@/components/GroupHeading';
import { formatCount } from '@/domain/text';
import { useAppState } from '@/store/hooks';
import { selectTodayEntries } from '@/store/selectors';
import { EntryList } from '@/features/entries/EntryList';

export function TodayEntries(): ReactNode {
  const entries = useAppState(selectTodayEntries);
  const drinkCount = entries.length > 0 ? formatCount(entries.length, 'drink') : undefined;

  return (
    <>
      <GroupHeading title="Today’s drinks" detail={drinkCount} />
      <EntryList
        entries={entries}
        emptyTitle="No water logged yet today"
        emptyHint="Tap an amount above to add a drink."
      />
    </>
  );
}
