const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@rneui',
  '@rnmapbox',
  '@notifee',
  '@shopify/flash-list',
  '@formatjs',
  '@rapideditor',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testEnvironment: '<rootDir>/__tests__/support/environment.mjs',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  moduleNameMapper: { '^@(screens|components|hooks|stores|lib)/(.*)$': '<rootDir>/$1/$2' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join('|')}))`],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
