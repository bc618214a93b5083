export const REQUEST_ID = 'notification-1';

export function createRequest(overrides = {}) {
  return {
    id: REQUEST_ID,
    fingerprint: 'fingerprint-1',
    reminderId: 'reminder-1',
    kind: 'reminder',
    title: 'Afternoon',
    body: 'Time for some water',
    fireAtMs: Date.parse('2027-01-21T16:30:00+01:00'),
    weekly: null,
    logButton: { title: 'Log 150 ml', amountMl: 150 },
    ...overrides,
  };
}
