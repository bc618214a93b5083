import type { ReactNode } from 'react';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Switch, type SwitchProps } from './Switch';

interface SwitchRowProps extends Omit<SwitchProps, 'label'> {
  icon: IconName;
  title: string;
  subtitle: string;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={<Switch label={rowProps.title} value={value} onChange={onChange} />}
    />
  );
}
