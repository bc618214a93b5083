import { createInstallation } from '../../support/installation';
import { buildEntry, buildFixedReminder, buildIntervalReminder } from '../../support/records';

const INVALID_ASSIGNMENTS = {
  WaterEntry: [
    'id = NULL',
    'amountMl = 9',
    'amountMl = 5001',
    'amountMl = 250.5',
    "loggedAt = 'yesterday'",
    "loggedAt = '2027-01-21T25:00:00.000+01:00'",
    "loggedAt = '2027-19-21T09:00:00.000+01:00'",
    "dayKey = '21.01.2027'",
    "dayKey = '2027-13-01'",
    "dayKey = '2027-02-29'",
  ],
  Profile: ["id = 'other'", "unit = 'cups'", "avatarColor = 'blue'"],
  Settings: [
    'id = 2',
    'quietEnabled = 2',
    'quietEnd = quietStart',
    "quietStart = '7:00'",
    "quietStart = '24:00'",
    "quietEnd = '29:00'",
    "permission = 'maybe'",
    'weekStart = 7',
  ],
  GoalPeriod: [
    'goalMl = 499',
    'goalMl = 6001',
    "unit = 'cups'",
    "effectiveFrom = '2027-01-21'",
    "effectiveFrom = '2027-01-32' WHERE id = 'second'",
  ],
  QuickAmount: [
    'amountMl = 9 WHERE position = 0',
    'amountMl = 5001 WHERE position = 0',
    'amountMl = 250',
    'position = 0',
  ],
  Reminder: [
    "kind = 'daily'",
    'weekdays = 0',
    'weekdays = 128',
    'intervalMin = 14',
    'intervalMin = 241',
    'intervalMin = NULL',
    'timeOfDay = NULL',
    "timeOfDay = '24:30'",
    "windowStart = '25:00'",
    'windowEnd = windowStart',
    'snoozeMin = 20',
    "notificationIds = '{}'",
  ],
};

const CONTENTS = {
  entries: [buildEntry(250, '2027-01-21T09:00:00.000+01:00')],
  reminders: [buildFixedReminder(), buildIntervalReminder()],
  goals: [
    { id: 'first', goalMl: 500, effectiveFrom: '2000-01-01' },
    { id: 'second', goalMl: 6000, effectiveFrom: '2028-02-29' },
  ],
};

describe.each(Object.entries(INVALID_ASSIGNMENTS))('%s', (table, assignments) => {
  test.each(assignments)('rejects SET %s', async (assignment) => {
    const { file } = await createInstallation(CONTENTS);

    expect(() => file.exec(`UPDATE ${table} SET ${assignment}`)).toThrow(
      /constraint failed|cannot store/,
    );
  });
});
