const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// AsyncStorage's Android database is limited to 6 MB by default, or about 35,000 sessions.
module.exports = function withStorageLimit(expoConfig) {
  return withGradleProperties(expoConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      "AsyncStorage_db_size_in_MB",
      "64",
    );
    return config;
  });
};
