import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Tile } from '@/components/IconTile';
import type { ColorName } from '@/theme/palettes';
import { usePalette } from '@/theme/styles';
import { chooseVessel, VESSEL_HEIGHT, VESSEL_SHAPES, VESSEL_WIDTH } from './vesselShapes';

interface VesselProps {
  amountMl: number;
  /** The height of the tallest vessel. */
  height: number;
  color: ColorName;
  /** Otherwise it stands on the baseline that all vessels share. */
  isCentered?: boolean;
}

/** A decorative cup, glass or bottle that suits `amountMl`. */
export function Vessel({ amountMl, height, color, isCentered }: VesselProps): ReactNode {
  const stroke = usePalette()[color];
  const { outline, water, top } = VESSEL_SHAPES[chooseVessel(amountMl)];
  const offsetY = isCentered ? top / 2 - 1 : 0;
  return (
    <Svg
      width={(height * VESSEL_WIDTH) / VESSEL_HEIGHT}
      height={height}
      viewBox={`0 ${offsetY} ${VESSEL_WIDTH} ${VESSEL_HEIGHT}`}
    >
      <Path d={water} fill={stroke} fillOpacity={0.45} />
      <Path
        d={outline}
        fill="none"
        stroke={stroke}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function VesselTile({ amountMl }: { amountMl: number }): ReactNode {
  return (
    <Tile>
      <Vessel amountMl={amountMl} height={29} color="accent" isCentered />
    </Tile>
  );
}
