import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { RADIUS, SPACING } from '@/theme/metrics';
import { getProgressTint } from '@/theme/palettes';
import { createStyleHook, usePalette } from '@/theme/styles';

const SAMPLE_FRACTIONS = [0.15, 0.5, 0.9];

export function CalendarLegend(): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const renderItem = (text: string, symbol: ReactNode): ReactNode => (
    <View style={styles.item}>
      {symbol}
      <Text variant="finePrint" color="secondaryText" style={styles.text}>
        {text}
      </Text>
    </View>
  );

  return (
    <View aria-hidden style={styles.legend}>
      {renderItem(
        '1–99%',
        SAMPLE_FRACTIONS.map((fraction) => (
          <View
            key={fraction}
            style={[styles.swatch, { backgroundColor: getProgressTint(palette, fraction) }]}
          />
        )),
      )}
      {renderItem(
        'Goal met',
        <View style={styles.swatch}>
          <Icon name="checkmark-sharp" size={11} color="onAccent" />
        </View>,
      )}
      {renderItem('Today', <View style={styles.todayMarker} />)}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  text: { marginStart: SPACING.xs },
  swatch: {
    width: 14,
    height: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    backgroundColor: palette.accent,
  },
  todayMarker: { width: 9, height: 9, borderRadius: RADIUS.pill, backgroundColor: palette.text },
}));
