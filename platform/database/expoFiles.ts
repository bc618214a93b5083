import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { openExpoConnection } from './expoConnection';
import type { DatabaseFiles } from './storage';

/** expo-sqlite reports a path, and expo-file-system takes only URIs. */
function getDirectory(): Directory {
  return new Directory('file:///', defaultDatabaseDirectory);
}

function getFile(name: string): File {
  return new File(getDirectory(), name);
}

export const EXPO_DATABASE_FILES: DatabaseFiles = {
  open: openExpoConnection,

  async list() {
    const directory = getDirectory();
    // Android's Expo Go denies access to the directory, and must still get through a first launch.
    const contents = directory.exists ? directory.list() : [];
    return contents.map(({ name, size }) => ({ name, byteCount: size ?? 0 }));
  },

  // `File.rename` copies and deletes before Android 8. `move` renames on every version.
  rename: async (name, newName) => getFile(name).move(getFile(newName)),
  delete: async (name) => getFile(name).delete(),
};
