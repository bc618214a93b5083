import { memo, type ReactNode } from 'react';
import { Card, ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { useIsFirstFrame } from '@/components/useIsFirstFrame';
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
  const rowLimit = useIsFirstFrame() ? INITIAL_ROW_COUNT : entries.length;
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
