import { loadStoredData } from '@/store/loading';
import { createDatabase } from '../../../platform/database/database';
import { MIGRATIONS } from '../../../platform/database/migrations';
import { createRepository } from '../../../platform/database/repository';
import { injectFaults } from '../../standIns/faultyConnection';
import { createMemoryScheduler } from '../../standIns/memoryScheduler';
import { connectToFile, createSqliteFile } from '../../standIns/sqlJsConnection';
import { createTestDevice } from '../../standIns/testDevice';
import { launchRuntime } from '../../support/launchRuntime';
import { readExpectedContents, readFixtureBytes } from './fixtures';

const VERSION = MIGRATIONS.length;
const READ_STATEMENT = /^\s*(SELECT|WITH|PRAGMA user_version$)/;
const READY_STATE = { loadStatus: 'ready', profile: readExpectedContents(VERSION).profile };

const openFixture = () => createSqliteFile(readFixtureBytes(VERSION));
const connectToFixture = async () => connectToFile(await openFixture());

function launchWithConnection(openConnection) {
  const services = {
    repository: createRepository(createDatabase(openConnection)),
    scheduler: createMemoryScheduler(),
    device: createTestDevice(),
    logger: { logError: jest.fn() },
  };
  return launchRuntime({ createServices: () => services });
}

async function buildNewerFile() {
  const file = await openFixture();
  file.exec(`PRAGMA user_version = ${VERSION + 1}`);
  return file.export();
}

/** Leaves the header and schema intact, so the file opens and only a read of `name` fails. */
async function corruptRootPage(name) {
  const sql = 'SELECT rootpage, page_size FROM sqlite_schema, pragma_page_size WHERE name = ?';
  const [[pageNumber, pageSize]] = (await openFixture()).exec(sql, [name])[0].values;
  return readFixtureBytes(VERSION).fill(0xff, (pageNumber - 1) * pageSize, pageNumber * pageSize);
}

describe.each([
  ['a newer format', 'newerVersion', buildNewerFile],
  ['a file that is not a database', 'damaged', () => new Uint8Array(4096).fill(0x61)],
  ['a truncated file', 'damaged', () => readFixtureBytes(VERSION).slice(0, 2048)],
  ['a corrupt Profile page', 'damaged', () => corruptRootPage('Profile')],
  ['a corrupt DailyTotal page', 'damaged', () => corruptRootPage('DailyTotal')],
  ['a corrupt index page', 'damaged', () => corruptRootPage('WaterEntryByDay')],
])('%s', (_, expectedStatus, buildBytes) => {
  let shouldStatementFail;
  let openConnection;
  let runtime;

  beforeEach(async () => {
    const file = await createSqliteFile(await buildBytes());
    shouldStatementFail = jest.fn(() => false);
    openConnection = jest.fn(async () => injectFaults(connectToFile(file), shouldStatementFail));
    runtime = await launchWithConnection(openConnection);
  });

  test(`gives loadStatus=${expectedStatus}`, () => {
    expect(runtime.store.getState().loadStatus).toBe(expectedStatus);
  });

  test('is only read during a launch and a retry', async () => {
    await loadStoredData(runtime);

    const statements = shouldStatementFail.mock.calls.flat();
    expect(statements.filter((sql) => !READ_STATEMENT.test(sql))).toEqual([]);
  });

  test('loads on retry once a readable file has replaced it', async () => {
    openConnection.mockImplementation(connectToFixture);

    await loadStoredData(runtime);

    expect(runtime.store.getState()).toMatchObject(READY_STATE);
  });
});

// sql.js can export only a file whose header and schema are readable.
test.each([
  ['a newer format', buildNewerFile],
  ['a corrupt page', () => corruptRootPage('Profile')],
])('a file with %s keeps its bytes', async (_, buildBytes) => {
  const file = await createSqliteFile(await buildBytes());
  const bytes = file.export();

  await loadStoredData(await launchWithConnection(async () => connectToFile(file)));

  expect(Buffer.compare(file.export(), bytes)).toBe(0);
});

test('a file that cannot be opened is unavailable until a retry succeeds', async () => {
  const openConnection = jest
    .fn(connectToFixture)
    .mockRejectedValueOnce(new Error('unable to open database file'));

  const runtime = await launchWithConnection(openConnection);
  expect(runtime.store.getState().loadStatus).toBe('unavailable');

  await loadStoredData(runtime);
  expect(runtime.store.getState()).toMatchObject(READY_STATE);
});

test('overlapping opens share one connection', async () => {
  const openConnection = jest.fn(connectToFixture);
  const database = createDatabase(openConnection);

  await Promise.all([database.open(), database.open()]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});
