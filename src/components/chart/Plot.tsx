import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GRID_MAX_FONT_SCALE, SPACING } from '@/theme/metrics';
import { BarTargets, type BarTargetsProps } from './BarTargets';
import { chooseAxisLabels } from './chartGeometry';
import { ChartLabel } from './ChartLabel';
import { PlotGraphic, type PlotGraphicProps } from './PlotGraphic';

const LABEL_WIDTH = 56;
const LABEL_CHARACTER_WIDTH = 7.2;

export type PlotProps = PlotGraphicProps & BarTargetsProps;

/** Bars with their horizontal axis and touch targets. It fills the height of the row that holds it. */
export function Plot(props: PlotProps): ReactNode {
  const { bars, ticks, scale, selectedName } = props;
  const { fontScale } = useWindowDimensions();
  const characterWidth = LABEL_CHARACTER_WIDTH * Math.min(fontScale, GRID_MAX_FONT_SCALE);

  return (
    <View>
      <View aria-hidden>
        <PlotGraphic bars={bars} ticks={ticks} scale={scale} selectedName={selectedName} />
        {chooseAxisLabels(bars, scale.slotWidth, characterWidth).map(({ text, centerX }, index) => (
          <ChartLabel key={index} text={text} style={[styles.label, { left: centerX }]} />
        ))}
      </View>
      <BarTargets {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: '100%',
    width: LABEL_WIDTH,
    marginTop: SPACING.xs,
    marginLeft: -LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});
