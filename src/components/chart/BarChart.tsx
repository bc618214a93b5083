import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getCardContentWidth, SPACING } from '@/theme/metrics';
import type { BarAction } from './BarTargets';
import {
  type Bar,
  formatAxisTick,
  getScrollingSlotWidth,
  getValueY,
  listAxisTicks,
} from './chartGeometry';
import { ChartHeader } from './ChartHeader';
import { ChartLabel } from './ChartLabel';
import { Plot } from './Plot';
import { ScrollingPlot } from './ScrollingPlot';

const VALUE_AXIS_WIDTH = 40;
const AXIS_LINE_HEIGHT = 22;

export interface ChartContent {
  bars: readonly Bar[];
  caption: string;
  /** Names the target line in the legend. */
  targetLabel?: string;
}

interface BarChartProps extends ChartContent {
  title?: string;
  plotHeight: number;
  /** Many bars then scroll instead of getting narrower. */
  canScroll?: boolean;
  /** Opens what the selected bar stands for. */
  action?: BarAction;
}

/** A bar chart as wide as a card's content. A tap or a drag selects a bar, and a second tap clears it. */
export function BarChart({
  bars,
  title,
  caption,
  targetLabel,
  plotHeight,
  canScroll,
  action,
}: BarChartProps): ReactNode {
  const { width: windowWidth } = useWindowDimensions();
  // By name, so that the selection never passes to another period's bar at the same index.
  const [selectedName, setSelectedName] = useState<string | null>(null);

  // Computed rather than measured, so the chart appears in the same frame as its figures.
  const plotWidth = getCardContentWidth(windowWidth) - VALUE_AXIS_WIDTH;
  const scrollingSlotWidth = canScroll ? getScrollingSlotWidth(bars.length, plotWidth) : null;
  const ticks = listAxisTicks(
    Math.max(...bars.map(({ value, target }) => Math.max(value, target ?? 0))),
  );
  const scale = {
    slotWidth: scrollingSlotWidth ?? plotWidth / bars.length,
    height: plotHeight,
    maxValue: Math.max(...ticks),
  };
  const axisLineCount = bars.some(({ groupLabel }) => groupLabel) ? 2 : 1;

  const plotProps = {
    bars,
    ticks,
    scale,
    selectedName,
    action,
    onTap: ({ name }: Bar) => setSelectedName(name === selectedName ? null : name),
  };

  return (
    <View style={styles.chart}>
      <ChartHeader
        title={title}
        caption={caption}
        targetLabel={targetLabel}
        hasBarInProgress={bars.some(({ variant, value }) => variant === 'inProgress' && value > 0)}
        selectedBar={bars.find(({ name }) => name === selectedName)}
        action={action}
      />
      <View style={[styles.body, { height: plotHeight + axisLineCount * AXIS_LINE_HEIGHT }]}>
        {scrollingSlotWidth === null ? (
          <Plot {...plotProps} onDrag={({ name }) => setSelectedName(name)} />
        ) : (
          <ScrollingPlot {...plotProps} visibleWidth={plotWidth} />
        )}
        <View aria-hidden style={styles.valueAxis}>
          {ticks.map((tick, index) => (
            <ChartLabel
              key={index}
              text={formatAxisTick(tick, scale.maxValue)}
              style={[styles.tick, { top: getValueY(tick, scale) }]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.md },
  body: { flexDirection: 'row' },
  valueAxis: { width: VALUE_AXIS_WIDTH },
  tick: { position: 'absolute', right: 0, marginTop: -7 },
});
