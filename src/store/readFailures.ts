import { RepositoryOpenError } from '@/services/repository';
import type { Runtime } from './runtime';

/** Shows the load failure screen and returns `true` if `error` leaves the database unusable. */
export function reportFatalReadError({ store }: Runtime, error: unknown): boolean {
  if (!(error instanceof RepositoryOpenError)) return false;
  store.setState({ loadStatus: error.failure });
  return true;
}
