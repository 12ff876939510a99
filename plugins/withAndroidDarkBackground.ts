import { AndroidConfig, withAndroidColorsNight, type ConfigPlugin } from 'expo/config-plugins';

// The resource to which expo-system-ui writes `android.backgroundColor`.
const WINDOW_BACKGROUND_RESOURCE = 'activityBackground';

/** Gives the window a dark-mode colour, so that no light frame follows the dark splash screen. */
const withAndroidDarkBackground: ConfigPlugin<{ color: string }> = (config, { color }) =>
  withAndroidColorsNight(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: WINDOW_BACKGROUND_RESOURCE,
      value: color,
    });
    return modConfig;
  });

export default withAndroidDarkBackground;
