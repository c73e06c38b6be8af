const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** What each folder may import. `app/` may import everything. */
const LAYERS = {
  domain: [],
  constants: ['domain'],
  utils: ['domain', 'constants'],
  services: ['domain', 'constants', 'utils'],
  store: ['domain', 'constants', 'utils', 'services'],
  hooks: ['domain', 'constants', 'utils', 'services', 'store'],
  components: ['domain', 'constants', 'utils'],
};
const folders = [...Object.keys(LAYERS), 'app'];
const zones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `./${layer}`,
  from: folders.filter((folder) => folder !== layer && !allowed.includes(folder)).map((name) => `./${name}`),
}));

const barrels = ['date-fns', 'zod', '@lucide/icons', '@expo-google-fonts/dm-sans'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: the index puts the whole package in the bundle.',
}));

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...barrels,
            {
              name: 'react-native',
              importNames: ['View', 'Text', 'TextInput'],
              allowTypeImports: true,
              message: 'Use `components/ui/host`, or `components/ui/Text`, which take class names.',
            },
            {
              name: 'react-native',
              importNames: ['Modal'],
              message: 'Use `Sheet`, which is drawn in the tree.',
            },
          ],
          patterns: [
            { group: ['@/services/csv/*', '@/services/backup/*'], message: 'Use the folder’s entry point.' },
          ],
        },
      ],
    },
  },
  { files: ['components/ui/{host,Text}.tsx'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: barrels, patterns: ['react*', 'expo*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'The domain is told the time.',
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  { files: ['e2e/**', 'bench/**', 'browser/**'], languageOptions: { globals: globals.browser } },
]);
