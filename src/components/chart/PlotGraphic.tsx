import { type ReactNode, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { usePalette } from '@/theme/styles';
import {
  type Bar,
  buildBarsPath,
  buildGridPath,
  buildTargetPath,
  type PlotScale,
} from './chartGeometry';

export interface PlotGraphicProps {
  bars: readonly Bar[];
  ticks: readonly number[];
  scale: PlotScale;
  selectedName: string | null;
}

export function PlotGraphic({ bars, ticks, scale, selectedName }: PlotGraphicProps): ReactNode {
  const palette = usePalette();
  const gradientId = useId();
  const width = scale.slotWidth * bars.length;
  const selectedIndex = bars.findIndex(({ name }) => name === selectedName);
  const mutedPath = buildBarsPath(bars, 'muted', scale);
  const solidPath = buildBarsPath(bars, 'solid', scale);
  const inProgressPath = buildBarsPath(bars, 'inProgress', scale);
  const targetPath = buildTargetPath(bars, scale);

  // One extra unit above and below keeps the outermost lines from being cut in half.
  return (
    <Svg width={width} height={scale.height + 2} viewBox={`0 -1 ${width} ${scale.height + 2}`}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.waterTop} />
          <Stop offset={1} stopColor={palette.waterBottom} />
        </LinearGradient>
      </Defs>
      {selectedIndex !== -1 && (
        <Rect
          x={selectedIndex * scale.slotWidth}
          width={scale.slotWidth}
          height={scale.height}
          rx={Math.min(10, scale.slotWidth / 2)}
          fill={palette.outline}
          fillOpacity={0.45}
        />
      )}
      <Path d={buildGridPath(bars, ticks, scale)} stroke={palette.divider} />
      {mutedPath !== '' && <Path d={mutedPath} fill={palette.waterMuted} />}
      {solidPath !== '' && <Path d={solidPath} fill={`url(#${gradientId})`} />}
      {inProgressPath !== '' && (
        <Path
          d={inProgressPath}
          fill={palette.emptyGlyph}
          stroke={palette.accent}
          strokeWidth={1.5}
          strokeDasharray={[3, 2.5]}
        />
      )}
      {targetPath !== '' && (
        <Path d={targetPath} fill="none" stroke={palette.text} strokeDasharray={[5, 3]} />
      )}
    </Svg>
  );
}
