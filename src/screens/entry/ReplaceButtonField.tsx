import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FormRow } from '@/components/FormRow';
import { LinkButton } from '@/components/LinkButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatAmount, formatAmountValue } from '@/domain/amounts';
import { useSubmitOnce } from '@/features/forms/useSubmitOnce';
import { Vessel } from '@/features/vessels/Vessel';
import { useAppState, useDisplayFormat } from '@/store/hooks';
import { selectQuickAmountsMl } from '@/store/selectors';
import { GRID_MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';

interface ReplaceButtonFieldProps {
  /** Resolves to `false` if the write failed. */
  onReplace: (oldMl: number) => Promise<boolean>;
  /** Called after a replacement and on Cancel. */
  onFinish: () => void;
}

/** Asks which quick amount to replace. */
export function ReplaceButtonField({ onReplace, onFinish }: ReplaceButtonFieldProps): ReactNode {
  const styles = useStyles();
  const format = useDisplayFormat();
  const amountsMl = useAppState(selectQuickAmountsMl);
  const submitOnce = useSubmitOnce(onFinish);
  return (
    <FormRow
      label="Replace which button?"
      trailing={<LinkButton label="Cancel" onPress={onFinish} />}
    >
      <View style={styles.row}>
        {amountsMl.map((amountMl) => (
          <Touchable
            key={amountMl}
            label={`Replace ${formatAmount(amountMl, format)}`}
            onPress={() => submitOnce(() => onReplace(amountMl))}
            style={styles.button}
          >
            <Vessel amountMl={amountMl} height={42} color="accent" />
            <Text variant="rowTitle" color="accent" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
              {formatAmountValue(amountMl, format)}
            </Text>
          </Touchable>
        ))}
      </View>
    </FormRow>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    flex: 1,
    // The height of the two rows of chips that this replaces, so the sheet does not resize.
    height: 2 * MIN_TOUCH_SIZE + SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.tile,
    backgroundColor: palette.accentTint,
  },
}));
