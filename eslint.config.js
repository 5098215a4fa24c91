import reactNative from '@react-native/eslint-config/flat';
import i18next from 'eslint-plugin-i18next';

const forbidImports = (...group) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          group: ['@unaga/dev', '**/dev/**', '**/test/**', ...group],
          message: 'Imports run one way: dev → client, backend → core.',
        },
      ],
    },
  ],
});

export default [
  { ignores: ['**/dist/', '**/build/', 'test-results/', 'client/ios/'] },
  ...reactNative,
  {
    files: ['**/*.js'],
    languageOptions: {
      parserOptions: {
        requireConfigFile: false,
        babelOptions: { presets: ['module:@react-native/babel-preset'] },
      },
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['core/src/**'],
    rules: {
      ...forbidImports('@unaga/*', 'react*', 'node:*'),
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Take a Random.' },
        { object: 'Date', property: 'now', message: 'Take the time.' },
      ],
    },
  },
  { files: ['backend/src/**'], rules: forbidImports('@unaga/client') },
  {
    files: ['client/src/**'],
    ignores: ['client/src/main.tsx'],
    rules: forbidImports('@unaga/backend', '**/device/native/**'),
  },
  {
    files: ['client/src/**/*.tsx'],
    plugins: { i18next },
    rules: { 'i18next/no-literal-string': 'error' },
  },
];
