import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import appConfig from '../../../app.json';
import withDebugInternet from '../../../plugins/withDebugInternet';

const OVERLAY = { 'android:name': 'android.permission.SYSTEM_ALERT_WINDOW' };
const INTERNET = { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' };
const MANIFEST = `<manifest><uses-permission android:name="${OVERLAY['android:name']}"/></manifest>`;

let platformProjectRoot;

function getManifestPath(sourceSet) {
  return path.join(platformProjectRoot, 'app', 'src', sourceSet, 'AndroidManifest.xml');
}

async function runPlugin() {
  const config = withDebugInternet({ name: 'Brimful', slug: 'brimful' });
  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });
}

async function readPermissions(sourceSet) {
  const { readAndroidManifestAsync } = AndroidConfig.Manifest;
  const { manifest } = await readAndroidManifestAsync(getManifestPath(sourceSet));
  return manifest['uses-permission'].map((permission) => permission.$);
}

beforeEach(() => {
  platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'brimful-android-'));
  for (const sourceSet of ['main', 'debug', 'debugOptimized']) {
    mkdirSync(path.dirname(getManifestPath(sourceSet)), { recursive: true });
    writeFileSync(getManifestPath(sourceSet), MANIFEST);
  }
});

afterEach(() => rmSync(platformProjectRoot, { recursive: true }));

test('the app config applies the plugin', () => {
  expect(appConfig.expo.plugins).toContain('./plugins/withDebugInternet');
});

test.each(['debug', 'debugOptimized'])('adds INTERNET to the %s manifest', async (sourceSet) => {
  await runPlugin();
  expect(await readPermissions(sourceSet)).toEqual([OVERLAY, INTERNET]);
});

test('leaves the main manifest unchanged', async () => {
  await runPlugin();
  expect(await readPermissions('main')).toEqual([OVERLAY]);
});

test('adds no duplicate when prebuild runs again', async () => {
  await runPlugin();
  await runPlugin();
  expect(await readPermissions('debug')).toEqual([OVERLAY, INTERNET]);
});
