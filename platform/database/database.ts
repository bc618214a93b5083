import type { Logger } from '@/services/logger';
import { type RepositoryLifecycle, RepositoryOpenError } from '@/services/repository';
import { createTaskQueue } from '@/utils/taskQueue';
import { runInTransaction, type SqlConnection, type SqlValue } from './connection';
import { closeConnection, openMigratedConnection } from './opening';
import { findUsableBackup, type UsableBackup, writeDailyBackup } from './recovery/backups';
import { findDatabaseDamage, repairDatabase, restoreDatabase } from './recovery/repair';
import type { DatabaseFiles } from './storage';

type Task<T> = (connection: SqlConnection) => Promise<T>;

/**
 * One queue serves every connection and file operation. Overlapping transactions corrupt each
 * other, and any overlapping calls race in the shared object registry of Expo's Android runtime.
 */
export interface Database extends RepositoryLifecycle {
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** For statements that always return a row, such as aggregates. */
  queryRow<Row>(sql: string, parameters?: SqlValue[]): Promise<Row>;
  /**
   * Runs `task` alone on the connection, and again if it fails on damage that can be repaired.
   * Its writes must therefore be one statement or one transaction.
   */
  runExclusive<T>(task: Task<T>): Promise<T>;
  runTransaction<T>(task: Task<T>): Promise<T>;
}

/** Damage that only `recover` resolves. */
interface Damage {
  error: RepositoryOpenError;
  backup: UsableBackup | null;
}

export function createDatabase(files: DatabaseFiles, logger: Logger): Database {
  const storage = { files, logger };
  const queue = createTaskQueue();
  const backupQueue = createTaskQueue();
  const damageListeners: ((error: RepositoryOpenError) => void)[] = [];
  let connection: SqlConnection | null = null;
  let damage: Damage | null = null;

  async function runOnConnection<T>(task: Task<T>): Promise<T> {
    // A write could spread the damage.
    if (damage) throw damage.error;
    connection ??= await openMigratedConnection(storage);
    return task(connection);
  }

  /** Returns whether there was damage. Rejects if it cannot be repaired without loss. */
  async function repairIfDamaged(cause: unknown): Promise<boolean> {
    if (damage) throw damage.error;
    if (cause instanceof RepositoryOpenError) return false;

    // The connection may cache corrupt pages, or on Android have lost its native handle.
    if (connection) await closeConnection(storage, connection);
    connection = null;

    const problem = await findDatabaseDamage(storage);
    if (problem === null) return false;
    logger.logError('checkDatabase', new Error(`Found damage: problem=${problem}`, { cause }));
    if (!(await repairDatabase(storage))) throw await reportDamage(cause);
    return true;
  }

  async function reportDamage(cause: unknown): Promise<RepositoryOpenError> {
    const backup = await findUsableBackup(storage);
    const error = new RepositoryOpenError('damaged', backup?.summary, { cause });
    damage = { error, backup };
    for (const listener of damageListeners) listener(error);
    return error;
  }

  function runExclusive<T>(task: Task<T>): Promise<T> {
    return queue.enqueue(async () => {
      try {
        return await runOnConnection(task);
      } catch (error) {
        if (!(await repairIfDamaged(error))) throw error;
        return runOnConnection(task);
      }
    });
  }

  /** Each step is queued separately, so a write waits for one step at most. */
  async function backUp(): Promise<void> {
    const runStep = <T>(step: Task<T>): Promise<T> => queue.enqueue(() => runOnConnection(step));
    try {
      await writeDailyBackup(storage, runStep);
    } catch (error) {
      if (!(await queue.enqueue(() => repairIfDamaged(error)))) throw error;
      await writeDailyBackup(storage, runStep);
    }
  }

  async function recover(): Promise<void> {
    if (!damage) return;
    try {
      await restoreDatabase(storage, damage.backup);
      damage = null;
    } catch (error) {
      // The backup itself may have failed, so the offer is worked out again.
      throw await reportDamage(error);
    }
  }

  function queryRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return runExclusive((connection) => connection.getAllAsync<Row>(sql, parameters));
  }

  async function queryRow<Row>(sql: string, parameters?: SqlValue[]): Promise<Row> {
    const [row] = await queryRows<Row>(sql, parameters);
    if (row === undefined) throw new Error(`Query returned no row: sql=${sql}`);
    return row;
  }

  return {
    open: () => runExclusive(() => Promise.resolve()),
    waitUntilIdle: () => backupQueue.waitUntilIdle().then(queue.waitUntilIdle),
    backUp: () => backupQueue.enqueue(backUp),
    repairIfDamaged: (cause) => queue.enqueue(() => repairIfDamaged(cause)),
    onDamage: (listener) => void damageListeners.push(listener),
    recover: () => queue.enqueue(recover),
    queryRows,
    queryRow,
    runExclusive,
    runTransaction: (task) =>
      runExclusive((connection) => runInTransaction(connection, () => task(connection))),
  };
}
