import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/testing/**'];

/** Each layer may import only from those after it. */
const LAYERS = ['app', 'screens', 'features', 'entities', 'shared'].map((n) => `mobile/src/${n}`);
const features = readdirSync(new URL('mobile/src/features', import.meta.url));

/** These hold for tests too. */
const toolZones = [
  { target: ['rules', 'server', 'mobile'], from: ['e2e', 'bench', 'scripts'] },
  { target: 'e2e', from: ['bench', 'scripts'] },
];

const zones = [
  ...toolZones,
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  ...features.map((feature) => ({
    target: `mobile/src/features/${feature}`,
    from: 'mobile/src/features',
    except: [feature],
    message: 'Features meet in a screen, or share through entities.',
  })),
  { target: 'mobile/src/screens', from: 'mobile/src/shared/api', message: "Use a feature's hook." },
  { target: 'mobile/src/screens', from: 'mobile/src/features/*/api.js' },
  { target: 'rules', from: ['server', 'mobile'] },
  { target: 'server', from: 'mobile' },
  { target: 'mobile', from: 'server' },
];

const message = 'Hermes lacks this, and a browser will not tell you.';
const notOnHermes = [
  ...['toSorted', 'toReversed', 'toSpliced', 'groupBy', 'formatToParts'].map((property) => ({
    property,
    message,
  })),
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
    message,
  })),
];

export default defineConfig([
  { ignores: ['mobile/dist', 'mobile/.expo', 'test-results', 'data', '.demo'] },
  js.configs.recommended,
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, react: { version: '19.2' } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      // These parse all of node_modules to say little.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { rules: { 'import/no-restricted-paths': ['error', { zones: toolZones }] } },
  { ignores: TESTS, rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  {
    files: [
      'server/**',
      'scripts/**',
      'bench/**',
      'e2e/**',
      '*.js',
      'mobile/*.config.js',
      ...TESTS,
    ],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['server/**', 'e2e/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['mobile/src/**', 'rules/**'],
    ignores: TESTS,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...notOnHermes],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmDialog.' },
            { name: 'date-fns', message: 'Import date-fns/<function>, which starts faster.' },
          ],
          patterns: ['node:*'],
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.test.js', 'mobile/testing/**'],
    languageOptions: { globals: globals.jest },
  },
]);
