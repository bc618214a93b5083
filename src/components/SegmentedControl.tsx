import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GRID_MAX_FONT_SCALE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value, Item = Option<Value>> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Item[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" collapsable={false} aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Segment
          key={option.label}
          {...option}
          isSelected={option.value === value}
          onSelect={onChange}
        />
      ))}
    </View>
  );
}

interface SegmentProps<Value> extends Option<Value> {
  isSelected: boolean;
  onSelect: (value: Value) => void;
}

function Segment<Value>({ value, label, isSelected, onSelect }: SegmentProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      testID={`segment-${label}`}
      role="radio"
      allowsRapidTaps
      aria-checked={isSelected}
      label={label}
      onPress={() => onSelect(value)}
      style={styles.target}
    >
      <View style={[styles.segment, isSelected && styles.selected]}>
        <Text
          variant="label"
          color={isSelected ? 'text' : 'secondaryText'}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: palette.field,
  },
  target: { flexGrow: 1, paddingVertical: SPACING.xs, borderRadius: RADIUS.field },
  segment: {
    minHeight: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.iconTile,
  },
  selected: {
    backgroundColor: palette.selectedSegment,
    boxShadow: `0 1px 3px ${palette.cardShadow}`,
  },
}));
