import type { IconName } from '@/components/Icon';
import type { ReminderValues, Schedule } from '@/domain/model';
import {
  createFixedSchedule,
  createIntervalSchedule,
  DEFAULT_SNOOZE_MINUTES,
} from '@/domain/reminders/schedule';
import { EVERY_DAY_MASK, WORKDAYS_MASK } from '@/domain/weekdays';

export const SCHEDULE_ICONS: Record<Schedule['kind'], IconName> = {
  fixed: 'alarm-outline',
  interval: 'repeat-outline',
};

export const BLANK_REMINDER: ReminderValues = {
  ...createFixedSchedule('09:00'),
  label: '',
  weekdays: EVERY_DAY_MASK,
  advance: false,
  snoozeMin: DEFAULT_SNOOZE_MINUTES,
};

/** Starting points that prefill the form. */
export const REMINDER_TEMPLATES: readonly ReminderValues[] = [
  { ...BLANK_REMINDER, ...createIntervalSchedule(120, '09:00', '21:00'), label: 'Through the day' },
  {
    ...BLANK_REMINDER,
    ...createIntervalSchedule(60, '09:00', '17:00'),
    label: 'At my desk',
    weekdays: WORKDAYS_MASK,
  },
  { ...BLANK_REMINDER, ...createFixedSchedule('07:30'), label: 'First glass' },
];
