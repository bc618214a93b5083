import { connectToFile } from '../../standIns/sqlJsConnection';

/** Makes the shipped entry point use the files of `installation`. */
export function mockNativeStorage(installation) {
  jest.doMock('expo-sqlite', () => ({
    openDatabaseAsync: async () => connectToFile(installation.file),
  }));
}
