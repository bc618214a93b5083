import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { CARD_PADDING } from '@/theme/metrics';
import { ColorSchemeContext } from '@/theme/styles';
import { type PickerSelection, toNativeOptions, toPickerValue } from './pickerValues';

interface IosPickerDialogProps {
  title: string;
  selection: PickerSelection;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export function IosPickerDialog({
  title,
  selection,
  onConfirm,
  onCancel,
}: IosPickerDialogProps): ReactNode {
  const colorScheme = use(ColorSchemeContext);
  const [draftValue, setDraftValue] = useState(selection.value);
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <View style={styles.container}>
        <DateTimePicker
          {...toNativeOptions({ ...selection, value: draftValue })}
          testID="picker-wheels"
          display="spinner"
          themeVariant={colorScheme}
          onValueChange={(_event, date) => setDraftValue(toPickerValue(selection.mode, date))}
          style={styles.wheels}
        />
      </View>
      <Button label="Done" onPress={() => onConfirm(draftValue)} />
      <Button label="Cancel" variant="plain" onPress={onCancel} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The wheels need 280 pt, which a 320 pt screen has only without the card's padding.
  container: { alignItems: 'center', marginHorizontal: -CARD_PADDING },
  // The native view overrides `width` with its preferred size.
  wheels: { maxWidth: '100%' },
});
