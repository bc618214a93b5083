import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '..', '..', '..');

/** Returns the first capture group of each match in `filePath` of every installed package. */
function searchPackages(filePath, pattern) {
  const lockfile = JSON.parse(readFileSync(path.join(PROJECT_ROOT, 'package-lock.json'), 'utf8'));
  return Object.keys(lockfile.packages)
    .filter((directory) => directory.includes('node_modules/'))
    .map((directory) => path.join(PROJECT_ROOT, directory, filePath))
    .filter((candidate) => existsSync(candidate))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(pattern)])
    .map((match) => match[1]);
}

export function listLibraryPermissions() {
  return searchPackages(
    'android/src/main/AndroidManifest.xml',
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
}

export function listMavenDependencies() {
  return searchPackages('android/build.gradle', /implementation ['"]([^'"]+)['"]/g);
}
