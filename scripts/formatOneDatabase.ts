import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import { createSampleContents, type SampleOptions } from '../dev/sampleHistory';

/** The fixture of format 1 with sample history, for `brimfulStorage.replaceDatabase`. */
export async function buildFormatOneDatabase(options: SampleOptions, now: Date): Promise<string> {
  const { Database } = await initSqlJs();
  const database = new Database(
    readFileSync(path.join(__dirname, '../test/fixtures/format-1.sqlite')),
  );
  const { entries = [] } = createSampleContents(options, now);

  database.exec("BEGIN; DELETE FROM WaterEntry; UPDATE Profile SET unit = 'ml'");
  const insert = database.prepare('INSERT INTO WaterEntry VALUES (?, ?, ?, ?, ?, ?)');
  for (const { id, amountMl, loggedAt, dayKey, createdAt, updatedAt } of entries) {
    // Padded to the length of the app's own ids, so that the file has a realistic size.
    insert.run([id.padEnd(19, '0'), amountMl, loggedAt, dayKey, createdAt, updatedAt]);
  }
  database.exec('COMMIT');

  const bytes = database.export();
  database.close();
  return Buffer.from(bytes).toString('base64');
}
