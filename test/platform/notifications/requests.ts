export const REQUEST_ID = 'notification-1';

export function createRequest(overrides = {}) {
  return {
    id: REQUEST_ID,
    reminderId: 'reminder-1',
    kind: 'reminder',
    title: 'Afternoon',
    body: 'Time for some water',
    trigger: { type: 'weekly', weekday: 4, minuteOfDay: 990 },
    logButton: { title: 'Log 150 ml', amountMl: 150 },
    ...overrides,
  };
}
