const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's AsyncStorage holds 6 MB unless told otherwise, which years of items would fill. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => ({
    ...mod,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    ),
  }));
