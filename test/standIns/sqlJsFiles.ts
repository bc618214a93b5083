import { IN_MEMORY } from '../../platform/database/storage';
import { connectToFile, sqlJsModule } from './sqlJsConnection';

/** A directory of real SQLite files. It rejects what a phone's file system would not allow. */
export async function createSqliteFiles() {
  const { Database } = await sqlJsModule;
  /** sql.js exports only a valid file, so `bytes` holds the contents until SQLite changes them. */
  const filesByName = new Map();
  const connections = new Set();
  let isDiskFull = false;

  function writeBytes(name, bytes) {
    filesByName.set(name, { database: new Database(bytes.slice()), bytes });
  }

  function getFile(name) {
    if (!filesByName.has(name)) throw new Error(`No such file: name=${name}`);
    return filesByName.get(name);
  }

  function readBytes(name) {
    const { database, bytes } = getFile(name);
    try {
      return database.exec('PRAGMA page_count')[0].values[0][0] === 0 ? bytes : database.export();
    } catch {
      return bytes;
    }
  }

  function removeFile(name) {
    const isOpen = [...connections].some(({ fileName }) => fileName === name);
    if (isOpen) throw new Error(`The file is open: name=${name}`);
    const file = getFile(name);
    filesByName.delete(name);
    return file;
  }

  function deleteSync(name) {
    removeFile(name).database.close();
  }

  function copyDatabase(database, fileName) {
    const bytes = database.export();
    writeBytes(fileName, isDiskFull ? bytes.slice(0, bytes.length / 2) : bytes);
    if (isDiskFull) throw new Error('database or disk is full');
  }

  function openInMemory() {
    const database = new Database();
    return {
      ...connectToFile(database),
      copyToAsync: async (fileName) => copyDatabase(database, fileName),
      closeAsync: async () => database.close(),
    };
  }

  function openFile(name) {
    if (!filesByName.has(name)) writeBytes(name, new Uint8Array());
    // Looked up for each statement, so that `writeBytes` can damage an open file.
    const connect = () => connectToFile(getFile(name).database);
    const connection = {
      fileName: name,
      execAsync: (sql) => connect().execAsync(sql),
      runAsync: (sql, parameters) => connect().runAsync(sql, parameters),
      getAllAsync: (sql, parameters) => connect().getAllAsync(sql, parameters),
      copyToAsync: async (fileName) => copyDatabase(getFile(name).database, fileName),
      closeAsync: async () => closeConnection(connection),
    };
    connections.add(connection);
    return connection;
  }

  function closeConnection(connection) {
    connections.delete(connection);
    // The connections to a file share one sql.js handle.
    getFile(connection.fileName).database.exec('PRAGMA writable_schema = RESET');
  }

  return {
    open: async (name) => (name === IN_MEMORY ? openInMemory() : openFile(name)),
    list: async () =>
      [...filesByName.keys()].map((name) => ({ name, byteCount: readBytes(name).length })),
    async rename(name, newName) {
      if (filesByName.has(newName)) throw new Error(`The file exists: name=${newName}`);
      filesByName.set(newName, removeFile(name));
    },
    delete: async (name) => deleteSync(name),

    deleteSync,
    listNames: () => [...filesByName.keys()].sort(),
    /** The sql.js database of a file. */
    getDatabase: (name) => getFile(name).database,
    readBytes,
    writeBytes,
    /** Releases every open file, as the end of a process does. */
    releaseAll: () => connections.forEach(closeConnection),
    takeSnapshot: () => [...filesByName.keys()].map((name) => [name, readBytes(name)]),
    restoreSnapshot(snapshot) {
      connections.clear();
      [...filesByName.keys()].forEach(deleteSync);
      for (const [name, bytes] of snapshot) writeBytes(name, bytes);
    },
    /** A copy then fails halfway. */
    setDiskFull(isFull) {
      isDiskFull = isFull;
    },
  };
}
