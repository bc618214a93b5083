import type { Control } from 'react-hook-form';
import { z } from 'zod/v3';
import type { ReminderValues, Schedule } from '@/domain/model';
import { DEFAULT_REMINDER_LABEL } from '@/domain/reminders/descriptions';
import {
  createFixedSchedule,
  createIntervalSchedule,
  type TimeRange,
  validateInterval,
  validateTimeRange,
} from '@/domain/reminders/schedule';
import { validateName } from '@/domain/text';
import { createFieldSchema } from '@/features/forms/useSchemaForm';

/** The form keeps the fields of both types, and validates only those of the chosen one. */
const SCHEDULE_FIELDS = z.object({
  timeOfDay: z.string(),
  interval: z.string(),
  window: z.custom<TimeRange>(),
});

export const SCHEDULE_SCHEMA = z
  .discriminatedUnion('kind', [
    SCHEDULE_FIELDS.extend({ kind: z.literal('fixed') }),
    SCHEDULE_FIELDS.extend({
      kind: z.literal('interval'),
      interval: createFieldSchema(validateInterval),
      window: createFieldSchema(validateTimeRange),
    }),
  ])
  .transform((fields): Schedule =>
    fields.kind === 'fixed'
      ? createFixedSchedule(fields.timeOfDay)
      : createIntervalSchedule(fields.interval, fields.window.start, fields.window.end),
  );

export const REMINDER_SCHEMA = z
  .object({
    schedule: SCHEDULE_SCHEMA,
    label: createFieldSchema(validateName).transform((label) => label || DEFAULT_REMINDER_LABEL),
    weekdays: z.number().min(1, 'Choose at least one day'),
    advance: z.boolean(),
    snoozeMin: z.number(),
  })
  .transform(({ schedule, ...fields }): ReminderValues => ({ ...schedule, ...fields }));

export type ReminderFields = z.input<typeof REMINDER_SCHEMA>;
export type ReminderControl = Control<ReminderFields, unknown, ReminderValues>;

export function createReminderFields(reminder: ReminderValues): ReminderFields {
  const { kind, label, weekdays, advance, snoozeMin } = reminder;
  const schedule = {
    kind,
    timeOfDay: reminder.timeOfDay ?? '09:00',
    interval: String(reminder.intervalMin ?? 120),
    window: { start: reminder.windowStart ?? '09:00', end: reminder.windowEnd ?? '21:00' },
  };
  return { schedule, label, weekdays, advance, snoozeMin };
}
