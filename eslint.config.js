const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/__tests__/**', 'src/testing/**', 'server/test/**'];

/** App layers from the top down. A layer imports only from its own level and those below it. */
const LAYER_LEVELS = [
  ['app'],
  ['src/ui', 'src/i18n'],
  ['src/hooks'],
  ['src/providers'],
  ['src/repositories', 'src/services'],
  ['src/core'],
  ['contract'],
];

const layerZones = LAYER_LEVELS.slice(1).map((target, index) => ({
  target,
  from: LAYER_LEVELS.slice(0, index + 1).flat(),
}));

const boundaryZones = [
  { target: ['app', 'src', 'contract', 'index.ts'], from: ['server', 'src/testing'] },
  { target: 'server', from: ['app', 'src'] },
  { target: ['app', 'src', 'contract', 'server', 'index.ts'], from: ['dev', 'e2e', 'bench'] },
];

const HERMES_MESSAGE = 'Hermes, the JavaScript engine on the phone, lacks this API.';
const propertiesMissingInHermes = [
  ...['PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Array', property: 'fromAsync' },
  { property: 'formatToParts' },
  { property: 'toSorted' },
  { property: 'groupBy' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'output', 'models', '**/.expo', 'dev/public']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      // TypeScript checks imported names, and these rules parse every imported package to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES, 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...boundaryZones] }],
    },
  },
  {
    files: ['app/**', 'src/**', 'contract/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...propertiesMissingInHermes],
      'no-restricted-globals': [
        'error',
        { name: 'WebAssembly', message: HERMES_MESSAGE },
        { name: '__DEV__', message: 'Hand development behaviour in through the dev entry.' },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'date-fns', message: 'Import one function: date-fns/<name>.' },
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import one icon: lucide-react-native/icons/<name>.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/core/**', 'contract/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['react', 'react-*', 'expo', 'expo-*'],
              message: 'Core and contract code is pure TypeScript.',
            },
          ],
        },
      ],
    },
  },
  {
    // These rules protect the inlining of environment variables, which only the app bundle has.
    files: ['server/**', 'bench/**', 'e2e/**', 'dev/scripts/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
]);
