/** The rows of every table in a sql.js database, by table name. */
export function readTables(file) {
  const queryValues = (sql) => file.exec(sql)[0]?.values ?? [];
  const tableNames = queryValues("SELECT name FROM sqlite_schema WHERE type = 'table'").flat();
  return Object.fromEntries(tableNames.map((name) => [name, queryValues(`SELECT * FROM ${name}`)]));
}
