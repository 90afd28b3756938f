const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'd3-[^/]*',
  'immer',
  'internmap',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  roots: ['src', 'dev', 'test', 'benchmarks'],
  // Reading a global through Jest's sandbox makes numeric loops a hundred times slower.
  sandboxInjectedGlobals: ['Math'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

module.exports = {
  projects: ['ios', 'android'].map(platform => ({
    ...sharedConfig,
    displayName: platform,
    haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  })),
  testTimeout: 120_000,
};
