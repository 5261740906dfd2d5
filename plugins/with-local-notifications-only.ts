import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Removes the push entitlement that expo-notifications always adds. Expo runs mods in the reverse
 * order of their registration, so apply this plugin before that one.
 */
export const withLocalNotificationsOnly: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
