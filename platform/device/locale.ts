import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale, Weekday } from '@/domain/model';

const MONDAY: Weekday = 1;

export function readDeviceLocale(): DeviceLocale {
  const [{ decimalSeparator, digitGroupingSeparator }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    uses24HourClock: uses24hourClock ?? true,
    // expo-localization numbers weekdays from Sunday = 1.
    weekStart: firstWeekday === null ? MONDAY : ((firstWeekday - 1) as Weekday),
    decimalSeparator: decimalSeparator ?? '.',
    groupSeparator: digitGroupingSeparator ?? '',
  };
}
