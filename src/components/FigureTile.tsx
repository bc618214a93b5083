import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/theme/metrics';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTextWidth } from './useTextWidth';

/** Below this text width, tiles are stacked in one column. */
const MIN_WIDTH_FOR_TWO_COLUMNS = 300;
/** A longer value is set smaller, so that it fits a tile on the narrowest phone. */
const MAX_LARGE_VALUE_LENGTH = 7;

interface FigureTileProps {
  testID: string;
  label: string;
  icon: IconName;
  /** `null` shows a dash, without the unit. */
  value: string | null;
  unit?: string;
  note?: string | null;
}

export function FigureTile({ testID, label, icon, value, unit, note }: FigureTileProps): ReactNode {
  const flexBasis = useTextWidth() >= MIN_WIDTH_FOR_TWO_COLUMNS ? '40%' : '100%';
  const isLong = value !== null && value.length > MAX_LARGE_VALUE_LENGTH;
  return (
    <Card accessible style={[styles.tile, { flexBasis }]}>
      <View style={styles.header}>
        <Text variant="label" color="accent" style={styles.label}>
          {label}
        </Text>
        <Icon name={icon} size={18} color="accent" />
      </View>
      <Text testID={testID} variant="tileFigure">
        <Text variant={isLong ? 'subheading' : 'tileFigure'} isInline>
          {value ?? '—'}
        </Text>
        {value !== null && unit !== undefined && (
          <Text variant="label" color="secondaryText" maxFontSizeMultiplier={1.4} isInline>
            {` ${unit}`}
          </Text>
        )}
      </Text>
      {note ? (
        <Text variant="finePrint" color="secondaryText">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

export function FigureGrid({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, gap: 2, padding: 14, borderRadius: RADIUS.tile },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flex: 1 },
});
