// The flows that reach platform code. `npm run test:android` runs every flow on Android.
const ANDROID_FLOW_NAMES = ['appShell', 'clock', 'documents', 'timeOff'];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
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
  projects: [
    createProject('ios', ['**/*.test.js?(x)']),
    createProject('android', ['**/src/services/**/*.test.js?(x)', `**/test/flows/{${ANDROID_FLOW_NAMES}}.test.js`]),
  ],
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  maxWorkers: '100%',
  workerIdleMemoryLimit: '2GB',
  testTimeout: 120_000,
};
