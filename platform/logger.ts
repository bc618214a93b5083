import type { Logger } from '@/services/logger';

/** React Native forwards the console to logcat and to iOS's unified log, in a release too. */
export const CONSOLE_LOGGER: Logger = {
  logError(operation, cause) {
    console.warn(`Operation failed: operation=${operation}, cause=${describeCause(cause)}`);
  },
};

function describeCause(cause: unknown): string {
  return cause instanceof Error && cause.cause !== undefined
    ? `${cause}; caused by ${describeCause(cause.cause)}`
    : String(cause);
}
