const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@notifee',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  'lucide-react-native',
  'uqr',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/__tests__'],
  testMatch: ['**/*.test.ts?(x)', '**/*.steps.ts'],
  transform: { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(.*/node_modules/)?(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  globalSetup: '<rootDir>/dev/testing/setUpJestRun.js',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpTestFile.ts'],
  testTimeout: 90_000,
  maxWorkers: 3,
};
