import type { ReactNode } from 'react';
import { Switch as NativeSwitch, StyleSheet } from 'react-native';
import { usePalette } from '@/theme/styles';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeSwitch
      accessible
      accessibilityLabel={label}
      value={value}
      trackColor={{ false: palette.outline, true: palette.switchOn }}
      thumbColor={palette.switchThumb}
      onValueChange={onChange}
      style={styles.switch}
    />
  );
}

const styles = StyleSheet.create({ switch: { alignSelf: 'center', margin: 6 } });
