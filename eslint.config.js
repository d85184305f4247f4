const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Directories of `src/`, from top to bottom. A directory imports only from its layer and below. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['stores', 'api', 'database', 'platform', 'i18n'],
  ['domain', 'constants'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./src/${directory}`),
  except: ['./types.ts'],
  message: 'Imports point from the screens down to the domain. See docs/architecture.md.',
}));

const devZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './e2e', './simulation', './bench'],
  message: 'Only tests import development code. An entry point passes stand-ins in.',
};

const serverZone = {
  target: '.',
  from: './server/src',
  message: 'The app knows the server through the generated API types only.',
};

/** Metro bundles all that an entry point exports, whether or not the app uses it. */
const LARGE_ENTRY_POINTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the barrel adds 2.7 MB to the bundle.',
  },
  { name: 'date-fns', message: 'Import date-fns/<name>; the barrel has 300 modules.' },
  { name: 'es-toolkit', message: 'Import es-toolkit/<group>/<name>; the barrel has 220 modules.' },
  { name: 'zod', message: 'Import zod/v3; every other entry point includes all locales.' },
];

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'src/api/generated.ts',
    'src/database/migrations/',
  ]),
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map(({ rules }) => rules)),
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // tsc makes these checks, and they parse every imported package a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, devZone, serverZone] }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document'],
      'no-restricted-imports': ['error', ...LARGE_ENTRY_POINTS],
    },
  },
  {
    // Playwright requires a fixture to destructure its first parameter.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/__tests__/**/*.{ts,tsx}', '**/*.{test,spec}.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      'import/no-restricted-paths': ['error', { zones: [serverZone] }],
    },
  },
]);
