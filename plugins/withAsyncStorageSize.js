const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Raises the size limit of AsyncStorage's Android database, which is 6 MB by default. */
module.exports = (config, { sizeMegabytes }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeMegabytes),
    );
    return modConfig;
  });
