const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const NON_PRODUCTION_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|e2e|backend)(/|$)',
  message:
    'Production code imports nothing from dev/, test/ or e2e/, and backend/ only as @domain/*.',
};
const REACT_IMPORTS = {
  regex: '^react(-native|-redux|-i18next)?$',
  message: 'This layer is React-free.',
};
const DEVICE_LIBRARY_IMPORTS = {
  regex:
    '^(expo-(crypto|document-picker|file-system|haptics|localization|network|notifications|secure-store|sharing|sqlite)|react-native-date-picker|@sentry/.*)$',
  message: 'Use the Device interface. Only src/lib imports device libraries.',
};
const DATA_ACCESS_IMPORTS = {
  regex: '^(\\.\\./)+(db/|api/|hooks/(?!queries/))|^(@tanstack/react-query|axios)$',
  message:
    'Get data and its types from hooks/queries/<resource>, and other hooks from hooks/index.ts.',
};

const BROWSER_CHECK = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'Production code does not test for the browser. Pass a stand-in from dev/.',
};
const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Colours come from useColors().',
};

/** Forbids `layers` to import `forbiddenLayers`, all of which are directories of src/. */
function restrictImports(layers, forbiddenLayers, otherPatterns) {
  const layerPattern = {
    regex: `^(\\.\\./)+(${forbiddenLayers.join('|')})(/|$)`,
    allowTypeImports: true,
    message: 'Imports point one way: screens, hooks, services, then db and api.',
  };
  return {
    files: layers.map((layer) => `src/${layer}/**`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [NON_PRODUCTION_IMPORTS, layerPattern, ...otherPatterns] },
      ],
    },
  };
}

const VIEW_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

module.exports = defineConfig([
  globalIgnores([
    'backend',
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'playwright-report',
    'test-results',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // The compiler reports these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '(aria-)?label',
              '.*Label',
              '(sub)?title',
              'message',
              'placeholder',
              'hint',
              'actions?',
              'options',
            ],
          },
          'object-properties': { include: ['label', 'title', 'message', 'description'] },
          callees: { include: ['showToast'] },
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [NON_PRODUCTION_IMPORTS, DEVICE_LIBRARY_IMPORTS] },
      ],
      'no-restricted-syntax': ['error', BROWSER_CHECK, COLOR_LITERAL],
    },
  },
  { files: ['src/constants/**'], rules: { 'no-restricted-syntax': ['error', BROWSER_CHECK] } },
  restrictImports(['screens'], ['navigation'], [DEVICE_LIBRARY_IMPORTS, DATA_ACCESS_IMPORTS]),
  restrictImports(['components'], ['screens'], [DEVICE_LIBRARY_IMPORTS, DATA_ACCESS_IMPORTS]),
  restrictImports(['hooks'], ['screens', 'components'], [DEVICE_LIBRARY_IMPORTS]),
  restrictImports(['services'], VIEW_LAYERS, [DEVICE_LIBRARY_IMPORTS, REACT_IMPORTS]),
  restrictImports(
    ['db', 'api'],
    [...VIEW_LAYERS, 'store', 'services'],
    [DEVICE_LIBRARY_IMPORTS, REACT_IMPORTS],
  ),
  restrictImports(['lib'], [...VIEW_LAYERS, 'store', 'services', 'db', 'api'], []),
  {
    files: ['test/simulation/model/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!\\./[^./]+$)', message: 'The model imports only its own files.' },
          ],
        },
      ],
    },
  },
]);
