import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/**
 * Limits WRITE_EXTERNAL_STORAGE to Android 9 and older, where expo-image-picker refuses to open
 * the camera without it.
 */
const withLegacyCameraStorage: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] !== WRITE_STORAGE_PERMISSION) continue;
      Object.assign(attributes, {
        'android:maxSdkVersion': ANDROID_9_API_LEVEL,
        'tools:replace': 'android:maxSdkVersion',
      });
    }
    return modConfig;
  });

export default withLegacyCameraStorage;
