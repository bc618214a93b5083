import { memo, type ReactNode, useDeferredValue } from 'react';
import { Card, ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { sortNewestFirst } from '@/domain/entries';
import type { WaterEntry } from '@/domain/model';
import { EntryRow } from './EntryRow';

/** The rows that fit on screen. The rest are rendered after the first frame. */
const INITIAL_ROW_COUNT = 3;

interface EntryListProps {
  entries: readonly WaterEntry[];
  emptyTitle: string;
  emptyHint: string;
}

export const EntryList = memo(function EntryList({
  entries,
  emptyTitle,
  emptyHint,
}: EntryListProps): ReactNode {
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  if (entries.length === 0) {
    return (
      <Card>
        <EmptyState icon="water-outline" title={emptyTitle} hint={emptyHint} />
      </Card>
    );
  }
  return (
    <ListCard>
      {sortNewestFirst(entries)
        .slice(0, rowLimit)
        .map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
    </ListCard>
  );
});
