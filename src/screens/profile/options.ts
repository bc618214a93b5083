import type { DescribedOption } from '@/components/RadioList';
import { US_OUNCES_NOTE } from '@/domain/amounts';
import type { Appearance, Unit, Weekday } from '@/domain/model';
import { WEEKDAY_NAMES } from '@/domain/weekdays';

export const UNIT_OPTIONS: readonly DescribedOption<Unit>[] = [
  { value: 'ml', label: 'Millilitres (ml)' },
  { value: 'oz', label: 'Fluid ounces (fl oz)', description: US_OUNCES_NOTE },
];

export const APPEARANCE_OPTIONS: readonly DescribedOption<Appearance>[] = [
  { value: 'system', label: 'System', description: 'Follows your phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export const WEEK_START_OPTIONS: readonly DescribedOption<Weekday | null>[] = [
  { value: null, label: 'System', description: 'Follows your phone' },
  ...([1, 0, 6] as const).map((value) => ({ value, label: WEEKDAY_NAMES[value] })),
];
