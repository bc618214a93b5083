import type { ReactNode } from 'react';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Switch } from './Switch';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={<Switch label={rowProps.title} value={value} onChange={onChange} />}
    />
  );
}
