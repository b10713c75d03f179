const nodeProject = require('./jest.node');

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: 'app',
    testMatch: ['**/*.test.ts?(x)'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@shopify|lucide-react-native|firebase|@firebase|fractional-indexing|react-error-boundary))',
    ],
    setupFiles: ['<rootDir>/../packages/domain/test/seedProperties.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setUpNativeMocks.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Jest leaves one core idle by default, which doubles the time on two cores.
  maxWorkers: '100%',
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '\\.integration\\.test\\.ts$'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
