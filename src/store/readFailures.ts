import { RepositoryOpenError } from '@/services/repository';
import type { Runtime } from './runtime';

/** Logs `error`. If it leaves the database unusable, shows the failure screen and returns `true`. */
export function reportReadError(runtime: Runtime, operation: string, error: unknown): boolean {
  runtime.logger.logError(operation, error);
  if (!(error instanceof RepositoryOpenError)) return false;
  showOpenFailure(runtime, error);
  return true;
}

export function showOpenFailure(
  { store }: Runtime,
  { failure, backup }: RepositoryOpenError,
): void {
  store.setState({ loadStatus: failure, restorableBackup: backup });
}
