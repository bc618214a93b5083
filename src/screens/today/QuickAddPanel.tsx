import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { useSheetActions } from '@/components/sheet/SheetHost';
import { Text } from '@/components/Text';
import { ToastExclusionZone } from '@/components/toast/ToastExclusionZone';
import { Touchable } from '@/components/Touchable';
import { useTextWidth } from '@/components/useTextWidth';
import { formatAmount, formatAmountValue, UNIT_LABELS } from '@/domain/amounts';
import type { Unit } from '@/domain/model';
import { addEntry } from '@/store/entries';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { selectQuickAmountsMl } from '@/store/selectors';
import { GRID_MAX_FONT_SCALE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { DropGlyph } from '@/features/drop/DropGlyph';
import { EntrySheet } from '../entry/EntrySheet';

const MIN_GLYPH_HEIGHT = 8;
const MAX_GLYPH_HEIGHT = 38;
/** The amount whose glyph is halfway between the two heights. */
const MIDPOINT_ML = 250;
/** Below this text width, the unit goes under the number. */
const MIN_WIDTH_FOR_INLINE_UNIT: Record<Unit, number> = { ml: 320, oz: 375 };

export function QuickAddPanel(): ReactNode {
  const styles = useStyles();
  const amountsMl = useAppState(selectQuickAmountsMl);
  const isFocused = useIsFocused();
  const { openSheet } = useSheetActions();
  return (
    <ToastExclusionZone isActive={isFocused} style={styles.panel}>
      <View style={styles.row}>
        {amountsMl.map((amountMl) => (
          <QuickAddButton key={amountMl} amountMl={amountMl} />
        ))}
      </View>
      <Button
        label="Custom"
        icon="add"
        variant="outlined"
        onPress={() => openSheet(<EntrySheet />)}
      />
    </ToastExclusionZone>
  );
}

function QuickAddButton({ amountMl }: { amountMl: number }): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const { openSheet } = useSheetActions();
  const isUnitInline = useTextWidth() >= MIN_WIDTH_FOR_INLINE_UNIT[format.unit];
  const openWithAmount = (): void => openSheet(<EntrySheet initialAmountMl={amountMl} />);

  return (
    <Touchable
      testID="quick-add"
      label={`Add ${formatAmount(amountMl, format)}`}
      accessibilityActions={[{ name: 'longpress', label: 'Adjust before adding' }]}
      onAccessibilityAction={openWithAmount}
      onPress={() => addEntry(runtime, amountMl)}
      onLongPress={openWithAmount}
      style={styles.button}
    >
      <View style={styles.glyph}>
        <DropGlyph height={getGlyphHeight(amountMl) * (isUnitInline ? 1 : 0.75)} />
      </View>
      <View style={isUnitInline ? styles.inlineAmount : styles.stackedAmount}>
        <Text variant="rowTitle" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
          {formatAmountValue(amountMl, format)}
        </Text>
        <Text
          variant="smallLabel"
          color="secondaryText"
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {` ${UNIT_LABELS[format.unit]}`}
        </Text>
      </View>
    </Touchable>
  );
}

/** Grows over the whole range of amounts, and fastest across everyday glass sizes. */
function getGlyphHeight(amountMl: number): number {
  const ratio = amountMl / (amountMl + MIDPOINT_ML);
  return MIN_GLYPH_HEIGHT + ratio * (MAX_GLYPH_HEIGHT - MIN_GLYPH_HEIGHT);
}

const useStyles = createStyleHook((palette) => ({
  panel: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    flex: 1,
    height: 80,
    alignItems: 'center',
    paddingBottom: 6,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.card,
    boxShadow: `0 6px 16px ${palette.cardShadow}`,
  },
  glyph: { flex: 1, justifyContent: 'flex-end' },
  inlineAmount: { flexDirection: 'row', alignItems: 'baseline', marginVertical: SPACING.xs },
  stackedAmount: { alignItems: 'center' },
}));
