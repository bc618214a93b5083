const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Each layer may import only from itself and from the layers listed before it. */
const LAYERS = [
  'src/utils',
  'src/domain',
  'src/services',
  'src/store',
  'src/queries',
  'src/features',
  'src/screens',
  'src/shell',
  'app',
];
const UNSHIPPED_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];

const importZones = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({ target: layer, from: LAYERS.slice(index + 1) })),
  {
    target: LAYERS.slice(0, LAYERS.indexOf('src/features')),
    from: ['src/components', 'src/theme'],
  },
  { target: ['src/components', 'src/theme'], from: LAYERS },
  { target: ['src', 'app'], from: 'platform' },
  { target: 'platform', from: LAYERS.slice(LAYERS.indexOf('src/store')) },
  { target: ['index.tsx', 'src', 'app', 'platform'], from: UNSHIPPED_DIRECTORIES },
];

// Metro bundles everything that a package's index exports.
const packageIndexImports = [
  { name: 'date-fns', message: 'Import from "date-fns/<function>".' },
  { name: '@expo/vector-icons', message: 'Use the Icon component.' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      curly: ['error', 'multi-line'],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': ['error', { paths: packageIndexImports }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: packageIndexImports, patterns: ['react*', 'expo*', '@expo/*', 'zustand*'] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Domain functions take the current time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['{app,platform,src/components,src/features,src/screens,src/shell}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Define colours in src/theme.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
