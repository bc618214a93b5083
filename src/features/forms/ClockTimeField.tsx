import type { ReactNode } from 'react';
import type { IconName } from '@/components/Icon';
import { PickerField } from '@/components/PickerField';
import { formatClockTime } from '@/domain/dateFormat';
import type { ClockTime } from '@/domain/model';
import { useDisplayFormat } from '@/store/hooks';

interface ClockTimeFieldProps {
  label: string;
  icon?: IconName;
  prefix?: string;
  value: ClockTime;
  onChange: (value: ClockTime) => void;
}

export function ClockTimeField(props: ClockTimeFieldProps): ReactNode {
  const valueText = formatClockTime(props.value, useDisplayFormat());
  return <PickerField {...props} mode="time" valueText={valueText} />;
}
