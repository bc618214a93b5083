import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ErrorText } from '@/components/FormRow';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';
import { type AmountDraft, stepAmountDraft } from '@/domain/amountInput';
import { type AmountFormat, type AmountLimits, UNIT_LABELS } from '@/domain/amounts';
import { useRuntime } from '@/store/hooks';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/styles';

interface AmountFieldProps {
  label: string;
  testID?: string;
  draft: AmountDraft;
  limits: AmountLimits;
  format: AmountFormat;
  error?: string;
  onChange: (draft: AmountDraft) => void;
  /** A hint below the field, which an error replaces. */
  children: ReactNode;
}

export function AmountField({
  label,
  testID,
  draft,
  limits,
  format,
  error,
  onChange,
  children,
}: AmountFieldProps): ReactNode {
  const styles = useStyles();
  const { device } = useRuntime();
  const [isFocused, setIsFocused] = useState(false);
  const unitLabel = UNIT_LABELS[format.unit];
  const step = limits.steps[format.unit];

  function applyStep(delta: number): void {
    const stepped = stepAmountDraft(draft, delta, limits, format);
    onChange(stepped);
    device.announceMessage(`${stepped.text} ${unitLabel}`);
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <IconButton
          label="Decrease"
          icon="remove"
          variant="tinted"
          onPress={() => applyStep(-step)}
        />
        <View
          style={[styles.field, isFocused && styles.focused, error !== undefined && styles.invalid]}
        >
          <Text
            aria-hidden
            variant="rowTitle"
            color="secondaryText"
            maxFontSizeMultiplier={1}
            style={styles.unit}
          >
            {unitLabel}
          </Text>
          <TextInput
            variant="amount"
            testID={testID}
            aria-label={`${label} in ${unitLabel}`}
            value={draft.text}
            inputMode={format.unit === 'oz' ? 'decimal' : 'numeric'}
            selectTextOnFocus
            onChangeText={(text) => onChange({ text, exactMl: null })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </View>
        <IconButton label="Increase" icon="add" variant="tinted" onPress={() => applyStep(step)} />
      </View>
      <View style={styles.hint}>
        {error === undefined ? children : <ErrorText message={error} />}
      </View>
    </View>
  );
}

export function AmountHint({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="secondaryText" isCentered>
      {text}
    </Text>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  field: {
    flex: 1,
    maxWidth: 230,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
  // The input covers the unit, so a tap anywhere in the field focuses it.
  unit: { position: 'absolute', bottom: SPACING.xs, alignSelf: 'center' },
  input: {
    width: '100%',
    height: 88,
    paddingTop: 0,
    paddingBottom: 20,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  hint: { minHeight: 24, alignItems: 'center', justifyContent: 'center' },
}));
