import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { ChartLabel } from './ChartLabel';

export function Legend({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[styles.legend, style]} />;
}

/** `children` draw the symbol that `text` explains. */
export function LegendItem({ text, children }: { text: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.item}>
      {children}
      <ChartLabel text={text} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  text: { marginStart: SPACING.xs },
});
