const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** The directories of src/ that each layer may import, besides itself and lib. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'state', 'services', 'api', 'components', 'theme'],
  screens: ['navigation', 'state', 'services', 'api', 'interfaces', 'components', 'theme'],
  state: ['services', 'api', 'database', 'interfaces', 'locales', 'theme'],
  services: ['api', 'database', 'interfaces', 'locales'],
  api: ['interfaces'],
  database: ['interfaces'],
  adapters: ['interfaces'],
  components: ['theme'],
  interfaces: [],
  locales: [],
  theme: [],
  lib: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [...new Set([layer, 'lib', ...allowedLayers])].map((directory) => `./${directory}`),
  message: 'Imports run one way; see docs/architecture.md.',
}));

/** The entries of src/services, lowest first. None may import a later one, so there is no cycle. */
const SERVICE_ORDER = [
  'files',
  'file-provider',
  'library',
  'phone-storage',
  'plan',
  'uploads',
  'downloads',
  'convert',
  'offline',
  'sharing',
  'sync',
  'backup',
  'background',
  'cleanup',
  'cloud-storage',
  'transfers',
  'viewer',
  'archives',
  'versions',
  'photos',
  'save-to-phone',
  'private-area',
  'photo-services.ts',
  'account-services.ts',
  'account',
  'session',
  'create-services.ts',
].map((entry) => `src/services/${entry}`);

const serviceZones = SERVICE_ORDER.slice(0, -1).map((target, index) => ({
  target,
  from: SERVICE_ORDER.slice(index + 1),
  message: 'A service imports only those before it in SERVICE_ORDER.',
}));

module.exports = defineConfig([
  globalIgnores(['server', 'ios', 'android', '.data', '**/dist', '**/.expo', 'src/api/schema.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      'no-empty': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc reports these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...serviceZones,
            { target: ['src', 'index.ts'], from: ['dev', 'test'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: [
      ...TEST_FILES,
      'src/adapters/phone-deleter.ts',
      'src/services/cleanup/delete-verified-items.ts',
    ],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'deleteLibraryAssets' },
          { property: 'deleteDownloadedFiles' },
          { object: 'Asset', property: 'delete' },
          { object: 'Album', property: 'delete' },
        ].map((target) => ({
          ...target,
          message: 'Only deleteVerifiedItems may delete from the phone.',
        })),
      ],
    },
  },
  {
    files: ['src/{services,api,database}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*'], paths: ['zustand'] },
      ],
    },
  },
  {
    // Playwright requires a fixture to destructure its first parameter.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
