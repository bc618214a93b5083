import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatAmount, formatAmountValue, UNIT_LABELS } from '@/domain/amounts';
import { Vessel } from '@/features/vessels/Vessel';
import { addEntry } from '@/store/entries';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { selectQuickAmountsMl } from '@/store/selectors';
import { GRID_MAX_FONT_SCALE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { type ButtonLayout, getButtonLayout, getCustomButtonLayout } from './buttonLayout';
import { BUTTON_GAP, type TodayLayout } from './todayLayout';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Adjust before adding' }];

export function QuickAddPanel({ layout }: { layout: TodayLayout }): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  const amountsMl = useAppState(selectQuickAmountsMl);
  const { fontScale } = useWindowDimensions();
  const values = amountsMl.map((amountMl) => formatAmountValue(amountMl, format));
  const button = getButtonLayout(layout, fontScale, values, UNIT_LABELS[format.unit]);
  const custom = getCustomButtonLayout(layout, amountsMl.length);

  return (
    <View style={styles.panel}>
      <View style={styles.amounts}>
        {amountsMl.map((amountMl) => (
          <QuickAddButton key={amountMl} amountMl={amountMl} layout={button} />
        ))}
      </View>
      <Touchable
        label="Custom"
        onPress={() => router.navigate('/entry')}
        style={[styles.button, styles.custom, { width: custom.width }]}
      >
        <Icon name="add" size={28} color="accent" />
        <Text
          variant={custom.labelScale < 1 ? 'smallLabel' : 'label'}
          color="accent"
          maxFontSizeMultiplier={Math.min(Math.max(custom.labelScale, 1), GRID_MAX_FONT_SCALE)}
        >
          Custom
        </Text>
      </Touchable>
    </View>
  );
}

function QuickAddButton({
  amountMl,
  layout,
}: {
  amountMl: number;
  layout: ButtonLayout;
}): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const openWithAmount = (): void => router.navigate({ pathname: '/entry', params: { amountMl } });

  return (
    <Touchable
      testID="quick-add"
      label={`Add ${formatAmount(amountMl, format)}`}
      allowsRapidTaps
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={openWithAmount}
      onPress={() => addEntry(runtime, amountMl)}
      onLongPress={openWithAmount}
      style={[styles.button, layout.frame]}
    >
      {layout.vesselHeight > 0 && (
        <Vessel
          amountMl={amountMl}
          height={layout.vesselHeight}
          color="onWater"
          isCentered={layout.frame.flexDirection === 'row'}
        />
      )}
      <View style={layout.isUnitInline ? styles.inlineAmount : styles.stackedAmount}>
        <Text variant="rowTitle" color="onWater" maxFontSizeMultiplier={layout.numberMaxScale}>
          {formatAmountValue(amountMl, format)}
        </Text>
        <Text
          variant="smallLabel"
          color="onWater"
          maxFontSizeMultiplier={layout.unitMaxScale}
          style={!layout.isUnitInline && styles.stackedUnit}
        >
          {layout.isUnitInline ? ` ${UNIT_LABELS[format.unit]}` : UNIT_LABELS[format.unit]}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  panel: { flexDirection: 'row', gap: BUTTON_GAP },
  amounts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: BUTTON_GAP },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
    rowGap: 2,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.waterBottom,
    boxShadow: `0 4px 10px ${palette.buttonShadow}`,
  },
  custom: {
    flexGrow: 0,
    rowGap: SPACING.xs,
    backgroundColor: palette.card,
    boxShadow: `0 4px 10px ${palette.cardShadow}`,
  },
  inlineAmount: { flexDirection: 'row', alignItems: 'baseline' },
  stackedAmount: { alignItems: 'center' },
  stackedUnit: { marginTop: -SPACING.xs },
}));
