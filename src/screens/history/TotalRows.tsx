import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { NO_RECORDS_MESSAGE } from '@/features/reports/messages';
import { SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palettes';

interface TotalRow {
  title: string;
  /** The accessible name. */
  label: string;
  amount: string;
  fraction: number;
  barColor: ColorName;
  hasTick?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function TotalRows({ rows }: { rows: readonly TotalRow[] }): ReactNode {
  if (rows.every(({ fraction }) => fraction === 0)) {
    return (
      <View style={styles.empty}>
        <EmptyState
          icon="calendar-outline"
          title={NO_RECORDS_MESSAGE}
          hint="Choose Day to add a drink to any date."
        />
      </View>
    );
  }
  return (
    <View>
      {rows.map(
        ({ title, label, amount, fraction, barColor, hasTick, disabled, onPress }, index) => (
          <Touchable
            key={index}
            testID="total-row"
            label={label}
            disabled={disabled}
            onPress={onPress}
            style={styles.row}
          >
            <View style={styles.summary}>
              <Text variant="rowTitle" style={styles.title}>
                {title}
              </Text>
              <View style={styles.amount}>
                {hasTick && <Icon name="checkmark-circle" size={18} color="accent" />}
                <Text variant="label" color={fraction === 0 ? 'secondaryText' : 'text'} isTabular>
                  {amount}
                </Text>
              </View>
            </View>
            <ProgressBar fraction={fraction} color={barColor} />
          </Touchable>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: SPACING.xxl },
  row: { gap: 6, paddingVertical: 10 },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  amount: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexGrow: 1, maxWidth: '100%' },
});
