import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { PALETTES } from '../../src/constants/colors';

const PROJECT_ROOT = path.join(__dirname, '../..');

function runExpoCommand(scriptName, commandArguments) {
  const scriptPath = path.join(PROJECT_ROOT, 'node_modules/expo/bin', scriptName);
  const output = execFileSync(process.execPath, [scriptPath, ...commandArguments, '--json'], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output.toString());
}

/** Reads the manifests that Gradle merges into a release build from the linked npm packages. */
function readLibraryManifests() {
  const resolveLinks = (command) => runExpoCommand('autolinking', [command, '-p', 'android']);
  const libraries = [
    ...resolveLinks('resolve').modules.flatMap((module) => module.projects ?? []),
    ...Object.values(resolveLinks('react-native-config').dependencies).map(
      (dependency) => dependency.platforms.android,
    ),
  ];
  const manifestPaths = libraries
    .map((library) => path.join(library.sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  return Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

function getPermissions({ manifest }) {
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    maxSdkVersion: attributes['android:maxSdkVersion'],
    isBlocked: attributes['tools:node'] === 'remove',
  }));
}

function mergePermissionNames(manifests) {
  const permissions = manifests.flatMap(getPermissions);
  const names = new Set(permissions.map(({ name }) => name));
  permissions.filter(({ isBlocked }) => isBlocked).forEach(({ name }) => names.delete(name));
  return [...names].sort();
}

const { ios, android } = runExpoCommand('cli', ['config', '--type', 'introspect'])._internal
  .modResults;

describe('iOS', () => {
  const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );

  test('declares exactly the permissions that the app uses', () => {
    expect(usageDescriptions.map(([key]) => key).sort()).toEqual([
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(usageDescriptions)('%s is not the default text of a library', (_, text) => {
    expect(text).not.toMatch(/PRODUCT_NAME|Expo/);
  });

  test('has no entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('runs in the background only for reminders', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['location', 'processing']);
  });

  test('adopts the scene life cycle', () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });

  test('requires HTTPS for public hosts', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('gives MapLibre no tile server', () => {
    expect(ios.infoPlist.MLNTileServerBaseURL).toMatch(/^file:/);
  });
});

describe('Android', () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.manifest);

  test('declares exactly the permissions that the app uses, libraries included', async () => {
    const manifests = [android.manifest, ...(await readLibraryManifests())];

    expect(mergePermissionNames(manifests)).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('asks for storage access only up to Android 9', () => {
    expect(getPermissions(android.manifest)).toContainEqual(
      expect.objectContaining({ name: 'WRITE_EXTERNAL_STORAGE', maxSdkVersion: '28' }),
    );
  });

  test('blocks the push permission that Firebase Messaging merges in', () => {
    expect(getPermissions(android.manifest)).toContainEqual({
      name: 'com.google.android.c2dm.permission.RECEIVE',
      isBlocked: true,
    });
  });

  test('turns cloud backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test.each(['fontScale', 'locale', 'uiMode'])('keeps the activity when %s changes', (name) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(android.manifest);

    expect(activity.$['android:configChanges'].split('|')).toContain(name);
  });

  test('applies the network security config', () => {
    expect(application.$['android:networkSecurityConfig']).toBe('@xml/network_security_config');
  });

  test.each(['splashscreen_background', 'activityBackground'])('%s is dark at night', (name) => {
    const nightColors = AndroidConfig.Colors.getColorsAsObject(android.colorsNight);

    expect(nightColors[name]).toBe(PALETTES.dark.background);
  });
});
