import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Legend, LegendItem } from '@/components/chart/Legend';
import { RADIUS } from '@/theme/metrics';
import { getProgressTint } from '@/theme/palettes';
import { createStyleHook, usePalette } from '@/theme/styles';
import { GoalTick } from './GoalTick';

const SAMPLE_FRACTIONS = [0.15, 0.5, 0.9];

export function CalendarLegend(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Legend aria-hidden style={styles.legend}>
      <LegendItem text="1–99%">
        {SAMPLE_FRACTIONS.map((fraction) => (
          <View
            key={fraction}
            style={[styles.swatch, { backgroundColor: getProgressTint(palette, fraction) }]}
          />
        ))}
      </LegendItem>
      <LegendItem text="Goal met">
        <View style={styles.swatch}>
          <GoalTick />
        </View>
      </LegendItem>
      <LegendItem text="Today">
        <View style={styles.today} />
      </LegendItem>
    </Legend>
  );
}

const useStyles = createStyleHook((palette) => ({
  legend: { justifyContent: 'center' },
  swatch: {
    width: 15,
    height: 15,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    backgroundColor: palette.accent,
  },
  today: { width: 15, height: 11, borderRadius: RADIUS.pill, backgroundColor: palette.text },
}));
