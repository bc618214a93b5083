import { migrateDatabase, MIGRATIONS } from '../../../platform/database/migrations';
import { injectFaults } from '../../standIns/faultyConnection';
import { connectToFile, createSqliteFile } from '../../standIns/sqlJsConnection';
import { readTables } from '../readTables';
import { readFixtureBytes } from './fixtures';

const ADDED_MIGRATIONS = ['DROP TABLE Snooze', 'CREATE TABLE Note (text TEXT)'];
const ALL_MIGRATIONS = [...MIGRATIONS, ...ADDED_MIGRATIONS.map((sql) => () => sql)];
let file;

beforeEach(async () => {
  file = await createSqliteFile(readFixtureBytes(MIGRATIONS.length));
});

const readVersion = () => file.exec('PRAGMA user_version')[0].values[0][0];

test('only the outstanding migrations are applied', async () => {
  const expected = { ...readTables(file), Snooze: undefined, Note: [] };

  await migrateDatabase(connectToFile(file), ALL_MIGRATIONS);

  expect(readTables(file)).toEqual(expected);
  expect(readVersion()).toBe(ALL_MIGRATIONS.length);
});

test.each(['BEGIN', ...ADDED_MIGRATIONS, 'PRAGMA user_version =', 'COMMIT'])(
  'a failure at %j leaves the old data and version',
  async (statement) => {
    const tables = readTables(file);
    const connection = injectFaults(connectToFile(file), (sql) => sql.startsWith(statement));

    await expect(migrateDatabase(connection, ALL_MIGRATIONS)).rejects.toThrow('disk is full');

    expect(readTables(file)).toEqual(tables);
    expect(readVersion()).toBe(MIGRATIONS.length);
  },
);
