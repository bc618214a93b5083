import { type ReactNode, useDeferredValue } from 'react';
import { GroupHeading } from '@/components/GroupHeading';
import { useIsFirstFrame } from '@/components/useIsFirstFrame';
import { formatCount } from '@/domain/text';
import { useAppState } from '@/store/hooks';
import { selectTodayEntries } from '@/store/selectors';
import { EntryList } from '../entry/EntryList';

export function TodayEntries(): ReactNode {
  // Deferred, so that mounting a row never delays the new total.
  const entries = useDeferredValue(useAppState(selectTodayEntries));
  const drinkCount = entries.length > 0 ? formatCount(entries.length, 'drink') : undefined;
  // The rows need the gesture and animation libraries, which launch does not wait for.
  const isFirstFrame = useIsFirstFrame();
  if (isFirstFrame && entries.length > 0) return null;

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
