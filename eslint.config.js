import reactNative from '@react-native/eslint-config/flat';
import i18next from 'eslint-plugin-i18next';
import { importDirections } from './eslint.imports.js';

// eslint-plugin-i18next checks JSX text. These selectors add strings in text props and in child expressions.
const textProp =
  'JSXAttribute[name.name=/(label|title|text|^hint|accessibilityHint|placeholder|caption|description|detail|kicker|note|warning|^line|^alt)$/i]';
const textExpression = `:matches(${textProp}, JSXElement, JSXFragment) > JSXExpressionContainer`;
const branch = ':matches(ConditionalExpression, LogicalExpression)';
const wordPattern = '/[a-zа-яёөү]{2}/i';
const literalTextRestrictions = [
  textProp,
  textExpression,
  `${textExpression} > ${branch}`,
  `${textExpression} > ${branch} > ${branch}`,
]
  .flatMap(parent => [
    `${parent} > Literal[value=type(string)][value=${wordPattern}]`,
    `${parent} > TemplateLiteral > TemplateElement[value.cooked=${wordPattern}]`,
  ])
  .map(selector => ({
    selector,
    message: 'Move user-visible text to client/src/i18n and read it with t().',
  }));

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
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: 'Take a Random.' },
        { object: 'Date', property: 'now', message: 'Take the time.' },
      ],
    },
  },
  ...importDirections,
  {
    files: ['client/src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        { words: { exclude: [/^\P{L}+$/u] } },
      ],
      'no-restricted-syntax': ['error', ...literalTextRestrictions],
    },
  },
];
