import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import globals from 'globals';
import { ACCESSIBILITY_RESTRICTIONS } from './scripts/lint/accessibility.js';
import { HERMES_GLOBALS, HERMES_PROPERTIES } from './scripts/lint/hermes.js';
import { APP_LAYERS, IMPORT_ZONES } from './scripts/lint/importDirection.js';

const PHONE_FILES = [
  'index.js',
  'AppRoot.js',
  ...[...APP_LAYERS, 'services'].map((layer) => `${layer}/**`),
];
const USER_TEXT_PROPS = [
  'aria-label',
  'hint',
  'label',
  'message',
  'placeholder',
  'subtitle',
  'title',
];

const PREVIEW_RESTRICTIONS = [
  { selector: "Identifier[name='__DEV__']", message: 'A dev entry hands in services instead.' },
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'The preview entry hands in services instead.',
  },
];

export default defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    '**/android',
    '**/ios',
    '.dev-data',
    'artifacts',
    'dev/preview/public',
  ]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // These parse every imported package, and cannot follow package exports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    files: PHONE_FILES,
    plugins: { i18next },
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...HERMES_GLOBALS],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ...ACCESSIBILITY_RESTRICTIONS, ...PREVIEW_RESTRICTIONS],
      'i18next/no-literal-string': [
        'error',
        { mode: 'jsx-only', 'jsx-attributes': { include: USER_TEXT_PROPS } },
      ],
    },
  },
  {
    files: APP_LAYERS.map((layer) => `${layer}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '^(firebase|@sentry|@react-native-async-storage|react-native-pdf|expo-(camera|file-system|image-|print|sharing|network))',
              message: 'Use the adapter in `services`.',
            },
          ],
        },
      ],
    },
  },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
  // Playwright's `use` is no React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
