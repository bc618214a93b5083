import { loadStoredData } from '@/store/loading';
import { FORMAT_VERSION } from '../../../platform/database/migrations';
import { DATABASE_FILE_NAME } from '../../../platform/database/storage';
import { editFile, PAGE_SIZE, runSql, truncateFile } from '../../support/damage';
import { launchApp } from '../store/launchApp';

let app;

beforeEach(async () => {
  app = await launchApp();
});

test('a healthy launch opens one connection, lists no files and runs no check', async () => {
  const openSpy = jest.spyOn(app.files, 'open');
  const listSpy = jest.spyOn(app.files, 'list');
  app.shouldStatementFail.mockClear();

  await app.restart();

  expect(openSpy.mock.calls).toEqual([[DATABASE_FILE_NAME]]);
  expect(listSpy).not.toHaveBeenCalled();
  const statements = app.shouldStatementFail.mock.calls.flat();
  expect(statements.filter((sql) => sql.includes('PRAGMA'))).toEqual(['PRAGMA user_version']);
});

test('an empty file with no backup beside it is a first launch', async () => {
  truncateFile(app, 0);

  await app.restart();

  expect(app.getState()).toMatchObject({ loadStatus: 'ready', profile: null });
});

test.each([
  ['intact', (bytes) => bytes],
  ['truncated', (bytes) => bytes.slice(0, 3 * PAGE_SIZE)],
])('a newer format that is %s is refused and left as it is', async (_, changeBytes) => {
  await app.runtime.repository.backUp();
  runSql(app, `PRAGMA user_version = ${FORMAT_VERSION + 1}`);
  editFile(app, changeBytes);
  const readAllFiles = () => Buffer.concat(app.files.listNames().map(app.files.readBytes));
  const expectedBytes = readAllFiles();

  await app.restart();
  await loadStoredData(app.runtime);
  await app.runtime.repository.recover();

  expect(app.getState().loadStatus).toBe('newerVersion');
  expect(Buffer.compare(readAllFiles(), expectedBytes)).toBe(0);
});

test('a file that cannot be opened is unavailable until a retry succeeds', async () => {
  const openSpy = jest.spyOn(app.files, 'open');
  openSpy.mockRejectedValue(new Error('unable to open database file'));
  await app.restart();
  expect(app.getState().loadStatus).toBe('unavailable');

  openSpy.mockRestore();
  await loadStoredData(app.runtime);

  expect(app.getState().loadStatus).toBe('ready');
});

test('a retry works after the connection has lost its native handle', async () => {
  const openFile = app.files.open;
  jest.spyOn(app.files, 'open').mockImplementationOnce(async (name) => {
    const connection = await openFile(name);
    const releasedCall = () => Promise.reject(new Error('Cannot use shared object'));
    const getAllAsync = jest.fn(releasedCall).mockImplementationOnce(connection.getAllAsync);
    return { ...connection, getAllAsync, closeAsync: releasedCall };
  });
  await app.restart();
  expect(app.getState().loadStatus).toBe('unavailable');

  await loadStoredData(app.runtime);

  expect(app.getState().loadStatus).toBe('ready');
});

test('an error that only sounds like damage replaces nothing', async () => {
  app.shouldStatementFail.mockImplementationOnce(() => {
    throw new Error('database disk image is malformed');
  });

  await app.restart();

  expect(app.getState().loadStatus).toBe('unavailable');
  expect(app.files.listNames()).toEqual([DATABASE_FILE_NAME]);
});
