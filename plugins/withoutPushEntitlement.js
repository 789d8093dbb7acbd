const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications adds `aps-environment`, which fails to sign without the push capability.
 * The app's notifications are local and do not need it.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
