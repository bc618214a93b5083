import type { ReactElement, ReactNode, RefObject } from 'react';
import { FlatList, View } from 'react-native';
import { IconTile } from '@/components/IconTile';
import { PageFrame, usePageLayout } from '@/components/PageFrame';
import { Text } from '@/components/Text';
import { useTabScrollRef } from '@/components/useTabScrollRef';
import type { WaterEntry } from '@/domain/model';
import { CARD_PADDING, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { ENTRY_ROW_HEIGHT, EntryRow } from './EntryRow';

/** The rows that show below the header before any scrolling. */
const INITIAL_ROW_COUNT = 2;

interface EntryListPageProps {
  listRef?: RefObject<FlatList<WaterEntry> | null>;
  hasGradient?: boolean;
  /** Everything above the rows. It scrolls with them. */
  header: ReactElement;
  /** Newest first. */
  entries: readonly WaterEntry[];
  /** Shown in place of the rows if there are none. */
  emptyMessage: string | null;
}

/** A tab's content that ends in a virtualized list of entries. */
export function EntryListPage({
  listRef,
  hasGradient,
  header,
  entries,
  emptyMessage,
}: EntryListPageProps): ReactNode {
  const { column, paddingTop, paddingBottom } = usePageLayout();
  const ref = useTabScrollRef(listRef);
  return (
    <PageFrame hasGradient={hasGradient}>
      <FlatList
        ref={ref}
        data={entries}
        renderItem={({ item, index }) => (
          <EntryCell entry={item} isFirst={index === 0} isLast={index === entries.length - 1} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyMessage === null ? null : <EmptyCell message={emptyMessage} />}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={3}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[column, { paddingTop, paddingBottom }]}
      />
    </PageFrame>
  );
}

interface EntryCellProps {
  entry: WaterEntry;
  isFirst: boolean;
  isLast: boolean;
}

/** Together, the cells draw one card. */
function EntryCell({ entry, isFirst, isLast }: EntryCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <View style={styles.divider} />}
      <EntryRow entry={entry} />
    </View>
  );
}

function EmptyCell({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, styles.emptyCell]}>
      <IconTile name="water-outline" />
      <Text variant="rowTitle" style={styles.emptyText}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  cell: { overflow: 'hidden', backgroundColor: palette.card },
  firstCell: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { height: 1, marginHorizontal: CARD_PADDING, backgroundColor: palette.divider },
  emptyCell: {
    minHeight: ENTRY_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: CARD_PADDING,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  emptyText: { flex: 1 },
}));
