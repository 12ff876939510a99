import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

const SECURITY_CONFIG_NAME = 'network_security_config';

// NSAllowsLocalNetworking covers `.local` and unqualified host names. Since iOS 17, IP addresses
// need an exception of their own.
const PRIVATE_NETWORK_HOSTS = [
  'home.arpa',
  'internal',
  'lan',
  '10.0.0.0/8',
  '100.64.0.0/10',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.168.0.0/16',
  'fc00::/7',
  'fe80::/10',
];

const withTransportSecurityExceptions: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const exception = { NSExceptionAllowsInsecureHTTPLoads: true, NSIncludesSubdomains: true };
    modConfig.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: Object.fromEntries(
        PRIVATE_NETWORK_HOSTS.map((host) => [host, exception]),
      ),
    };
    return modConfig;
  });

const withSecurityConfigFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      const fileName = `${SECURITY_CONFIG_NAME}.xml`;
      await cp(path.join(__dirname, fileName), path.join(resourceDirectory, 'xml', fileName));
      return modConfig;
    },
  ]);

const withSecurityConfigReference: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${SECURITY_CONFIG_NAME}`;
    return modConfig;
  });

/** Lets sync reach a home server that uses plain HTTP or a private certificate authority. */
const withSelfHostedServers: ConfigPlugin = (config) =>
  withSecurityConfigReference(withSecurityConfigFile(withTransportSecurityExceptions(config)));

export default withSelfHostedServers;
