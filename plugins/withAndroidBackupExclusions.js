const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

/**
 * Keeps files out of Android's backup, which stops altogether once an app's data exceeds 25 MB.
 * Rules without an `include` element still include everything else.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ filePaths: string[] }>}
 */
module.exports = function withAndroidBackupExclusions(config, { filePaths }) {
  const exclude = filePaths.map((filePath) => ({ $: { domain: 'file', path: filePath } }));
  // Android 11 and earlier read the first resource, and later versions the second.
  const resources = {
    backup_rules: { 'full-backup-content': { exclude } },
    data_extraction_rules: {
      'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } },
    },
  };

  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

  return withDangerousMod(configWithManifest, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [name, xml] of Object.entries(resources)) {
        await XML.writeXMLAsync({ path: path.join(directory, `${name}.xml`), xml });
      }
      return modConfig;
    },
  ]);
};
