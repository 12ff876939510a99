import { Mutex } from 'async-mutex';

import { ignoreError, UserFacingError } from '../domain/errors';
import type { DatabaseConnection, OpenConnection } from '../types/database';
import { MIGRATIONS } from './migrations';

// 5,000 places exceed the default of 2 MB, so each scan would read the whole file again.
const PAGE_CACHE_KIB = 8192;
const BUSY_TIMEOUT_MS = 5000;

/** Uses only its `connection`: calling `read` or `write` from inside a task deadlocks. */
export type DatabaseTask<Result> = (connection: DatabaseConnection) => Promise<Result>;

export interface Database {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in a transaction and resolves after the commit. `onCommit` precedes the next task. */
  write<Result>(task: DatabaseTask<Result>, onCommit?: (result: Result) => void): Promise<Result>;
}

async function runTransaction<Result>(
  connection: DatabaseConnection,
  task: DatabaseTask<Result>,
): Promise<Result> {
  try {
    await connection.execAsync('BEGIN IMMEDIATE');
    const result = await task(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK would replace the cause.
    await connection.execAsync('ROLLBACK').catch(ignoreError);
    throw error;
  }
}

async function migrateSchema(connection: DatabaseConnection): Promise<void> {
  await connection.execAsync(
    `PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}; PRAGMA cache_size = -${PAGE_CACHE_KIB}`,
  );
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new UserFacingError(
      'Your places were saved by a newer version of Someplace. Update the app to open them.',
    );
  }
  // secure_delete overwrites freed pages, so a deleted place cannot be read from the file.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
  if (version === MIGRATIONS.length) return;
  await runTransaction(connection, async () => {
    for (const migration of MIGRATIONS.slice(version)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

async function openMigratedConnection(openConnection: OpenConnection): Promise<DatabaseConnection> {
  const connection = await openConnection();
  try {
    await migrateSchema(connection);
    return connection;
  } catch (error) {
    // The migration error is the one to report.
    await connection.closeAsync().catch(ignoreError);
    throw error;
  }
}

/**
 * Owns the single connection, which opens on first use and again after a failed attempt. Reads
 * share the write queue because a read on this connection would see an uncommitted transaction.
 */
export function createDatabase(openConnection: OpenConnection): Database {
  const mutex = new Mutex();
  let sharedConnection: DatabaseConnection | null = null;

  function runTask<Result>(task: DatabaseTask<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      sharedConnection ??= await openMigratedConnection(openConnection);
      return task(sharedConnection);
    });
  }

  return {
    read: runTask,
    write: (task, onCommit) =>
      runTask(async (connection) => {
        const result = await runTransaction(connection, task);
        onCommit?.(result);
        return result;
      }),
  };
}
