const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_SIZE_MB = '64';

/** Raises AsyncStorage's 6 MB limit on Android, which several seasons of records would reach. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    );
    return mod;
  });
};
