import type { Weekday } from './model';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export const EVERY_DAY_MASK = 0b1111111;
export const WORKDAYS_MASK = 0b0111110;
export const WEEKEND_MASK = 0b1000001;

export function shiftWeekday(weekday: number, dayCount: number): Weekday {
  return ((((weekday + dayCount) % 7) + 7) % 7) as Weekday;
}

export function listWeekdays(weekStart: Weekday): Weekday[] {
  return WEEKDAY_NAMES.map((_, index) => shiftWeekday(weekStart, index));
}

export function hasWeekday(mask: number, weekday: number): boolean {
  return (mask & (1 << weekday)) !== 0;
}

export function countWeekdays(mask: number): number {
  let count = 0;
  for (let bits = mask; bits > 0; bits >>= 1) count += bits & 1;
  return count;
}

export function removeWeekday(mask: number, weekday: Weekday): number {
  return mask & ~(1 << weekday);
}

export function toggleWeekday(mask: number, weekday: Weekday): number {
  return mask ^ (1 << weekday);
}
