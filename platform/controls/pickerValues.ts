import type { PickerProps } from '@/components/controls';
import { EARLIEST_DAY, getClockTime, toDayKey, toLocalDate } from '@/domain/days';
import type { DayKey } from '@/domain/model';

export type PickerSelection = Pick<PickerProps, 'mode' | 'value' | 'minimumDay' | 'maximumDay'>;

interface NativePickerOptions {
  mode: PickerProps['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName?: string;
}

export function toNativeOptions({
  mode,
  value,
  minimumDay,
  maximumDay,
}: PickerSelection): NativePickerOptions {
  // UTC has no clock changes, so every time of day exists in it.
  if (mode === 'time') {
    return { mode, value: new Date(`${EARLIEST_DAY}T${value}:00Z`), timeZoneName: 'UTC' };
  }
  return {
    mode,
    value: toLocalNoon(value),
    minimumDate: minimumDay === undefined ? undefined : toLocalNoon(minimumDay),
    maximumDate: maximumDay === undefined ? undefined : toLocalNoon(maximumDay),
  };
}

export function toPickerValue(mode: PickerProps['mode'], date: Date): string {
  return mode === 'time' ? getClockTime(date.toISOString()) : toDayKey(date);
}

/** Hermes ignores past changes to a zone's offset, so its midnight can fall on the wrong day. */
function toLocalNoon(dayKey: DayKey): Date {
  return toLocalDate(dayKey, '12:00');
}
