const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [dependencies, ...neverTransformed] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    setupFilesAfterEnv: ['<rootDir>/test/support/phone-parts.ts'],
    transformIgnorePatterns: [dependencies.replace('(?!(', '(?!(nativewind|'), ...neverTransformed],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Node's builds, which reach a real server where the phone's need its native networking.
      '^axios$': require.resolve('axios'),
      '^uuid$': require.resolve('uuid'),
    },
  };
};

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/support/start-server.js',
  globalTeardown: '<rootDir>/test/support/stop-server.js',
  // The first test of a run also compiles React Native.
  testTimeout: 240_000,
  maxWorkers: 2,
};
