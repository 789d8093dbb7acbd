const { withInfoPlist } = require('expo/config-plugins');

/**
 * expo-task-manager adds the `fetch` background mode. The app's only task needs `location`.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes ?? [];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
