import * as fc from 'fast-check';
import { addEntry } from '@/store/entries';
import { DATABASE_FILE_NAME } from '../../../platform/database/storage';
import { editFile, overwritePage, PAGE_SIZE, truncateFile } from '../../support/damage';
import {
  BACKED_UP_ENTRIES,
  expectIntactDatabase,
  launchWithBackup,
  restartAndRecover,
} from './recoverySupport';

let app;
let intactFiles;
let byteCount;

beforeEach(async () => {
  app = await launchWithBackup();
  intactFiles = app.files.takeSnapshot();
  byteCount = app.files.readBytes(DATABASE_FILE_NAME).length;
});

/** `description` is included so that a failure names the damage. */
async function expectRecovery(description, applyDamage) {
  app.files.restoreSnapshot(intactFiles);
  applyDamage();

  await restartAndRecover(app);

  expect({
    description,
    hasProfile: app.getState().profile !== null,
    isEntryStored: await addEntry(app.runtime, 250),
    oldestEntries: (await app.readEntries()).slice(0, BACKED_UP_ENTRIES.length),
  }).toEqual({
    description,
    hasProfile: true,
    isEntryStored: true,
    oldestEntries: BACKED_UP_ENTRIES,
  });
  expectIntactDatabase(app);
}

describe('the app ends up usable, with at least the entries of the backup,', () => {
  test.each([0x00, 0xff])('after any one page is filled with %i', async (value) => {
    expect(byteCount / PAGE_SIZE).toBeGreaterThan(25);
    for (let pageNumber = 1; pageNumber <= byteCount / PAGE_SIZE; pageNumber++) {
      await expectRecovery(`page ${pageNumber}`, () => overwritePage(app, pageNumber, value));
    }
  });

  test('after truncation in the header, within a page or between pages', async () => {
    const lengths = [0, 1, 16, 99, 100, byteCount - 100, byteCount - 1];
    for (let length = PAGE_SIZE; length < byteCount; length += 1.5 * PAGE_SIZE) {
      lengths.push(length);
    }

    for (const length of lengths) {
      await expectRecovery(`length ${length}`, () => truncateFile(app, length));
    }
  });

  test('after random disk sectors are overwritten with noise', async () => {
    const sectorSize = 512;
    const overwrite = fc.record({
      sectorIndex: fc.nat(byteCount / sectorSize - 1),
      noise: fc.uint8Array({ minLength: sectorSize, maxLength: sectorSize }),
    });
    const property = fc.asyncProperty(
      fc.array(overwrite, { minLength: 1, maxLength: 3 }),
      (overwrites) =>
        expectRecovery(`sectors ${overwrites.map(({ sectorIndex }) => sectorIndex)}`, () =>
          editFile(app, (bytes) => {
            for (const { sectorIndex, noise } of overwrites) {
              bytes.set(noise, sectorIndex * sectorSize);
            }
            return bytes;
          }),
        ),
    );

    await fc.assert(property, { numRuns: 40 });
  });
});
