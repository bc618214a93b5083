import type { SqlConnection, SqlValue } from './connection';

// Column names come from the keys of typed model objects, never from user input.

/** Booleans are stored as 0 or 1, and arrays as JSON text. */
function toSqlValue(value: SqlValue | boolean | string[]): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

export async function insertRow(
  connection: SqlConnection,
  table: string,
  row: object,
): Promise<void> {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  await connection.runAsync(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
    Object.values(row).map(toSqlValue),
  );
}

/** Sets only the columns in `changes`. Rejects if no row has `id`. */
export async function updateRow(
  connection: SqlConnection,
  table: string,
  id: string | number,
  changes: object,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  const result = await connection.runAsync(
    `UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`,
    [...Object.values(changes).map(toSqlValue), id],
  );
  if (result.changes === 0) throw new Error(`No row to update: table=${table}, id=${id}`);
}

/** Must run inside a transaction. */
export async function replaceRows(
  connection: SqlConnection,
  table: string,
  rows: readonly object[],
): Promise<void> {
  await connection.runAsync(`DELETE FROM ${table}`, []);
  for (const row of rows) await insertRow(connection, table, row);
}
