const ADAPTER_TESTS = '<rootDir>/src/adapters/';
const WEBDAV_TESTS = '<rootDir>/test/webdav/';

// Prefixes of the packages that ship Flow, JSX or ES modules only.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@maplibre/maplibre-react-native',
  '@rapideditor/country-coder',
  'htmlparser2',
  'dom(elementtype|handler|utils|-serializer)',
  'entities',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/tools/'],
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.(mbtiles|zip)$': 'jest-expo/src/preset/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

// Logic and HTTP tests run in plain Node: under jest-expo, axios resolves with `status: undefined`.
const nodeConfig = {
  ...sharedConfig,
  testEnvironment: 'node',
  transform: { ...sharedConfig.transform, '\\.[jt]sx?$': 'babel-jest' },
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPlatform.ts'],
    testMatch: ['<rootDir>/**/*.test.tsx', `${ADAPTER_TESTS}**/*.test.ts`],
  };
}

module.exports = {
  // With an empty cache, the first screen test also transpiles React Native.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...nodeConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', ADAPTER_TESTS, WEBDAV_TESTS],
    },
    { ...nodeConfig, displayName: 'webdav', testMatch: [`${WEBDAV_TESTS}**/*.test.ts`] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
