function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.js?(x)'],
    // These run no platform code, so one preset is enough.
    testPathIgnorePatterns: platform === 'ios' ? [] : ['/test/sync/', '/appConfig.test.js', '/polyfills.test.js'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeMocks.js', '<rootDir>/test/support/consoleGuard.js'],
    // The Node build of axios makes real requests; React Native's XMLHttpRequest is mocked.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    // The preset's caller has no engine, so Babel would compile for a slower, older one than the phone bundles do.
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }],
    },
    // Globals are slow to read in Jest's sandbox, and React reads these for each element.
    sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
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
