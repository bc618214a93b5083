import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useTextWidth } from '@/components/useTextWidth';
import { type AmountFormat, formatQuantityWithUnit } from '@/domain/amounts';
import { type Comparison, findTrend, type Trend, TREND_DAY_COUNT } from '@/domain/comparisons';
import { useDisplayFormat } from '@/store/hooks';
import { RADIUS } from '@/theme/metrics';

/** Below this text width, the sentence needs the whole card. */
const MIN_WIDTH_FOR_ICON = 300;

const HEADLINES: Record<Trend['direction'], { title: string; icon: IconName }> = {
  up: { title: 'On the rise', icon: 'trending-up' },
  steady: { title: 'Nice and steady', icon: 'arrow-forward' },
  down: { title: 'Every glass counts', icon: 'water-outline' },
};

export function TrendCard({ comparison }: { comparison: Comparison }): ReactNode {
  const format = useDisplayFormat();
  const hasIcon = useTextWidth() >= MIN_WIDTH_FOR_ICON;
  const trend = findTrend(comparison, format.unit);
  if (!trend) return null;

  const { title, icon } = HEADLINES[trend.direction];
  return (
    <Card accessible style={styles.card}>
      {hasIcon && <IconTile name={icon} />}
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text testID="trend" variant="caption" color="secondaryText">
          {describeTrend(trend, format)}
        </Text>
      </View>
    </Card>
  );
}

function describeTrend({ difference }: Trend, format: AmountFormat): string {
  const amount = formatQuantityWithUnit(Math.abs(difference), format);
  const change =
    difference === 0 ? 'the same as' : `${amount} a day ${difference > 0 ? 'more' : 'less'} than`;
  return `Your last ${TREND_DAY_COUNT} days averaged ${change} the ${TREND_DAY_COUNT} before.`;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 14, borderRadius: RADIUS.tile },
  texts: { flex: 1 },
});
