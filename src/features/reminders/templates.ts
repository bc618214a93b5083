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

/** Starting points, offered during onboarding and while there are no reminders. */
export const REMINDER_TEMPLATES: readonly { icon: IconName; values: ReminderValues }[] = [
  {
    icon: SCHEDULE_ICONS.interval,
    values: {
      ...BLANK_REMINDER,
      ...createIntervalSchedule(120, '09:00', '21:00'),
      label: 'Through the day',
    },
  },
  {
    icon: 'briefcase-outline',
    values: {
      ...BLANK_REMINDER,
      ...createIntervalSchedule(60, '09:00', '17:00'),
      label: 'At my desk',
      weekdays: WORKDAYS_MASK,
    },
  },
  {
    icon: SCHEDULE_ICONS.fixed,
    values: { ...BLANK_REMINDER, ...createFixedSchedule('07:30'), label: 'First glass' },
  },
];
