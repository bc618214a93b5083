import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { BarAction } from './BarTargets';
import type { Bar } from './chartGeometry';
import { Legend, LegendItem } from './Legend';

/** Two lines at the default text size. */
const HEADER_HEIGHT = 42;
const MAX_HEADER_FONT_SCALE = 1.4;

interface ChartHeaderProps {
  title: string | undefined;
  caption: string;
  targetLabel: string | undefined;
  hasBarInProgress: boolean;
  selectedBar: Bar | undefined;
  action: BarAction | undefined;
}

/** The caption and legend, or the selected bar. Both have one height, so the bars do not move. */
export function ChartHeader({
  title,
  caption,
  targetLabel,
  hasBarInProgress,
  selectedBar,
  action,
}: ChartHeaderProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const minHeight = HEADER_HEIGHT * Math.min(fontScale, MAX_HEADER_FONT_SCALE);

  if (!selectedBar) {
    return (
      <View style={{ minHeight }}>
        {title !== undefined && (
          <Text role="heading" variant="rowTitle" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {title}
          </Text>
        )}
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {caption}
        </Text>
        <Legend>
          {targetLabel !== undefined && (
            <LegendItem text={targetLabel}>
              <View style={styles.targetSymbol} />
            </LegendItem>
          )}
          {hasBarInProgress && (
            <LegendItem text="In progress">
              <View style={styles.inProgressSymbol} />
            </LegendItem>
          )}
        </Legend>
      </View>
    );
  }

  return (
    <View style={[styles.selection, { minHeight }]}>
      <View testID="chart-readout" accessible style={styles.readout}>
        <Text
          variant="finePrint"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {selectedBar.name}
        </Text>
        <Text variant="label" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {selectedBar.valueText}
        </Text>
      </View>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => action.onPress(selectedBar)}
          style={styles.button}
        >
          <Text variant="label" color="accent" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            Open
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  // Two dashes, because iOS cannot dash a single side of a border.
  targetSymbol: {
    width: 13,
    height: 1,
    borderLeftWidth: 5,
    borderRightWidth: 5,
    borderColor: palette.text,
  },
  inProgressSymbol: {
    width: 12,
    height: 12,
    borderRadius: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.accent,
    backgroundColor: palette.emptyGlyph,
  },
  selection: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  readout: { flex: 1 },
  button: {
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: (HEADER_HEIGHT - MIN_TOUCH_SIZE) / 2,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.accentTint,
  },
}));
