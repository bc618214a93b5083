import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup } from '@/components/Chip';
import { FormRow } from '@/components/FormRow';
import { LinkButton } from '@/components/LinkButton';
import { Text } from '@/components/Text';
import { formatAmount, formatAmountValue, includesAmount } from '@/domain/amounts';
import { listPreferredAmounts } from '@/domain/preferredAmounts';
import { MAX_QUICK_AMOUNT_COUNT } from '@/domain/quickAmounts';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { addQuickAmount, replaceQuickAmount } from '@/store/quickAmounts';
import { selectAmountUsage, selectQuickAmountsMl } from '@/store/selectors';
import { SPACING } from '@/theme/metrics';
import { ReplaceButtonField } from './ReplaceButtonField';
import { UsualAmountHint } from './UsualAmountHint';

interface PreferredAmountsProps {
  selectedMl: number | null;
  onSelect: (amountMl: number) => void;
}

interface Replacement {
  oldMl: number;
  newMl: number;
}

export function PreferredAmounts({ selectedMl, onSelect }: PreferredAmountsProps): ReactNode {
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const quickAmountsMl = useAppState(selectQuickAmountsMl);
  // Read once, so that saving an entry does not change the chips of the closing sheet.
  const [usage] = useState(() => selectAmountUsage(runtime.store.getState()));
  const [isReplacing, setIsReplacing] = useState(false);
  // The sheet covers the toast's Undo, so it offers its own.
  const [replacement, setReplacement] = useState<Replacement | null>(null);
  const amountsMl = listPreferredAmounts(quickAmountsMl, usage, format.unit);
  const hasButton = selectedMl !== null && includesAmount(quickAmountsMl, selectedMl, format.unit);
  const canKeep = selectedMl !== null && !hasButton;

  async function replaceAmount(oldMl: number, newMl: number): Promise<boolean> {
    const isSaved = await replaceQuickAmount(runtime, oldMl, newMl);
    if (isSaved) setReplacement({ oldMl, newMl });
    return isSaved;
  }

  async function revertReplacement({ oldMl, newMl }: Replacement): Promise<void> {
    if (await replaceQuickAmount(runtime, newMl, oldMl)) setReplacement(null);
  }

  if (isReplacing && canKeep) {
    return (
      <ReplaceButtonField
        onReplace={(oldMl) => replaceAmount(oldMl, selectedMl)}
        onFinish={() => setIsReplacing(false)}
      />
    );
  }

  function keepAmount(): void {
    if (quickAmountsMl.length >= MAX_QUICK_AMOUNT_COUNT) setIsReplacing(true);
    else if (canKeep) void addQuickAmount(runtime, selectedMl);
  }

  function renderButtonAction(): ReactNode {
    if (replacement?.newMl === selectedMl) {
      return (
        <LinkButton
          label={`Put ${formatAmountValue(replacement.oldMl, format)} back`}
          icon="arrow-undo-circle"
          onPress={() => revertReplacement(replacement)}
        />
      );
    }
    if (hasButton) {
      return (
        <Text
          variant="caption"
          color="secondaryText"
          maxFontSizeMultiplier={1.6}
          style={styles.status}
        >
          Has a button
        </Text>
      );
    }
    return (
      <LinkButton
        label="Keep as a button"
        icon="star-outline"
        disabled={!canKeep}
        onPress={keepAmount}
      />
    );
  }

  return (
    <FormRow label="Preferred amounts" trailing={renderButtonAction()}>
      <UsualAmountHint amountMl={selectedMl} />
      <ChipGroup label="Preferred amounts">
        {amountsMl.map((amountMl) => (
          <Chip
            key={amountMl}
            text={formatAmountValue(amountMl, format)}
            label={formatAmount(amountMl, format)}
            isSelected={selectedMl !== null && includesAmount([selectedMl], amountMl, format.unit)}
            columnCount={amountsMl.length > 6 ? 4 : 3}
            onPress={() => onSelect(amountMl)}
          />
        ))}
      </ChipGroup>
    </FormRow>
  );
}

// As tall as the link that it replaces, so the chips do not move.
const styles = StyleSheet.create({ status: { paddingVertical: SPACING.xs } });
