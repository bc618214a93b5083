import { type ReactNode, useRef, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  type TextStyle,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  CARD_PADDING,
  GRID_MAX_FONT_SCALE,
  MAX_CONTENT_WIDTH,
  PAGE_PADDING,
  SPACING,
} from '@/theme/metrics';
import { Text } from '../Text';
import {
  type Bar,
  chooseAxisLabels,
  formatAxisTick,
  getValueY,
  listAxisTicks,
} from './chartGeometry';
import { ChartPlot } from './ChartPlot';

const VALUE_AXIS_WIDTH = 40;
const LABEL_BOX_WIDTH = 72;
const LABEL_BOX_HEIGHT = 20;
const LABEL_CHARACTER_WIDTH = 7.2;

interface BarChartProps {
  bars: readonly Bar[];
  plotHeight: number;
  /** Shown above the chart until a bar is touched. */
  captions: readonly string[];
}

/** A bar chart as wide as a card's content. Touching or dragging over it reads out a bar. */
export function BarChart({ bars, plotHeight, captions }: BarChartProps): ReactNode {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const plotPageX = useRef(0);

  // Computed rather than measured, so the chart appears in the same frame as its figures.
  const cardWidth = Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * (PAGE_PADDING + CARD_PADDING);
  const slotWidth = (cardWidth - VALUE_AXIS_WIDTH) / bars.length;
  const ticks = listAxisTicks(
    Math.max(...bars.flatMap(({ value, target = 0 }) => [value, target])),
  );
  const scale = { slotWidth, height: plotHeight, maxValue: Math.max(...ticks) };
  const characterWidth = LABEL_CHARACTER_WIDTH * Math.min(fontScale, GRID_MAX_FONT_SCALE);
  const selectedBar = selectedIndex === null ? undefined : bars[selectedIndex];

  function selectBarAt(pageX: number): void {
    const index = Math.floor((pageX - plotPageX.current) / slotWidth);
    setSelectedIndex(Math.min(Math.max(index, 0), bars.length - 1));
  }

  return (
    <View style={styles.chart}>
      <View style={styles.header}>
        {selectedBar ? (
          <Text testID="chart-readout" variant="label">
            {selectedBar.description}
          </Text>
        ) : (
          captions.map((caption) => (
            <Text key={caption} variant="caption" color="secondaryText">
              {caption}
            </Text>
          ))
        )}
      </View>
      <View style={styles.plot}>
        <ChartPlot bars={bars} ticks={ticks} scale={scale} selectedIndex={selectedIndex} />
        <View aria-hidden style={styles.overlay}>
          {ticks.map((tick) => (
            <AxisText
              key={tick}
              text={formatAxisTick(tick, scale.maxValue)}
              style={[styles.tick, { top: getValueY(tick, scale) }]}
            />
          ))}
          {chooseAxisLabels(bars, slotWidth, characterWidth).map(({ text, centerX }) => (
            <AxisText key={centerX} text={text} style={[styles.label, { left: centerX }]} />
          ))}
        </View>
        <View style={styles.overlay}>
          {bars.map(({ description }, index) => (
            <View
              key={index}
              accessible
              role="img"
              aria-label={description}
              onStartShouldSetResponder={() => true}
              onResponderGrant={({ nativeEvent }) => {
                plotPageX.current = nativeEvent.pageX - nativeEvent.locationX - index * slotWidth;
                setSelectedIndex(index);
              }}
              onResponderMove={({ nativeEvent }) => selectBarAt(nativeEvent.pageX)}
              style={styles.slot}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

function AxisText({ text, style }: { text: string; style: StyleProp<TextStyle> }): ReactNode {
  return (
    <Text
      variant="finePrint"
      color="secondaryText"
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      style={style}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  plot: { marginRight: VALUE_AXIS_WIDTH, marginBottom: LABEL_BOX_HEIGHT },
  overlay: { position: 'absolute', inset: 0, flexDirection: 'row' },
  slot: { flex: 1 },
  tick: {
    position: 'absolute',
    left: '100%',
    width: VALUE_AXIS_WIDTH,
    marginTop: -7,
    textAlign: 'right',
  },
  label: {
    position: 'absolute',
    top: '100%',
    width: LABEL_BOX_WIDTH,
    marginTop: 6,
    marginLeft: -LABEL_BOX_WIDTH / 2,
    textAlign: 'center',
  },
});
