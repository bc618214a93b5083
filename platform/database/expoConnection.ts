import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from './connection';

export function openExpoConnection(): Promise<SqlConnection> {
  // On Android, cached connections share a native handle that closes with either wrapper.
  return openDatabaseAsync('brimful.db', { useNewConnection: true });
}
