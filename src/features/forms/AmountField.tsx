import { type ReactNode, type RefCallback, useState } from 'react';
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

const DIGIT_WIDTH = 33;

interface AmountFieldProps {
  label: string;
  testID?: string;
  /** Lets a form focus an invalid amount, which also scrolls it into view. */
  inputRef?: RefCallback<unknown>;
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
  inputRef,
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
          allowsRapidTaps
          onPress={() => applyStep(-step)}
        />
        <View
          style={[styles.field, isFocused && styles.focused, error !== undefined && styles.invalid]}
        >
          <TextInput
            ref={inputRef}
            variant="amount"
            testID={testID}
            aria-label={`${label} in ${unitLabel}`}
            value={draft.text}
            inputMode={format.unit === 'oz' ? 'decimal' : 'numeric'}
            selectTextOnFocus
            onChangeText={(text) => onChange({ text, exactMl: null })}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, { width: getInputWidth(draft.text) }]}
          />
          <Text
            aria-hidden
            variant="rowTitle"
            color="secondaryText"
            maxFontSizeMultiplier={1}
            style={styles.unit}
          >
            {unitLabel}
          </Text>
        </View>
        <IconButton
          label="Increase"
          icon="add"
          variant="tinted"
          allowsRapidTaps
          onPress={() => applyStep(step)}
        />
      </View>
      <View style={styles.hint}>
        {error === undefined ? children : <ErrorText message={error} />}
      </View>
    </View>
  );
}

/** Digits are tabular, so the input fits its text without being measured. */
function getInputWidth(text: string): number {
  const separatorCount = text.match(/[., ]/g)?.length ?? 0;
  return Math.max(text.length - separatorCount / 2, 2) * DIGIT_WIDTH + SPACING.xs;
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
    gap: 2,
  },
  field: {
    flex: 1,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
  unit: { flexShrink: 0, marginStart: 2, marginBottom: 10 },
  input: {
    flexShrink: 1,
    minWidth: 0,
    height: 68,
    padding: 0,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
  hint: { minHeight: 24, alignItems: 'center', justifyContent: 'center' },
}));
