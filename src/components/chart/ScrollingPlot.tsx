import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { Bar } from './chartGeometry';
import { Plot, type PlotProps } from './Plot';

interface ScrollingPlotProps extends PlotProps {
  visibleWidth: number;
}

/**
 * Opens on its last bars. It is drawn in virtualized segments, because Android renders an SVG
 * into one bitmap of its full size.
 */
export function ScrollingPlot({ bars, visibleWidth, ...plotProps }: ScrollingPlotProps): ReactNode {
  const segmentLength = Math.ceil(visibleWidth / plotProps.scale.slotWidth);
  return (
    <FlatList
      testID="scrolling-plot"
      horizontal
      inverted
      // A keyboard can scroll only what it can focus.
      tabIndex={0}
      data={splitFromEnd(bars, segmentLength)}
      renderItem={({ item }) => <Plot {...plotProps} bars={item} />}
      initialNumToRender={1}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
    />
  );
}

/** The last segment comes first, as an inverted list requires. */
function splitFromEnd(bars: readonly Bar[], segmentLength: number): Bar[][] {
  const segments = [];
  for (let end = bars.length; end > 0; end -= segmentLength) {
    segments.push(bars.slice(Math.max(end - segmentLength, 0), end));
  }
  return segments;
}
