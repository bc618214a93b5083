import { readdirSync } from 'node:fs';
import { createDatabase } from '../../../platform/database/database';
import { migrateDatabase, MIGRATIONS } from '../../../platform/database/migrations';
import { createRepository } from '../../../platform/database/repository';
import { DATABASE_FILE_NAME } from '../../../platform/database/storage';
import { readContents } from '../../standIns/databaseContents';
import { connectToFile, createSqliteFile } from '../../standIns/sqlJsConnection';
import { createSqliteFiles } from '../../standIns/sqlJsFiles';
import { readTables } from '../readTables';
import { FIXTURE_DIRECTORY, readExpectedContents, readFixtureBytes } from './fixtures';

const FORMAT_VERSIONS = MIGRATIONS.map((_, index) => index + 1);
const ALL_DAYS = { firstDay: '2000-01-01', lastDay: '2099-12-31' };

function readSchema(file) {
  return file.exec('SELECT sql FROM sqlite_schema ORDER BY name; PRAGMA user_version');
}

describe.each(FORMAT_VERSIONS)('the fixture of format %i', (version) => {
  test('exists with its expected contents', () => {
    const expected = [`format-${version}.json`, `format-${version}.sqlite`];

    expect(readdirSync(FIXTURE_DIRECTORY)).toEqual(expect.arrayContaining(expected));
  });

  test('has rows in every table', async () => {
    const tables = readTables(await createSqliteFile(readFixtureBytes(version)));

    expect(Object.keys(tables).filter((name) => tables[name].length === 0)).toEqual([]);
  });

  test('has the schema that its migrations still produce', async () => {
    const file = await createSqliteFile();

    await migrateDatabase(connectToFile(file), MIGRATIONS.slice(0, version));

    expect(readSchema(file)).toEqual(readSchema(await createSqliteFile(readFixtureBytes(version))));
  });

  test('opens with all of its contents', async () => {
    const files = await createSqliteFiles();
    files.writeBytes(DATABASE_FILE_NAME, readFixtureBytes(version));
    const database = createDatabase(files, { logError: jest.fn() });
    const { statistics } = createRepository(database);

    await database.open();

    expect({
      ...(await readContents(database)),
      snoozes: await database.queryRows('SELECT * FROM Snooze'),
      handledPresses: await database.queryRows('SELECT * FROM HandledPress'),
      answeredFirings: await database.queryRows('SELECT * FROM AnsweredFiring'),
      dayTotals: await statistics.listDayTotals(ALL_DAYS),
      hourTotals: await statistics.listHourTotals(ALL_DAYS),
    }).toMatchObject(readExpectedContents(version));
  });
});
