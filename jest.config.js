// Date rules are tested across the daylight saving changes of this time zone.
process.env.TZ = 'Europe/Berlin';

const NATIVE_TEST_DIRECTORIES = 'acceptance|adapters|components|screens';

const commonConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

function createPlatformProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/@(${NATIVE_TEST_DIRECTORIES})/**/*.test.ts?(x)`],
    transform: { '\\.tflite$': 'jest-expo/src/preset/assetFileTransformer.js' },
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...commonConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: [`<rootDir>/test/(${NATIVE_TEST_DIRECTORIES})/`],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
