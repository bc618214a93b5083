import { type ReactNode, useState } from 'react';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { type DescribedOption, RadioList } from '@/components/RadioList';
import { Sheet } from '@/components/sheet/Sheet';
import { useSheetActions } from '@/components/sheet/SheetHost';
import { useSubmitOnce } from '@/features/forms/useSubmitOnce';

interface ChoiceSheetProps<Value> {
  title: string;
  options: readonly DescribedOption<Value>[];
  value: Value;
  /** Resolves to whether the choice was stored. */
  onSave: (value: Value) => Promise<boolean>;
}

/** A row that shows the current option and opens a sheet to choose another. */
export function ChoiceRow<Value>({
  icon,
  ...sheetProps
}: ChoiceSheetProps<Value> & { icon: IconName }): ReactNode {
  const { openSheet } = useSheetActions();
  const { title, options, value } = sheetProps;
  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={options.find((option) => option.value === value)?.label}
      onPress={() => openSheet(<ChoiceSheet {...sheetProps} />)}
    />
  );
}

function ChoiceSheet<Value>({ title, options, value, onSave }: ChoiceSheetProps<Value>): ReactNode {
  const [storedValue, setStoredValue] = useState(value);
  const submitOnce = useSubmitOnce(useSheetActions().closeSheet);

  async function saveChoice(choice: Value): Promise<boolean> {
    const isStored = await onSave(choice);
    if (isStored) setStoredValue(choice);
    return isStored;
  }

  return (
    <Sheet title={title}>
      <RadioList
        label={title}
        options={options}
        value={storedValue}
        onChange={(choice) => submitOnce(() => saveChoice(choice))}
      />
    </Sheet>
  );
}
