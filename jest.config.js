function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.js?(x)'],
    // These run no platform code, so one preset is enough.
    testPathIgnorePatterns:
      platform === 'ios' ? [] : ['/test/sync/simulation/', '/appConfig.test.js', '/polyfills.test.js'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeMocks.js', '<rootDir>/test/support/consoleGuard.js'],
    // The Node build of axios makes real requests; React Native's XMLHttpRequest is mocked.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  testTimeout: 120_000,
};
