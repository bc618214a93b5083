import { type ReactNode, useState } from 'react';
import { Button } from '@/components/Button';
import { RadioList } from '@/components/RadioList';
import type { Unit } from '@/domain/model';
import { findPresetUnit, QUICK_AMOUNT_PRESETS } from '@/domain/quickAmounts';
import { QuickAmountPresetField } from '@/features/forms/QuickAmountPresetField';
import { Sheet } from '@/features/sheet/Sheet';
import { useSheet } from '@/features/sheet/useSheet';
import { useAppState, useDisplayFormat, useRuntime } from '@/store/hooks';
import { setUnit } from '@/store/preferences';
import { replaceAllQuickAmounts } from '@/store/quickAmounts';
import { selectQuickAmountsMl } from '@/store/selectors';
import { UNIT_OPTIONS } from './options';

/** After a switch, stays open to offer round sizes if the quick amounts are still a preset. */
export function UnitSheet(): ReactNode {
  const runtime = useRuntime();
  const sheet = useSheet();
  const format = useDisplayFormat();
  const presetUnit = useAppState((state) => findPresetUnit(selectQuickAmountsMl(state)));
  const [isOfferingPresets, setIsOfferingPresets] = useState(false);

  async function saveUnit(unit: Unit): Promise<void> {
    if (!(await setUnit(runtime, unit))) return;
    if (unit !== format.unit && presetUnit !== null && presetUnit !== unit) {
      setIsOfferingPresets(true);
    } else sheet.closeSheet();
  }

  async function savePreset(unit: Unit): Promise<void> {
    if (await replaceAllQuickAmounts(runtime, QUICK_AMOUNT_PRESETS[unit])) sheet.closeSheet();
  }

  return (
    <Sheet
      controller={sheet}
      title="Unit"
      footer={isOfferingPresets && <Button label="Done" onPress={sheet.closeSheet} />}
    >
      <RadioList label="Unit" options={UNIT_OPTIONS} value={format.unit} onChange={saveUnit} />
      {isOfferingPresets && presetUnit !== null && (
        <QuickAmountPresetField format={format} value={presetUnit} onChange={savePreset} />
      )}
    </Sheet>
  );
}
