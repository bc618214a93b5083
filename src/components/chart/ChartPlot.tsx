import { type ReactNode, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { usePalette } from '@/theme/styles';
import {
  type Bar,
  buildBarsPath,
  buildTargetPath,
  getValueY,
  type PlotScale,
} from './chartGeometry';

interface ChartPlotProps {
  bars: readonly Bar[];
  ticks: readonly number[];
  scale: PlotScale;
  selectedIndex: number | null;
}

export function ChartPlot({ bars, ticks, scale, selectedIndex }: ChartPlotProps): ReactNode {
  const palette = usePalette();
  const gradientId = useId();
  const width = scale.slotWidth * bars.length;
  const gridPath = ticks.map((tick) => `M0 ${getValueY(tick, scale)}H${width}`).join('');
  const mutedPath = buildBarsPath(bars, false, scale);
  const emphasizedPath = buildBarsPath(bars, true, scale);
  const targetPath = buildTargetPath(bars, scale);

  // One extra unit above and below keeps the outermost lines from being cut in half.
  return (
    <Svg
      aria-hidden
      width={width}
      height={scale.height + 2}
      viewBox={`0 -1 ${width} ${scale.height + 2}`}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.waterTop} />
          <Stop offset="1" stopColor={palette.waterBottom} />
        </LinearGradient>
      </Defs>
      {selectedIndex !== null && (
        <Rect
          x={selectedIndex * scale.slotWidth}
          width={scale.slotWidth}
          height={scale.height}
          rx={10}
          fill={palette.outline}
          fillOpacity={0.45}
        />
      )}
      <Path d={gridPath} stroke={palette.divider} />
      {mutedPath !== '' && <Path d={mutedPath} fill={palette.waterMuted} />}
      {emphasizedPath !== '' && <Path d={emphasizedPath} fill={`url(#${gradientId})`} />}
      {targetPath !== '' && (
        <Path d={targetPath} fill="none" stroke={palette.text} strokeDasharray="4 3" />
      )}
    </Svg>
  );
}
