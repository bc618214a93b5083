import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatAmount } from '@/domain/amounts';
import { formatClockTime } from '@/domain/dateFormat';
import { getClockTime } from '@/domain/days';
import type { WaterEntry } from '@/domain/model';
import { deleteEntry } from '@/store/entries';
import { useDisplayFormat, useRuntime } from '@/store/hooks';
import { CARD_PADDING, SPACING } from '@/theme/metrics';
import { VesselTile } from '../vessels/Vessel';

/** At the default text size. */
export const ENTRY_ROW_HEIGHT = 58;

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

export function EntryRow({ entry }: { entry: WaterEntry }): ReactNode {
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const amount = formatAmount(entry.amountMl, format);
  const time = formatClockTime(getClockTime(entry.loggedAt), format);
  const handleDelete = (): Promise<boolean> => deleteEntry(runtime, entry);

  return (
    <SwipeToDelete onDelete={handleDelete}>
      <Touchable
        testID="entry-row"
        label={`${amount}, ${time}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleDelete}
        onPress={() => router.navigate({ pathname: '/entry', params: { id: entry.id } })}
        style={styles.row}
      >
        <VesselTile amountMl={entry.amountMl} />
        <View style={styles.texts}>
          <Text variant="rowTitle">{amount}</Text>
          <Text variant="caption" color="secondaryText" isTabular>
            {time}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </Touchable>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: ENTRY_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
