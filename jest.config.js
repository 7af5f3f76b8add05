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

function buildProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/__tests__'],
    testMatch,
    transform: { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' },
    transformIgnorePatterns: [
      `node_modules/(?!(.*/node_modules/)?(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    ],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpTestFile.ts'],
  };
}

// Every test runs as iOS. A file named `*.platform.test.ts` also runs as Android.
module.exports = {
  projects: [
    buildProject('ios', ['**/*.test.ts?(x)', '**/*.steps.ts']),
    buildProject('android', ['**/*.platform.test.ts?(x)']),
  ],
  globalSetup: '<rootDir>/dev/testing/setUpJestRun.js',
  testTimeout: 90_000,
  maxWorkers: 3,
};
