/** Runs test/native/app under one platform's preset. `*.ios.test.*` and `*.android.test.*` run under one only. */
function createAppProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/app/**/*.test.{ts,tsx}', `!**/*.${otherPlatform}.test.*`],
    // The caller is the preset's, with the React Compiler that app.json enables for builds.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    setupFiles: [
      '<rootDir>/test/native/setup/keyboardController.ts',
      '<rootDir>/test/native/setup/idleCallbacks.ts',
    ],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/client/$1' },
  };
}

module.exports = {
  // The first test of a suite includes the transformation of React Native and of the app.
  testTimeout: 180_000,
  maxWorkers: '100%',
  projects: [
    createAppProject('ios', 'android'),
    createAppProject('android', 'ios'),
    {
      displayName: 'build',
      testMatch: ['<rootDir>/test/native/build/**/*.test.ts'],
    },
  ],
};
