import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ROOT } from './nativeLibraries';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

let projectDirectory;

// `expo config --type introspect` skips the AppDelegate mod, so these tests need a real prebuild.
beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'brimful-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--platform', 'ios', '--no-install'],
    {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readGeneratedFile(fileName) {
  return readFileSync(path.join(projectDirectory, 'ios', 'Brimful', fileName), 'utf8');
}

describe('the scene life cycle, which iOS 27 requires at launch', () => {
  test("Info.plist names Expo's scene delegate", () => {
    expect(readGeneratedFile('Info.plist')).toMatch(
      /<key>UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate<\/string>/,
    );
  });

  test('the app delegate provides the React Native factory to the scene delegate', () => {
    expect(readGeneratedFile('AppDelegate.swift')).toMatch(
      /class AppDelegate: .*ExpoReactNativeFactoryProvider/,
    );
  });

  test('the app delegate does not start React Native a second time', () => {
    expect(readGeneratedFile('AppDelegate.swift')).not.toContain('startReactNative');
  });
});
