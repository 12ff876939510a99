import {
  CodeGenerator,
  withAppDelegate,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

const withSceneManifest: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIApplicationSceneManifest = {
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          {
            UISceneConfigurationName: 'Default Configuration',
            UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate',
          },
        ],
      },
    };
    return modConfig;
  });

// The class goes into AppDelegate.swift, so that the Xcode project needs no new file.
const withSceneDelegate: ConfigPlugin = (config) =>
  withAppDelegate(config, async (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: await readFile(path.join(__dirname, 'SceneDelegate.swift'), 'utf8'),
      tag: 'scene-delegate',
      anchor: /^class ReactNativeDelegate/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

/**
 * Adopts the UIScene life cycle, without which a build made with Xcode 27 crashes at launch.
 *
 * `enableSceneSupport` of expo-build-properties is not used: it starts React Native only when a
 * scene connects, and a background launch for a region event need not connect one.
 */
const withSceneLifeCycle: ConfigPlugin = (config) => withSceneDelegate(withSceneManifest(config));

export default withSceneLifeCycle;
