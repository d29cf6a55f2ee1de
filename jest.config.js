function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    clearMocks: true,
    testMatch: ['**/*.test.ts?(x)'],
    modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/e2e/', '<rootDir>/dist/'],
    moduleNameMapper: {
      // The React Native build of axios needs XMLHttpRequest, which Node does not have.
      '^axios$': require.resolve('axios'),
      // Metro bundles gesture-handler's source, whose worklets are not compiled in its `lib`.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first render of a test file compiles every route when the cache is cold.
  testTimeout: 300_000,
  // Each screen test file adds about 150 MB to its worker's heap. Freeing over 1 GB takes longer
  // than the 500 ms that Jest gives a worker to exit.
  workerIdleMemoryLimit: '512MB',
};
