import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Keeps Android from recreating the activity when the system font size changes, which would
 * discard an open form. `ThemeProvider` applies the new scale when the app resumes.
 */
const withFontScaleChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const configChanges = new Set(attributes['android:configChanges']?.split('|')).add('fontScale');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return modConfig;
  });

export default withFontScaleChanges;
