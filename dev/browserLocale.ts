import type { DeviceLocale } from '@/domain/model';
import { isMonthFirstRegion } from '@/domain/regions';
import { shiftWeekday } from '@/domain/weekdays';

/** expo-localization reports neither the clock format nor the week start in Chromium. */
export function readBrowserLocale(): DeviceLocale {
  const locale = new Intl.Locale(navigator.language);
  const numberParts = new Intl.NumberFormat(locale).formatToParts(10_000.5);
  return {
    uses24HourClock: locale.getHourCycles().includes('h23'),
    isMonthFirst: isMonthFirstRegion(locale.maximize().region),
    weekStart: shiftWeekday(0, locale.getWeekInfo().firstDay),
    decimalSeparator: numberParts.find(({ type }) => type === 'decimal')?.value ?? '.',
    groupSeparator: numberParts.find(({ type }) => type === 'group')?.value ?? '',
  };
}
