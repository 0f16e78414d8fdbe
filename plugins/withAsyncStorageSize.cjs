const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's default of 6 MB would cap the history. */
const DATABASE_SIZE_MB = 512;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
