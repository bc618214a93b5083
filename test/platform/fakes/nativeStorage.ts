import { IN_MEMORY } from '../../../platform/database/storage';
import { IS_ANDROID } from '../platforms';

// The native halves of expo-sqlite and expo-file-system, after their Kotlin and Swift source.

/** A simulator's path can contain spaces. */
const DIRECTORY_PATH = IS_ANDROID
  ? '/data/data/app.brimful/files/SQLite'
  : '/Users/Sam Lee/Containers/Data/Application/1F2E/Documents/SQLite';

function toFileName(path) {
  if (path === IN_MEMORY) return path;
  if (!path.startsWith(`${DIRECTORY_PATH}/`)) throw new Error(`Missing permission: path=${path}`);
  return path.slice(DIRECTORY_PATH.length + 1);
}

/** Both platforms refuse a bare path, and Android also an unescaped space. */
function toPath(uri) {
  if (!/^file:\/\/\/\S*$/.test(uri)) throw new Error(`Invalid file URI: uri=${uri}`);
  return decodeURIComponent(uri.slice('file://'.length));
}

function createSqliteModule(files, runAsyncCall) {
  class NativeDatabase {
    constructor(path, { useNewConnection }) {
      // On Android, cached connections share a handle that closes with either wrapper.
      expect(useNewConnection).toBe(true);
      this.fileName = toFileName(path);
    }
    initAsync = () => runAsyncCall(async () => (this.connection = await files.open(this.fileName)));
    execAsync = (sql) => runAsyncCall(() => this.connection.execAsync(sql));
    prepareAsync = (statement, sql) => runAsyncCall(() => (statement.sql = sql));
    closeAsync = () => runAsyncCall(() => this.connection.closeAsync());
  }

  class NativeStatement {
    runAsync = ({ connection }, parameters) =>
      runAsyncCall(async () => {
        this.rows = await connection.getAllAsync(this.sql, Object.values(parameters));
        const { changes } = await connection.runAsync('PRAGMA foreign_keys', []);
        return { changes, firstRowValues: Object.values(this.rows[0] ?? {}) };
      });
    getAllAsync = () => runAsyncCall(() => this.rows.slice(1).map(Object.values));
    getColumnNamesAsync = () => runAsyncCall(() => Object.keys(this.rows[0] ?? {}));
    finalizeAsync = () => runAsyncCall(() => undefined);
  }

  return {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: DIRECTORY_PATH,
    ensureDatabasePathExistsAsync: (path) => runAsyncCall(() => toFileName(path)),
    backupDatabaseAsync: (destination, _destinationSchema, source) =>
      runAsyncCall(() => source.connection.copyToAsync(destination.fileName)),
  };
}

function createFileSystemModule(files, runAsyncCall, hasDirectoryAccess) {
  class FileSystemPath {
    constructor(uri) {
      this.uri = uri;
    }
    validatePath() {
      toPath(this.uri);
    }
  }

  class FileSystemFile extends FileSystemPath {
    get fileName() {
      return toFileName(toPath(this.uri));
    }
    get size() {
      return files.readBytes(this.fileName).length;
    }
    move(destination) {
      return runAsyncCall(() => files.rename(this.fileName, destination.fileName));
    }
    delete() {
      files.deleteSync(this.fileName);
    }
  }

  class FileSystemDirectory extends FileSystemPath {
    get exists() {
      return hasDirectoryAccess;
    }
    listAsRecords() {
      if (!hasDirectoryAccess) throw new Error('Missing READ permission');
      expect(toPath(this.uri)).toBe(DIRECTORY_PATH);
      return files.listNames().map((name) => ({ isDirectory: false, uri: `${this.uri}/${name}` }));
    }
  }

  return { FileSystemFile, FileSystemDirectory };
}

/** Makes the shipped adapters use the files of `installation`. Returns what the fakes observe. */
export function mockNativeStorage({ files }, { hasDirectoryAccess = true } = {}) {
  const observations = { overlappingCallCount: 0 };
  let runningCallCount = 0;

  async function runAsyncCall(call) {
    if (runningCallCount++ > 0) observations.overlappingCallCount++;
    try {
      return await Promise.resolve().then(call);
    } finally {
      runningCallCount--;
    }
  }

  files.releaseAll();
  const mockModule = (path, nativeModule) =>
    jest.doMock(`../../../node_modules/${path}`, () => nativeModule);
  mockModule('expo-sqlite/build/ExpoSQLite', createSqliteModule(files, runAsyncCall));
  mockModule(
    'expo-file-system/src/ExpoFileSystem',
    createFileSystemModule(files, runAsyncCall, hasDirectoryAccess),
  );
  return observations;
}
