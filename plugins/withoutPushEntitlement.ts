import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Removes the push entitlement, which expo-notifications always adds and local notifications do
 * not need. Mods run in reverse order, so list this plugin before expo-notifications.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
