const NATIVE_MODULES = {
  '@bugsnag/react-native': 'bugsnag',
  '@notifee/react-native': 'notifee',
  '@react-native-community/netinfo': 'netinfo',
  '@react-native-firebase/auth': 'auth',
  '@react-native-firebase/messaging': 'messaging',
};

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: Object.fromEntries(
    Object.entries(NATIVE_MODULES).map(([name, standIn]) => [`^${name}$`, `<rootDir>/test/native/${standIn}.ts`]),
  ),
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|pretty-bytes|react-error-boundary|standard-navigation))',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  testTimeout: 120_000,
};
