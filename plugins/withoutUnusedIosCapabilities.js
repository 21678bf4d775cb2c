const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes what two libraries add with no option to turn it off: the push entitlement of expo-notifications,
 * and the `fetch` background mode of expo-task-manager.
 * List it first in app.json, because the first plugin's changes are applied last.
 */
module.exports = function withoutUnusedIosCapabilities(config) {
  const configWithoutPush = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
  return withInfoPlist(configWithoutPush, (modConfig) => {
    const { modResults: infoPlist } = modConfig;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
