import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FIELD_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';
import { type PickerProps, useControls } from './controls';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PickerFieldProps extends Omit<PickerProps, 'style' | 'children'> {
  icon?: IconName;
  /** A short word before the value, such as "From". */
  prefix?: string;
}

/** A field that opens the system's date or time picker. */
export function PickerField({ icon, prefix, ...pickerProps }: PickerFieldProps): ReactNode {
  const styles = useStyles();
  const { Picker } = useControls();
  return (
    <Picker {...pickerProps} style={styles.field}>
      {icon && <Icon name={icon} />}
      {prefix !== undefined && (
        <Text variant="caption" color="secondaryText">
          {prefix}
        </Text>
      )}
      <Text>{pickerProps.valueText}</Text>
    </Picker>
  );
}

/** Two picker fields side by side, or stacked if they do not fit. */
export function PickerPair({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.pair}>{children}</View>;
}

const useStyles = createStyleHook((palette) => ({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: {
    flexGrow: 1,
    minWidth: '47%',
    maxWidth: '100%',
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: palette.field,
  },
}));
