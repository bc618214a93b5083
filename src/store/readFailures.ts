import { RepositoryOpenError } from '@/services/repository';
import type { Runtime } from './runtime';

/** Logs `error`. If it leaves the database unusable, shows the failure screen and returns `true`. */
export function reportReadError(
  { logger, store }: Runtime,
  operation: string,
  error: unknown,
): boolean {
  logger.logError(operation, error);
  if (!(error instanceof RepositoryOpenError)) return false;
  store.setState({ loadStatus: error.failure });
  return true;
}
