const { withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

/**
 * expo-notifications always adds the push entitlement. Local notifications don't need it.
 *
 * @type {ConfigPlugin}
 */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/**
 * expo-task-manager always adds background fetch. The app's one task runs only on Android.
 *
 * @type {ConfigPlugin}
 */
const withoutBackgroundModes = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.UIBackgroundModes;
    return modConfig;
  });

/**
 * List this plugin before expo-notifications: mods run in the reverse order of `plugins`.
 *
 * @type {ConfigPlugin}
 */
module.exports = function withoutUnusedIosCapabilities(config) {
  return withPlugins(config, [withoutPushEntitlement, withoutBackgroundModes]);
};
