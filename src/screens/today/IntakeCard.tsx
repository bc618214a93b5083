import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatQuantity, formatQuantityWithUnit, UNIT_LABELS } from '@/domain/amounts';
import { ProgressDrop } from '@/features/drop/ProgressDrop';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import { selectTodayIntake, selectTodayProgress } from '@/store/selectors';
import { CARD_PADDING } from '@/theme/metrics';
import { getFigureLayout } from './figureLayout';
import { StatusLine } from './StatusLine';
import { CARD_MAX_FONT_SCALE, CARD_TOP_PADDING, type TodayLayout } from './todayLayout';
import { WeekStrip } from './WeekStrip';

export function IntakeCard({ layout }: { layout: TodayLayout }): ReactNode {
  const innerWidth = layout.contentWidth - 2 * CARD_PADDING;
  return (
    <Card style={styles.card}>
      <DropArea width={innerWidth} height={layout.dropAreaHeight} />
      <StatusLine width={innerWidth} />
      {layout.hasWeekStrip && <WeekStrip />}
    </Card>
  );
}

function DropArea({ width, height }: { width: number; height: number }): ReactNode {
  const format = useDisplayFormat();
  const progress = useAppState(selectTodayProgress);
  const totalMl = useAppState((state) => selectTodayIntake(state).totalMl);
  const fontScale = Math.min(useWindowDimensions().fontScale, CARD_MAX_FONT_SCALE);

  const total = formatQuantity(progress.totalQuantity, format);
  const goal = `/ ${formatQuantityWithUnit(progress.goalQuantity, format)}`;
  const unit = UNIT_LABELS[format.unit];
  const { fonts, dropHeight } = getFigureLayout(
    { width, height, fontScale },
    { total, goal: formatQuantity(progress.goalQuantity, format), unit },
  );

  return (
    <View style={[styles.dropArea, { height }]}>
      <ProgressDrop progress={progress} totalMl={totalMl} height={dropHeight} />
      <Touchable
        testID="today-total"
        label={`${total} ${goal}`}
        accessibilityHint="Changes your daily goal"
        onPress={() => router.navigate('/goal')}
        style={styles.total}
      >
        <Text variant="figure" allowFontScaling={false} style={fonts.total}>{`${total} `}</Text>
        <Text variant="label" color="secondaryText" allowFontScaling={false} style={fonts.label}>
          {goal}
        </Text>
      </Touchable>
      <View testID="today-remaining" accessible style={styles.remaining}>
        <Text variant="heading" color="accent" allowFontScaling={false} style={fonts.remaining}>
          {formatQuantity(progress.remainingQuantity, format)}
          <Text
            variant="label"
            color="accent"
            allowFontScaling={false}
            isInline
            style={fonts.unit}
          >{` ${unit}`}</Text>
        </Text>
        <Text variant="label" color="secondaryText" allowFontScaling={false} style={fonts.label}>
          {' remaining'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: CARD_TOP_PADDING, paddingBottom: 0 },
  dropArea: { alignItems: 'center', justifyContent: 'flex-end' },
  total: { position: 'absolute', top: -4, left: 0 },
  remaining: { position: 'absolute', top: -4, right: 0, alignItems: 'flex-end' },
});
