/** Every test starts on Thursday 21 January 2027 at 15:10 in Berlin. */
export const DEFAULT_TIME_ZONE = 'Europe/Berlin';
export const DEFAULT_NOW = '2027-01-21T15:10:00.000+01:00';

export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
}

export function setNow(timestamp) {
  jest.setSystemTime(new Date(timestamp));
}

/** Resolves once all pending promise callbacks have run, without moving the clock. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
