const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer may import only the layers after it. */
const LAYERS = [
  'test',
  'dev',
  'app',
  'components',
  'hooks',
  'store',
  'services',
  'core',
  'locales',
];
const SHIPPED_FILES = ['{app,components,hooks,store,services,core,locales,constants,types}/**'];

const IO_MODULES = [
  'node:*',
  '@react-native-async-storage/async-storage',
  'expo-asset',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-linking',
  'expo-localization',
  'expo-mail-composer',
  'expo-media-library',
  'expo-print',
  'expo-sharing',
  'react-native-view-shot',
  '@/services/device/*',
];

/** These type-check but may be missing from Hermes. */
const UNSUPPORTED_METHODS = [
  'toSorted',
  'toReversed',
  'toSpliced',
  'groupBy',
  'fromAsync',
  'toArray',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
  'formatToParts',
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
];

/** These type-check, and work in the browser entry or under Jest, but a phone lacks them. */
const UNSUPPORTED_GLOBALS = ['document', 'window', 'location', 'localStorage', 'crypto', 'Buffer'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: 'index.ts', from: ['dev', 'test'] },
  { target: ['constants', 'types'], from: LAYERS.filter((layer) => layer !== 'locales') },
  { target: 'components/ui', from: ['components/features', 'components/drawing'] },
  { target: 'components/drawing', from: 'components/features' },
];

function restrictImports(group, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'generated', 'ios', 'android', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // TypeScript covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: SHIPPED_FILES,
    rules: {
      'no-restricted-globals': ['error', ...UNSUPPORTED_GLOBALS],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_METHODS.map((property) => ({
          property,
          message: 'Not available on Hermes.',
        })),
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: ['services/device/**'],
    rules: restrictImports(IO_MODULES, 'I/O goes through the ports in services/ports.ts.'),
  },
  {
    files: ['core/**'],
    rules: {
      ...restrictImports(
        [...IO_MODULES, 'react', 'react-*', 'expo', 'expo-*', '@expo/*'],
        'core/ has no React or I/O.',
      ),
      'no-restricted-syntax': [
        'error',
        {
          selector: "MemberExpression[object.name='Math'][property.name='random']",
          message: 'Use createRandomSource(seed).',
        },
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Pass the current date as a parameter.',
        },
      ],
    },
  },
]);
