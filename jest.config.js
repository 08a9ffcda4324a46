const expoPreset = require('jest-expo/jest-preset');

// Date rules are tested across the daylight saving changes of this time zone.
process.env.TZ = 'Europe/Berlin';

const NATIVE_TEST_DIRECTORIES = 'acceptance|adapters|components|screens';

/** Large files that are already CommonJS, but that the preset would pass to Babel. */
const PRECOMPILED_PATHS = [
  '/node_modules/expo/virtual/streams.js',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
];

const commonConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  // A global is slow to look up in Jest's sandbox, so each module receives these as parameters.
  sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'String'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpWorker.ts'],
};

function createPlatformProject(platform) {
  return {
    ...commonConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/test/@(${NATIVE_TEST_DIRECTORIES})/**/*.test.ts?(x)`],
    transform: { '\\.tflite$': 'jest-expo/src/preset/assetFileTransformer.js' },
    transformIgnorePatterns: [...expoPreset.transformIgnorePatterns, ...PRECOMPILED_PATHS],
    setupFilesAfterEnv: [
      ...commonConfig.setupFilesAfterEnv,
      '<rootDir>/test/support/setUpNativeMocks.ts',
    ],
  };
}

module.exports = {
  maxWorkers: '100%',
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
