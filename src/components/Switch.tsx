import { type ReactNode, useState } from 'react';
import { Switch as NativeSwitch, StyleSheet } from 'react-native';
import { usePalette } from '@/theme/styles';

export interface SwitchProps {
  label: string;
  value: boolean;
  /** If it returns a promise, the switch shows the new value until that resolves. */
  onChange: (value: boolean) => Promise<unknown> | void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  const palette = usePalette();
  // The native switch moves back at once unless `value` changes in the same event.
  const [pendingChange, setPendingChange] = useState<{ value: boolean } | null>(null);

  async function handleChange(newValue: boolean): Promise<void> {
    const change = { value: newValue };
    setPendingChange(change);
    await onChange(newValue);
    setPendingChange((current) => (current === change ? null : current));
  }

  return (
    <NativeSwitch
      accessible
      accessibilityLabel={label}
      value={pendingChange?.value ?? value}
      trackColor={{ false: palette.outline, true: palette.switchOn }}
      thumbColor={palette.switchThumb}
      onValueChange={handleChange}
      style={styles.switch}
    />
  );
}

const styles = StyleSheet.create({ switch: { alignSelf: 'center', margin: 6 } });
