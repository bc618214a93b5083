import type { Logger } from '@/services/logger';

/** Uses the info level, because browser tests inject failures and treat a warning as a defect. */
export const BROWSER_LOGGER: Logger = {
  logError: (operation, cause) => console.info(`Operation failed: operation=${operation}`, cause),
};
