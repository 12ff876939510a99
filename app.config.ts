// Expo compiles only this file. The hook compiles the TypeScript files that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { BLOCKED_ANDROID_PERMISSIONS } from './plugins/blockedAndroidPermissions';
import { PALETTES } from './src/constants/colors';

const APPLICATION_ID = 'org.someplace.app';
const BUILD_NUMBER = 1;

const USAGE_DESCRIPTIONS = {
  camera: 'Take a photo to keep with a place.',
  photos: 'Choose a photo to keep with a place.',
  faceId: 'Unlock your places with Face ID.',
  localNetwork: 'Sync your places with your own server on this network.',
  locationWhenInUse:
    'See how far away your places are, find yourself on the map and search nearby.',
  locationAlways:
    'Get a reminder when you pass a saved place, even when Someplace is closed. Reminders are worked out on this phone.',
};

const config: ExpoConfig = {
  name: 'Someplace',
  slug: 'someplace',
  version,
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  experiments: { reactCompiler: true },

  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    icon: {
      light: './assets/icons/icon.png',
      dark: './assets/icons/icon-dark.png',
      tinted: './assets/icons/icon-tinted.png',
    },
    config: { usesNonExemptEncryption: false },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
    infoPlist: {
      // Applies to iPhones. `supportsTablet` gives iPads every orientation.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
      NSLocalNetworkUsageDescription: USAGE_DESCRIPTIONS.localNetwork,
      // MapLibre requests its default style from this base URL before the bundled style is set.
      MLNTileServerBaseURL: 'file:///dev/null',
    },
  },

  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // Cloud backup would copy the places and the geofence coordinates to Google.
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    backgroundColor: PALETTES.light.background,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
    },
  },

  plugins: [
    // Mods run in reverse order, so this one precedes the plugins whose output it edits.
    './plugins/withoutUnusedIosCapabilities.ts',
    './plugins/withFontScaleChanges.ts',
    './plugins/withLegacyCameraStorage.ts',
    './plugins/withSceneLifeCycle.ts',
    './plugins/withSelfHostedServers.ts',
    ['./plugins/withAndroidDarkBackground.ts', { color: PALETTES.dark.background }],
    '@maplibre/maplibre-react-native',
    'expo-background-task',
    [
      'expo-image-picker',
      {
        cameraPermission: USAGE_DESCRIPTIONS.camera,
        // Never shown: the picker needs no permission, but the App Store requires the text from
        // every binary that links the photo library.
        photosPermission: USAGE_DESCRIPTIONS.photos,
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: USAGE_DESCRIPTIONS.faceId }],
    // The app is in English, and its sliders, switches and swipes assume left-to-right.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: USAGE_DESCRIPTIONS.locationWhenInUse,
        locationAlwaysAndWhenInUsePermission: USAGE_DESCRIPTIONS.locationAlways,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        // expo-location refuses to start geofencing without the `location` background mode.
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/icons/notification.png', color: PALETTES.light.accent },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash-light.png',
        imageWidth: 112,
        backgroundColor: PALETTES.light.background,
        dark: {
          image: './assets/icons/splash-dark.png',
          backgroundColor: PALETTES.dark.background,
        },
      },
    ],
  ],
};

export default config;
