import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale, Weekday } from '@/domain/model';
import { isMonthFirstRegion } from '@/domain/regions';

const MONDAY: Weekday = 1;

export function readDeviceLocale(): DeviceLocale {
  const [{ decimalSeparator, digitGroupingSeparator, regionCode }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    uses24HourClock: uses24hourClock ?? true,
    isMonthFirst: isMonthFirstRegion(regionCode),
    // expo-localization numbers weekdays from Sunday = 1.
    weekStart: firstWeekday === null ? MONDAY : ((firstWeekday - 1) as Weekday),
    decimalSeparator: decimalSeparator ?? '.',
    groupSeparator: digitGroupingSeparator ?? '',
  };
}
