import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { GroupHeading } from '@/components/GroupHeading';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useSheetActions } from '@/components/sheet/SheetHost';
import { useTextWidth } from '@/components/useTextWidth';
import { formatAmount } from '@/domain/amounts';
import {
  MAX_QUICK_AMOUNT_COUNT,
  MIN_QUICK_AMOUNT_COUNT,
  moveAmount,
  ROUND_SIZES_ML,
  ROUND_SIZES_OZ,
} from '@/domain/quickAmounts';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { setQuickAmounts } from '@/store/preferences';
import { selectQuickAmountsMl } from '@/store/selectors';
import { DOUBLE_TAP_TIMEOUT_MS } from '@/theme/metrics';
import { QuickAmountSheet } from './QuickAmountSheet';

/** Below this text width, a row's three buttons leave no room for its icon. */
const MIN_WIDTH_FOR_ICON = 375;

export function QuickAmountList(): ReactNode {
  const runtime = useRuntime();
  const { unit } = useDisplayFormat();
  const amountsMl = useAppState(selectQuickAmountsMl);
  const { openSheet } = useSheetActions();
  const hasRoundSizes = ROUND_SIZES_ML.every((amountMl) => amountsMl.includes(amountMl));
  const [isRemoving, setIsRemoving] = useState(false);

  // The next row moves under the finger, so a double tap would otherwise remove that one too.
  async function removeAmount(removedMl: number): Promise<void> {
    setIsRemoving(true);
    const remainingMl = amountsMl.filter((amountMl) => amountMl !== removedMl);
    await setQuickAmounts(runtime, remainingMl);
    setTimeout(() => setIsRemoving(false), DOUBLE_TAP_TIMEOUT_MS);
  }

  return (
    <>
      <GroupHeading
        title="Quick-add amounts"
        detail={`${amountsMl.length} of ${MAX_QUICK_AMOUNT_COUNT}`}
      />
      <ListCard>
        {amountsMl.map((amountMl) => (
          <QuickAmountRow
            key={amountMl}
            amountMl={amountMl}
            amountsMl={amountsMl}
            canRemove={!isRemoving && amountsMl.length > MIN_QUICK_AMOUNT_COUNT}
            onRemove={() => removeAmount(amountMl)}
          />
        ))}
      </ListCard>
      {amountsMl.length < MAX_QUICK_AMOUNT_COUNT && (
        <Button
          label="Add amount"
          icon="add"
          variant="outlined"
          onPress={() => openSheet(<QuickAmountSheet amountsMl={amountsMl} />)}
        />
      )}
      {unit === 'oz' && !hasRoundSizes && (
        <Button
          label={`Use ${ROUND_SIZES_OZ.join(', ')} fl oz`}
          variant="outlined"
          onPress={() => setQuickAmounts(runtime, ROUND_SIZES_ML)}
        />
      )}
    </>
  );
}

interface QuickAmountRowProps {
  amountMl: number;
  amountsMl: readonly number[];
  canRemove: boolean;
  onRemove: () => void;
}

function QuickAmountRow({
  amountMl,
  amountsMl,
  canRemove,
  onRemove,
}: QuickAmountRowProps): ReactNode {
  const runtime = useRuntime();
  const title = formatAmount(amountMl, useDisplayFormat());
  const { openSheet } = useSheetActions();
  const hasRoomForIcon = useTextWidth() >= MIN_WIDTH_FOR_ICON;
  const index = amountsMl.indexOf(amountMl);

  return (
    <ListRow
      icon={hasRoomForIcon ? 'water-outline' : undefined}
      title={title}
      subtitle={index === 0 ? 'Used in reminders' : undefined}
      onPress={() => openSheet(<QuickAmountSheet amountsMl={amountsMl} editedMl={amountMl} />)}
      trailing={
        <>
          <IconButton
            label={`Move ${title} up`}
            icon="arrow-up"
            disabled={index === 0}
            onPress={() => setQuickAmounts(runtime, moveAmount(amountsMl, index, index - 1))}
          />
          <IconButton
            label={`Move ${title} down`}
            icon="arrow-down"
            disabled={index === amountsMl.length - 1}
            onPress={() => setQuickAmounts(runtime, moveAmount(amountsMl, index, index + 1))}
          />
          <IconButton
            label={`Remove ${title}`}
            icon="trash-outline"
            disabled={!canRemove}
            onPress={onRemove}
          />
        </>
      }
    />
  );
}
