import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { readDeviceLocale } from '../device/locale';
import { type PickerSelection, toNativeOptions, toPickerValue } from './pickerValues';

export function openAndroidPicker(
  selection: PickerSelection,
  onConfirm: (value: string) => void,
): void {
  DateTimePickerAndroid.open({
    ...toNativeOptions(selection),
    is24Hour: readDeviceLocale().uses24HourClock,
    onValueChange: (_event, date) => onConfirm(toPickerValue(selection.mode, date)),
  });
}
