import type { Logger } from '@/services/logger';

/** React Native forwards the console to the device log, where iOS persists only the error level. */
export const CONSOLE_LOGGER: Logger = {
  logError(operation, cause) {
    console.error(`Operation failed: operation=${operation}, cause=${describeCause(cause)}`);
  },
};

function describeCause(cause: unknown): string {
  return cause instanceof Error && cause.cause !== undefined
    ? `${cause}; caused by ${describeCause(cause.cause)}`
    : String(cause);
}
