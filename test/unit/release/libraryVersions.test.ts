import lockfile from '../../../package-lock.json';
import packageJson from '../../../package.json';

// Expo SDK 57 recommends earlier versions. docs/phones.md lists the defect that each patch fixes.
const MINIMUM_VERSIONS = [
  ['react-native-reanimated', '4.5.5'],
  ['react-native-worklets', '0.10.5'],
];

function compareVersions(left, right) {
  return left.localeCompare(right, 'en', { numeric: true });
}

describe.each(MINIMUM_VERSIONS)('%s', (packageName, minimumVersion) => {
  test(`is locked at ${minimumVersion} or later`, () => {
    const { version } = lockfile.packages[`node_modules/${packageName}`];
    expect(compareVersions(version, minimumVersion)).toBeGreaterThanOrEqual(0);
  });

  test('is excluded from `expo install --fix`, which would downgrade it', () => {
    expect(packageJson.expo.install.exclude).toContain(packageName);
  });
});
