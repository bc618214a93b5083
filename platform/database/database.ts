import { createTaskQueue } from '@/utils/taskQueue';
import { RepositoryOpenError } from '@/services/repository';
import { runInTransaction, type SqlConnection, type SqlValue } from './connection';
import { migrateDatabase } from './migrations';

/**
 * One connection behind one queue. Overlapping transactions corrupt each other, and overlapping
 * reads race in the shared object registry of Expo's Android runtime.
 */
export interface Database {
  open(): Promise<void>;
  waitUntilIdle(): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** For statements that always return a row, such as aggregates. */
  queryRow<Row>(sql: string, parameters?: SqlValue[]): Promise<Row>;
  /** Runs `task` alone on the connection. A task with a single write statement is atomic. */
  runExclusive<T>(task: (connection: SqlConnection) => Promise<T>): Promise<T>;
  runTransaction<T>(task: (connection: SqlConnection) => Promise<T>): Promise<T>;
}

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. expo-sqlite exposes no result code. */
const CORRUPTION_MESSAGE = /malformed|not a database/;

export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const queue = createTaskQueue();
  let activeConnection: SqlConnection | null = null;
  let isDamaged = false;

  async function openMigratedConnection(): Promise<SqlConnection> {
    const connection = await openConnection();
    try {
      await migrateDatabase(connection);
      return connection;
    } catch (error) {
      await connection.closeAsync().catch(() => undefined);
      throw error;
    }
  }

  async function openDatabase(): Promise<void> {
    if (isDamaged) {
      // The connection caches the corrupt pages, so a retry needs a new one.
      await activeConnection?.closeAsync().catch(() => undefined);
      activeConnection = null;
      isDamaged = false;
    }
    activeConnection ??= await openMigratedConnection().catch(throwOpenError);
  }

  function getConnection(): SqlConnection {
    // A write could spread the damage, so nothing runs until the file has been opened again.
    if (isDamaged) throw new RepositoryOpenError('damaged');
    if (!activeConnection) throw new Error('The database is not open');
    return activeConnection;
  }

  function runExclusive<T>(task: (connection: SqlConnection) => Promise<T>): Promise<T> {
    return queue.enqueue(() => task(getConnection()));
  }

  function queryRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return queue.enqueue(() =>
      getConnection().getAllAsync<Row>(sql, parameters).catch(throwReadError),
    );
  }

  function throwReadError(cause: unknown): never {
    if (!isCorruptionError(cause)) throw cause;
    isDamaged = true;
    throw new RepositoryOpenError('damaged', { cause });
  }

  async function queryRow<Row>(sql: string, parameters?: SqlValue[]): Promise<Row> {
    const [row] = await queryRows<Row>(sql, parameters);
    if (row === undefined) throw new Error(`Query returned no row: sql=${sql}`);
    return row;
  }

  return {
    open: () => queue.enqueue(openDatabase),
    waitUntilIdle: queue.waitUntilIdle,
    queryRows,
    queryRow,
    runExclusive,
    runTransaction: (task) =>
      runExclusive((connection) => runInTransaction(connection, () => task(connection))),
  };
}

function isCorruptionError(error: unknown): boolean {
  return CORRUPTION_MESSAGE.test(String(error));
}

function throwOpenError(cause: unknown): never {
  if (cause instanceof RepositoryOpenError) throw cause;
  const failure = isCorruptionError(cause) ? 'damaged' : 'unavailable';
  throw new RepositoryOpenError(failure, { cause });
}
