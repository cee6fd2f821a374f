const fs = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** For each directory of src/, those that it may import. Each lists only earlier ones. */
const allowedImports = {
  utils: [],
  theme: [],
  services: ['theme', 'utils'],
  components: ['services', 'theme', 'utils'],
  api: ['utils'],
  store: ['api', 'services', 'utils'],
  hooks: ['store', 'api', 'components', 'services', 'theme', 'utils'],
  widgets: ['hooks', 'store', 'api', 'components', 'services', 'theme', 'utils'],
};

const featureNames = fs.readdirSync(path.join(__dirname, 'src/features'));

function createZone(directory, allowedDirectories) {
  const except = [directory, ...allowedDirectories];
  return {
    target: `src/${directory}`,
    from: 'src',
    except,
    message: `src/${directory} may import only: ${except.join(', ')}.`,
  };
}

const zones = [
  ...Object.entries(allowedImports).map(([directory, allowed]) => createZone(directory, allowed)),
  ...featureNames.map((name) => createZone(`features/${name}`, Object.keys(allowedImports))),
  { target: 'src', from: 'app', message: 'Routes import src/, never the reverse.' },
  {
    target: ['app', 'src', 'index.tsx', 'app.config.ts'],
    from: ['dev', 'e2e'],
    message: 'Production code must not import dev/ or e2e/.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    '**/android',
    '**/ios',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    // These rules parse every imported package, and tsc reports the same errors.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // Playwright requires a destructuring pattern as the first parameter of a fixture.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', '**/*.test.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          allowTypeImports: true,
          message: 'Import date-fns/<function>: Metro bundles a whole index.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Use a colour token from src/theme.',
        },
      ],
    },
  },
]);
