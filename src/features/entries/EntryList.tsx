import type { ReactNode } from 'react';
import { Card, ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { sortNewestFirst } from '@/domain/entries';
import type { WaterEntry } from '@/domain/model';
import { EntryRow } from './EntryRow';

interface EntryListProps {
  entries: readonly WaterEntry[];
  emptyTitle: string;
  emptyHint: string;
}

export function EntryList({ entries, emptyTitle, emptyHint }: EntryListProps): ReactNode {
  if (entries.length === 0) {
    return (
      <Card>
        <EmptyState icon="water-outline" title={emptyTitle} hint={emptyHint} />
      </Card>
    );
  }
  return (
    <ListCard>
      {sortNewestFirst(entries).map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
    </ListCard>
  );
}
