import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

/** A wrapper, so that inline requires load the sheet library on first render and not at launch. */
export function SheetTextInput(props: TextInputProps): ReactNode {
  return <BottomSheetTextInput {...props} />;
}
