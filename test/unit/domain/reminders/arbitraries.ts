import * as fc from 'fast-check';
import { buildFixedReminder, buildIntervalReminder } from '../../../support/records';

/** One to four reminders, whose times come from the arbitrary `clockTime`. */
export function createReminderListArbitrary(clockTime) {
  const commonFields = {
    weekdays: fc.oneof(fc.constant(127), fc.integer({ min: 1, max: 127 })),
    advance: fc.boolean(),
    enabled: fc.constantFrom(true, true, true, false),
    snoozeMin: fc.constantFrom(5, 10, 15, 30),
  };
  const fixedReminder = fc
    .record({ ...commonFields, timeOfDay: clockTime })
    .map(buildFixedReminder);
  const intervalReminder = fc
    .record({
      ...commonFields,
      intervalMin: fc.oneof(fc.constantFrom(25, 55, 60), fc.integer({ min: 15, max: 240 })),
      windowStart: clockTime,
      windowEnd: clockTime,
    })
    .filter(({ windowStart, windowEnd }) => windowStart !== windowEnd)
    .map(buildIntervalReminder);

  return fc
    .array(fc.oneof(fixedReminder, intervalReminder), { minLength: 1, maxLength: 4 })
    .map((reminders) =>
      reminders.map((reminder, index) => ({ ...reminder, id: `r${index}`, label: `r${index}` })),
    );
}
