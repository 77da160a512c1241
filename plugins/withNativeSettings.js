const {
  AndroidConfig,
  withAndroidStyles,
  withEntitlementsPlist,
  withGradleProperties,
} = require('expo/config-plugins');

/** AsyncStorage is capped at 6 MB on Android by default, which two seasons of meals would fill. */
const ASYNC_STORAGE_SIZE_MB = '256';

/** @type {import('expo/config-plugins').ConfigPlugin} */
function withLargerAsyncStorage(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      ASYNC_STORAGE_SIZE_MB,
    );
    return gradleConfig;
  });
}

/**
 * expo-notifications adds the push entitlement, but the app uses only local notifications.
 * Mods run in reverse order, so app.json lists this plugin first.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

/**
 * Android's date and time dialogs and text selection handles use `colorAccent`, which defaults to teal.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withBrandAccentColor(config) {
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return stylesConfig;
  });
}

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => withBrandAccentColor(withLargerAsyncStorage(withoutPushEntitlement(config)));
