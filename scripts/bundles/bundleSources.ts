import { existsSync, readFileSync } from 'node:fs';
import type { PhoneBundle } from './phoneBundles';

const SHIPPED_DIRECTORIES = ['app', 'src', 'platform'];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

function readSources(bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  if (!existsSync(sourceMapPath)) {
    throw new Error(`${sourceMapPath} does not exist. Export with --source-maps.`);
  }
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sources;
}

/** Expo writes each `source` as a path from the project root, with a leading slash. */
function isInDirectory(source: string, directory: string): boolean {
  return source.startsWith(`/${directory}/`);
}

/** Throws if the bundle's source map lists a module from `UNSHIPPED_DIRECTORIES`. */
export function assertOnlyShippedSources({ platform, bundlePath }: PhoneBundle): void {
  const sources = readSources(bundlePath);

  // Without this, a change in the source map's path format would let every bundle pass.
  for (const directory of SHIPPED_DIRECTORIES) {
    if (!sources.some((source) => isInDirectory(source, directory))) {
      throw new Error(`The ${platform} source map lists no module from ${directory}/.`);
    }
  }

  const unshippedSources = sources.filter((source) =>
    UNSHIPPED_DIRECTORIES.some((directory) => isInDirectory(source, directory)),
  );
  if (unshippedSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules: ${unshippedSources.join(', ')}`,
    );
  }
}
