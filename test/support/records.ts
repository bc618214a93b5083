let entryCount = 0;

export function buildEntry(amountMl, loggedAt) {
  const id = `entry-${++entryCount}`;
  return {
    id,
    amountMl,
    loggedAt,
    dayKey: loggedAt.slice(0, 10),
    createdAt: loggedAt,
    updatedAt: loggedAt,
  };
}

export function buildFixedReminder(overrides = {}) {
  return {
    id: 'fixed-reminder',
    label: 'First glass',
    kind: 'fixed',
    timeOfDay: '10:00',
    intervalMin: null,
    windowStart: null,
    windowEnd: null,
    weekdays: 127,
    advance: false,
    snoozeMin: 10,
    enabled: true,
    notificationIds: [],
    ...overrides,
  };
}

export function buildIntervalReminder(overrides = {}) {
  return buildFixedReminder({
    id: 'interval-reminder',
    label: 'At my desk',
    kind: 'interval',
    timeOfDay: null,
    intervalMin: 120,
    windowStart: '09:00',
    windowEnd: '17:00',
    ...overrides,
  });
}

/** From 07:00 to 21:00, which is too many firings for weekly notifications. */
export function buildHourlyReminder(overrides = {}) {
  return buildIntervalReminder({
    intervalMin: 60,
    windowStart: '07:00',
    windowEnd: '21:00',
    ...overrides,
  });
}

/** Copies of `reminder` with distinct ids. */
export function buildReminderList(length, reminder = buildFixedReminder()) {
  return Array.from({ length }, (_, index) => ({ ...reminder, id: `reminder-${index}` }));
}

/** The database contents of a user who has finished onboarding with the defaults. */
export function buildContents({
  unit = 'ml',
  name = null,
  quickAmountsMl = [150, 250, 350, 500],
  settings = {},
  ...tables
} = {}) {
  return {
    profile: {
      id: 'me',
      name,
      unit,
      avatarColor: '#0068D6',
      createdAt: '2027-01-01T09:00:00.000+01:00',
    },
    settings: { onboarded: true, ...settings },
    goals: [{ id: 'first-goal', goalMl: 2000, effectiveFrom: '2000-01-01' }],
    quickAmounts: quickAmountsMl.map((amountMl, position) => ({
      id: `quick-${position}`,
      amountMl,
      position,
    })),
    ...tables,
  };
}

export function buildOnboardingAnswers(overrides = {}) {
  return {
    name: null,
    unit: 'ml',
    avatarColor: '#0068D6',
    goalMl: 2000,
    presetUnit: 'ml',
    shouldRequestPermission: false,
    ...overrides,
  };
}
