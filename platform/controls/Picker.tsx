import { type ReactNode, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import type { PickerProps } from '@/components/controls';
import { Touchable } from '@/components/Touchable';
import { openAndroidPicker } from './androidPicker';
import { IosPickerDialog } from './IosPickerDialog';

export function Picker({
  label,
  valueText,
  onChange,
  style,
  children,
  ...selection
}: PickerProps): ReactNode {
  const [isIosDialogOpen, setIsIosDialogOpen] = useState(false);

  function confirmValue(value: string): void {
    setIsIosDialogOpen(false);
    if (value !== selection.value) onChange(value);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') openAndroidPicker(selection, confirmValue);
    else setIsIosDialogOpen(true);
  }

  return (
    <>
      <Touchable label={label} aria-valuetext={valueText} onPress={openPicker} style={style}>
        {children}
      </Touchable>
      {isIosDialogOpen && (
        <IosPickerDialog
          title={label}
          selection={selection}
          onConfirm={confirmValue}
          onCancel={() => setIsIosDialogOpen(false)}
        />
      )}
    </>
  );
}
