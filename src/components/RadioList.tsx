import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { Icon } from './Icon';
import type { ChoiceProps, Option } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface DescribedOption<Value> extends Option<Value> {
  description?: string;
}

export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, DescribedOption<Value>>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" collapsable={false} aria-label={label} style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            accessibilityHint={option.description}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <View style={styles.text}>
              <Text variant="rowTitle">{option.label}</Text>
              {option.description !== undefined && (
                <Text variant="caption" color="secondaryText">
                  {option.description}
                </Text>
              )}
            </View>
            <RadioMark isSelected={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
}

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isSelected ? 'accent' : 'secondaryText'}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  list: { gap: SPACING.sm },
  option: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentTint },
  text: { flex: 1 },
}));
