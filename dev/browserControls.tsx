import { type CSSProperties, type ReactNode, useState } from 'react';
import { TextInput, View } from 'react-native';
import type { Controls, PickerProps } from '@/components/controls';
import { usePalette } from '@/theme/styles';
import './preview.css';

const INVISIBLE_INPUT: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** Draws the app's field, with the browser's own date or time input invisible on top of it. */
function BrowserPicker({
  mode,
  value,
  minimumDay,
  maximumDay,
  label,
  onChange,
  style,
  children,
}: PickerProps): ReactNode {
  const outlineColor = usePalette().accent;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        style,
        isFocused && { outlineColor, outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2 },
      ]}
    >
      {children}
      <input
        type={mode}
        aria-label={label}
        value={value}
        min={minimumDay}
        max={maximumDay}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={INVISIBLE_INPUT}
      />
    </View>
  );
}

export const BROWSER_CONTROLS: Controls = {
  Picker: BrowserPicker,
  // The sheet library's own input throws on blur in a browser.
  SheetTextInput: TextInput,
  moveAccessibilityFocus(hostInstance) {
    const element = hostInstance as unknown as HTMLElement;
    element.tabIndex = -1;
    element.style.outline = 'none';
    element.focus({ preventScroll: true });
  },
  interceptBackButton(onBack) {
    const handleKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') onBack();
    };
    addEventListener('keyup', handleKey);
    return () => removeEventListener('keyup', handleKey);
  },
};
