import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTextWidth } from './useTextWidth';

/** Below this text width, chips wrap to two a row. */
const MIN_WIDTH_FOR_FOUR_COLUMNS = 280;
const COLUMN_WIDTHS = { 2: '45%', 3: '30%', 4: '21%' } as const;

interface ChipProps {
  text: string;
  /** The accessible name, if `text` is not enough. */
  label?: string;
  isSelected: boolean;
  /** How many such chips share a row. */
  columnCount?: 3 | 4;
  onPress: () => void;
}

export function Chip({ text, label, isSelected, columnCount = 4, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  const flexBasis = COLUMN_WIDTHS[useTextWidth() >= MIN_WIDTH_FOR_FOUR_COLUMNS ? columnCount : 2];
  return (
    <Touchable
      role="radio"
      allowsRapidTaps
      aria-checked={isSelected}
      label={label ?? text}
      onPress={onPress}
      style={[styles.chip, { flexBasis }, isSelected && styles.selected]}
    >
      <Text variant="label" color={isSelected ? 'accent' : 'text'} isCentered>
        {text}
      </Text>
    </Touchable>
  );
}

export function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" collapsable={false} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  selected: { borderWidth: 2, borderColor: palette.accent, backgroundColor: palette.accentTint },
}));
