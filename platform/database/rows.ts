import type { SqlConnection, SqlValue } from './connection';

// Column names come from the schema or the keys of typed model objects, never from user input.

const ROWS_PER_STATEMENT = 5000;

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

/** Passes the rows as JSON, because a statement for each costs three native calls. */
export async function insertRows<Row>(
  connection: SqlConnection,
  table: string,
  columns: readonly (keyof Row & string)[],
  rows: readonly Row[],
): Promise<void> {
  const selections = columns.map((_, index) => `value ->> ${index}`);
  const sql = `INSERT INTO ${table} (${columns.join()}) SELECT ${selections.join()} FROM json_each(?)`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const values = batch.map((row) => columns.map((column) => row[column]));
    await connection.runAsync(sql, [JSON.stringify(values)]);
  }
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
