import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

// expo-notifications always adds the entitlement. Reminders are local notifications.
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

// expo-task-manager always adds the mode. The app's tasks use `location` and `processing`.
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

const withoutUnusedIosCapabilities: ConfigPlugin = (config) =>
  withoutBackgroundFetch(withoutPushEntitlement(config));

export default withoutUnusedIosCapabilities;
