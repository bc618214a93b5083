const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

/** @typedef {import('expo/config-plugins').Mod<AndroidConfig.Resources.ResourceXML>} ResourceMod */

const COLOR_NAME = 'colorAccent';

/** @type {(value: string) => ResourceMod} */
const createColorMod = (value) => (modConfig) => {
  modConfig.modResults = Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value });
  return modConfig;
};

/** @type {ResourceMod} */
const setThemeAccent = (modConfig) => {
  modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return modConfig;
};

/**
 * Colours the date and time dialogs and the text selection handles, which are teal by default.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ light: string, dark: string }>}
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  return withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, setThemeAccent],
  ]);
};
