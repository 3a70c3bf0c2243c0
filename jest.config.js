const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
  'p-map',
];

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${untranspiledPackages.join('|')}))`],
};

const nodeOptions = { ...sharedOptions, testEnvironment: 'node' };

const createPhoneProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneMocks.js'],
  testMatch: ['**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts', '!**/*.integration.test.ts', '!**/src/services/**'],
    },
    { ...nodeOptions, displayName: 'integration', testMatch: ['**/*.integration.test.ts'] },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
