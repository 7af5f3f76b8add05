const reactNativeConfig = require('@react-native/eslint-config/flat');

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_HERMES_GLOBALS = ['structuredClone', 'crypto', 'TextDecoder', 'EventSource'];
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
];

module.exports = [
  { ignores: ['server', 'build', 'android', 'ios', 'test-results', '**/generated'] },
  ...reactNativeConfig,
  { rules: { curly: 'error', 'no-nested-ternary': 'error' } },
  { files: ['dev/preview/**'], rules: { 'no-alert': 'off' } },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/tests/**'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/naming-convention': [
        'error',
        { selector: 'typeLike', format: ['PascalCase'] },
        { selector: 'variable', modifiers: ['destructured'], types: ['boolean'], format: null },
        {
          selector: 'variable',
          types: ['boolean'],
          format: ['PascalCase'],
          prefix: ['is', 'has', 'can', 'should'],
        },
      ],
      'react-native/no-color-literals': 'error',
      'no-restricted-globals': [
        'error',
        ...MISSING_HERMES_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Text must come from react-i18next.' },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
            },
          ],
        },
      ],
    },
  },
];
