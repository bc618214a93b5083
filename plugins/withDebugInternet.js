const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

const INTERNET = 'android.permission.INTERNET';
const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];

/** @param {string} manifestPath */
async function addInternetPermission(manifestPath) {
  const document = await readAndroidManifestAsync(manifestPath);
  const permissions = document.manifest['uses-permission'] ?? [];
  document.manifest['uses-permission'] = [
    ...permissions.filter((permission) => permission.$['android:name'] !== INTERNET),
    { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
  ];
  await writeAndroidManifestAsync(manifestPath, document);
}

/**
 * Lets Android debug builds reach Metro although `android.blockedPermissions` lists INTERNET.
 * A build type's manifest has a higher merge priority than the main one, so its element replaces
 * the main manifest's `tools:node="remove"`.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDebugInternet(config) {
  // `withAndroidManifest` edits only the main manifest.
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        await addInternetPermission(path.join(sourceDirectory, sourceSet, 'AndroidManifest.xml'));
      }
      return modConfig;
    },
  ]);
};
