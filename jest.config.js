// Workers inherit the zone, so date assertions hold on every machine.
process.env.TZ = 'Europe/Madrid';

/** Name prefixes of the packages that ship untranspiled or ES module code. */
const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${transformedPackages.join('|')})`,
      // Paper, react-native-svg and others resolve to a build that needs no transform.
      '/node_modules/[^/]+/lib/commonjs/.+\\.js$',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first render in a file transforms React Native's lazily required modules.
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    createProject('android', ['**/*.test.tsx']),
  ],
};
