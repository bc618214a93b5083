import { execFileSync } from 'node:child_process';
import { PALETTES } from '@/theme/palettes';
import packageJson from '../../../package.json';
import { listLibraryPermissions, listMavenDependencies, PROJECT_ROOT } from './nativeLibraries';

let config;
let android;
let ios;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { cwd: PROJECT_ROOT, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  config = JSON.parse(output);
  ({ android, ios } = config._internal.modResults);
});

function listPermissions(mergeRule) {
  return android.manifest.manifest['uses-permission']
    .filter((permission) => (permission.$['tools:node'] ?? 'merge') === mergeRule)
    .map((permission) => permission.$['android:name']);
}

function getApplicationAttribute(name) {
  return android.manifest.manifest.application[0].$[name];
}

function getColor(colorFile, name) {
  return android[colorFile].resources.color.find((color) => color.$.name === name)._;
}

describe('Android release', () => {
  test('requests only the permissions for reminders and haptics', () => {
    expect(listPermissions('merge').sort()).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test.each([
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.READ_APP_BADGE',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('removes %s from the merged manifest', (permission) => {
    expect(listPermissions('remove')).toContain(permission);
  });

  test("requests or removes every permission in an npm package's manifest", () => {
    const libraryPermissions = listLibraryPermissions();
    expect(libraryPermissions).not.toEqual([]);
    expect([...listPermissions('merge'), ...listPermissions('remove')]).toEqual(
      expect.arrayContaining(libraryPermissions),
    );
  });

  // Their manifests are not in node_modules. When a version changes, compare a release build's
  // merged manifest with `android.blockedPermissions`, then update this list.
  test.each([
    'com.android.installreferrer:installreferrer:2.2',
    'com.google.firebase:firebase-messaging:25.0.1',
    'me.leolin:ShortcutBadger:1.1.22@aar',
  ])('uses %s, the version whose permissions are blocked', (dependency) => {
    expect(listMavenDependencies()).toContain(dependency);
  });

  test('includes the database in the system backup', () => {
    expect(getApplicationAttribute('android:allowBackup')).toBe('true');
  });

  test('names backup rules for old and new versions of Android', () => {
    expect(getApplicationAttribute('android:fullBackupContent')).toBe('@xml/backup_rules');
    expect(getApplicationAttribute('android:dataExtractionRules')).toBe(
      '@xml/data_extraction_rules',
    );
  });

  test('opts out of predictive back, so that back presses reach BackHandler', () => {
    expect(getApplicationAttribute('android:enableOnBackInvokedCallback')).toBe('false');
  });
});

describe('iOS release', () => {
  test('has no entitlements', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('has no background modes', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('requests no protected resource', () => {
    const keys = Object.keys(ios.infoPlist);
    expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('declares no non-exempt encryption', () => {
    expect(ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });
});

describe('native colours', () => {
  test.each([
    ['colors', 'splashscreen_background', PALETTES.light.page],
    ['colorsNight', 'splashscreen_background', PALETTES.dark.page],
    ['colors', 'colorAccent', PALETTES.light.accent],
    ['colorsNight', 'colorAccent', PALETTES.dark.accent],
    ['colors', 'colorPrimary', PALETTES.light.accent],
    ['colors', 'notification_icon_color', PALETTES.light.accent],
  ])('%s: %s matches the palette', (colorFile, name, expected) => {
    expect(getColor(colorFile, name)).toBe(expected);
  });
});

test.each(['fontScale', 'uiMode'])(
  'a change of %s does not recreate the Android activity',
  (change) => {
    const [activity] = android.manifest.manifest.application[0].activity;
    expect(activity.$['android:configChanges'].split('|')).toContain(change);
  },
);

test('over-the-air updates are disabled', () => {
  expect(config.updates.enabled).toBe(false);
});

test("the app has the package's version", () => {
  expect(config.version).toBe(packageJson.version);
});
