import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const FIXTURE_DIRECTORY = join(__dirname, '../../fixtures');

export function readFixtureBytes(version) {
  return new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, `format-${version}.sqlite`)));
}

export function readExpectedContents(version) {
  return JSON.parse(readFileSync(join(FIXTURE_DIRECTORY, `format-${version}.json`), 'utf8'));
}
