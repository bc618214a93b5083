import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { assertOnlyShippedSources } from '../../../scripts/bundles/bundleSources';
import { measurePhoneBundles } from '../../../scripts/bundles/phoneBundles';

const SHIPPED_SOURCES = [
  '/app/_layout.tsx',
  '/src/theme/palettes.ts',
  '/platform/device/locale.ts',
];

let exportDirectory;

beforeEach(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), 'brimful-export-'));
});

afterEach(() => rmSync(exportDirectory, { recursive: true }));

function writeExportFile(fileName, contents) {
  writeFileSync(path.join(exportDirectory, fileName), contents);
}

function writeBundles(sizesByPlatform) {
  const fileMetadata = {};
  for (const [platform, sizeBytes] of Object.entries(sizesByPlatform)) {
    fileMetadata[platform] = { bundle: `${platform}.hbc` };
    writeExportFile(`${platform}.hbc`, Buffer.alloc(sizeBytes));
  }
  writeExportFile('metadata.json', JSON.stringify({ fileMetadata }));
}

function checkIosBundle() {
  assertOnlyShippedSources({ platform: 'ios', bundlePath: path.join(exportDirectory, 'ios.hbc') });
}

function writeIosSourceMap(sources) {
  writeExportFile('ios.hbc.map', JSON.stringify({ sources }));
}

describe('measurePhoneBundles', () => {
  test('returns the size of each bundle', () => {
    writeBundles({ ios: 120, android: 340 });
    expect(measurePhoneBundles(exportDirectory)).toMatchObject([
      { platform: 'ios', sizeBytes: 120 },
      { platform: 'android', sizeBytes: 340 },
    ]);
  });

  test('throws when nothing was exported', () => {
    expect(() => measurePhoneBundles(exportDirectory)).toThrow('npm run build');
  });

  test('throws when a platform has no bundle', () => {
    writeBundles({ ios: 120 });
    expect(() => measurePhoneBundles(exportDirectory)).toThrow('no android bundle');
  });
});

describe('assertOnlyShippedSources', () => {
  test.each(['/dev/index.tsx', '/test/support/clock.ts', '/bench/run.ts', '/scripts/chromium.ts'])(
    'rejects a bundle that contains %s',
    (source) => {
      writeIosSourceMap([...SHIPPED_SOURCES, source]);
      expect(checkIosBundle).toThrow(`The ios bundle contains development modules: ${source}`);
    },
  );

  test.each(['/node_modules/library/dev/index.js', '/device.ts'])(
    'accepts %s, which is outside the development directories',
    (source) => {
      writeIosSourceMap([...SHIPPED_SOURCES, source]);
      expect(checkIosBundle).not.toThrow();
    },
  );

  test("rejects a bundle without the app's own sources", () => {
    writeIosSourceMap(['/node_modules/expo/src/Expo.ts']);
    expect(checkIosBundle).toThrow('no module from app/');
  });

  test('rejects a bundle without a source map', () => {
    expect(checkIosBundle).toThrow('--source-maps');
  });
});
