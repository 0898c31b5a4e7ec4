const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** Every notification is raised on the phone, so signing must not need Apple's push service. */
function withoutPush(config) {
  delete config.modResults['aps-environment'];
  return config;
}

/** The background task runs as `processing`. */
function withoutFetch(config) {
  config.modResults.UIBackgroundModes = config.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
  return config;
}

/** Takes back what expo-notifications and expo-task-manager ask of iOS for every app. */
module.exports = (config) => withInfoPlist(withEntitlementsPlist(config, withoutPush), withoutFetch);
