import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '@/theme/metrics';
import { TYPE_SCALE } from '@/theme/typography';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTextWidth } from './useTextWidth';

/** Below this text width, tiles are stacked in one column. */
const MIN_WIDTH_FOR_TWO_COLUMNS = 300;
/** Below this text width, two columns leave room only for a smaller value and no icon. */
const MIN_WIDTH_FOR_FULL_SIZE = 360;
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
  const textWidth = useTextWidth();
  const hasTwoColumns = textWidth >= MIN_WIDTH_FOR_TWO_COLUMNS;
  const isCompact = hasTwoColumns && textWidth < MIN_WIDTH_FOR_FULL_SIZE;
  const valueVariant = isCompact ? 'heading' : 'tileFigure';
  const isLong = hasTwoColumns && value !== null && value.length > MAX_LARGE_VALUE_LENGTH;
  const hasUnit = value !== null && unit !== undefined;
  return (
    <Card accessible style={[styles.tile, { flexBasis: hasTwoColumns ? '40%' : '100%' }]}>
      <View style={styles.header}>
        <Text variant="label" color="accent" style={styles.label}>
          {label}
        </Text>
        {!isCompact && <Icon name={icon} size={18} color="accent" />}
      </View>
      {/* Two texts, so that a unit of two words wraps as a whole. */}
      <View testID={testID} style={styles.figure}>
        <Text variant={isLong ? 'subheading' : valueVariant} style={TYPE_SCALE.tileFigure.line}>
          {hasUnit ? `${value} ` : (value ?? '—')}
        </Text>
        {hasUnit && (
          <Text variant="label" color="secondaryText" maxFontSizeMultiplier={1.4}>
            {unit}
          </Text>
        )}
      </View>
      {note ? (
        <Text testID={`${testID}-note`} variant="finePrint" color="secondaryText">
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
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
});
