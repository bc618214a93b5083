import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { GroupHeading } from '@/components/GroupHeading';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useTextWidth } from '@/components/useTextWidth';
import { formatAmount } from '@/domain/amounts';
import {
  findPresetUnit,
  formatAmountList,
  MAX_QUICK_AMOUNT_COUNT,
  MIN_QUICK_AMOUNT_COUNT,
  QUICK_AMOUNT_PRESETS,
} from '@/domain/quickAmounts';
import { VesselTile } from '@/features/vessels/Vessel';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { moveQuickAmount, removeQuickAmount, replaceAllQuickAmounts } from '@/store/quickAmounts';
import { selectQuickAmountsMl } from '@/store/selectors';

/** Below this text width, a row's three buttons leave no room for its vessel. */
const MIN_WIDTH_FOR_VESSEL = 375;

export function QuickAmountList(): ReactNode {
  const runtime = useRuntime();
  const format = useDisplayFormat();
  const amountsMl = useAppState(selectQuickAmountsMl);
  const presetMl = QUICK_AMOUNT_PRESETS[format.unit];
  const isPresetOffered =
    format.unit === 'oz'
      ? !presetMl.every((amountMl) => amountsMl.includes(amountMl))
      : findPresetUnit(amountsMl) === 'oz';

  return (
    <>
      <GroupHeading
        title="Quick-add amounts"
        detail={`${amountsMl.length} of ${MAX_QUICK_AMOUNT_COUNT}`}
      />
      <ListCard>
        {amountsMl.map((amountMl, index) => (
          <QuickAmountRow
            key={amountMl}
            amountMl={amountMl}
            index={index}
            rowCount={amountsMl.length}
          />
        ))}
      </ListCard>
      {amountsMl.length < MAX_QUICK_AMOUNT_COUNT && (
        <Button
          label="Add amount"
          icon="add"
          variant="outlined"
          onPress={() => router.navigate('/quick-amount')}
        />
      )}
      {isPresetOffered && (
        <Button
          label={`Use ${formatAmountList(presetMl, format)}`}
          variant="outlined"
          onPress={() => replaceAllQuickAmounts(runtime, presetMl)}
        />
      )}
    </>
  );
}

interface QuickAmountRowProps {
  amountMl: number;
  index: number;
  rowCount: number;
}

function QuickAmountRow({ amountMl, index, rowCount }: QuickAmountRowProps): ReactNode {
  const runtime = useRuntime();
  const title = formatAmount(amountMl, useDisplayFormat());
  const hasRoomForVessel = useTextWidth() >= MIN_WIDTH_FOR_VESSEL;

  return (
    <ListRow
      leading={hasRoomForVessel && <VesselTile amountMl={amountMl} />}
      title={title}
      subtitle={index === 0 ? 'Used in reminders' : undefined}
      onPress={() => router.navigate({ pathname: '/quick-amount', params: { amountMl } })}
      trailing={
        <>
          <IconButton
            label={`Move ${title} up`}
            icon="arrow-up"
            disabled={index === 0}
            onPress={() => moveQuickAmount(runtime, amountMl, -1)}
          />
          <IconButton
            label={`Move ${title} down`}
            icon="arrow-down"
            disabled={index === rowCount - 1}
            onPress={() => moveQuickAmount(runtime, amountMl, 1)}
          />
          <IconButton
            label={`Remove ${title}`}
            icon="trash-outline"
            disabled={rowCount <= MIN_QUICK_AMOUNT_COUNT}
            onPress={() => removeQuickAmount(runtime, amountMl)}
          />
        </>
      }
    />
  );
}
