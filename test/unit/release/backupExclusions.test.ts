import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import appConfig from '../../../app.json';
import withAndroidBackupExclusions from '../../../plugins/withAndroidBackupExclusions';
import { overwriteRootPage } from '../../support/damage';
import { createInstallation } from '../../support/installation';

async function generateResource(name) {
  const [, options] = appConfig.expo.plugins.find(([plugin]) =>
    plugin.endsWith('BackupExclusions'),
  );
  const config = withAndroidBackupExclusions({ name: 'Brimful', slug: 'brimful' }, options);
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'brimful-android-'));
  try {
    await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });
    return readFileSync(path.join(platformProjectRoot, `app/src/main/res/xml/${name}.xml`), 'utf8');
  } finally {
    rmSync(platformProjectRoot, { recursive: true });
  }
}

/** The unchecked copies that a repair and a backup write. */
async function listTemporaryPaths() {
  const installation = await createInstallation();
  const renameSpy = jest.spyOn(installation.files, 'rename');
  overwriteRootPage(installation, 'DailyTotal');
  await installation.createServices().repository.backUp();
  return renameSpy.mock.calls
    .map(([name]) => `SQLite/${name}`)
    .filter((name) => !name.endsWith('.db'));
}

test.each(['backup_rules', 'data_extraction_rules'])(
  '%s excludes the temporary copies and nothing else',
  async (name) => {
    const matches = (await generateResource(name)).matchAll(/<exclude domain="file" path="(.+?)"/g);

    const excludedPaths = new Set([...matches].map(([, filePath]) => filePath));
    expect(excludedPaths).toEqual(new Set(await listTemporaryPaths()));
    expect(excludedPaths.size).toBe(2);
  },
);
