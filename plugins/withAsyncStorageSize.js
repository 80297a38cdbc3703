const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Raises AsyncStorage's limit on Android, whose default of 6 MB holds only a few thousand races.
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeMb: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return modConfig;
  });
};
