import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const toolingImports = {
  regex: '^(\\.\\./)+(dev|test|bench|scripts)/',
  message: 'Production code must build without dev/, test/, bench/ and scripts/.',
};

/** A module imports only those before it. */
const MODULES = [
  'identity',
  'catalogue',
  'customers',
  'ledger',
  'rounds',
  'billing',
  'customerPage',
  'spreadsheets',
  'sync',
];

function listModuleBoundaries(name) {
  const laterModules = MODULES.slice(MODULES.indexOf(name));
  return [
    {
      regex: `^(\\.\\./)+(${MODULES.join('|')})/(?!index\\.ts$)`,
      message: 'Import another module through its index.ts.',
    },
    {
      regex: `^(\\.\\./)+(${laterModules.join('|')})/`,
      message: `A module imports only those before it: ${MODULES.join(', ')}.`,
    },
  ];
}

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [toolingImports, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['dist']),
  eslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(['src/**/*.{ts,tsx}']),
  restrictImports(['src/domain/**/*.{ts,tsx}'], {
    regex: '^(?!\\./|dayjs(/|$)|zod$|uuid$)',
    message: 'The app bundles src/domain, so it may import only dayjs, zod, uuid and itself.',
  }),
  restrictImports(['src/domain/*/*.ts'], {
    regex: '^(?!\\.\\.?/\\w)',
    message: 'A subdirectory of src/domain imports only src/domain.',
  }),
  ...MODULES.flatMap((name) => {
    const boundaries = listModuleBoundaries(name);
    return [
      restrictImports([`src/modules/${name}/**/*.{ts,tsx}`], ...boundaries),
      restrictImports([`src/modules/${name}/**/*[rR]outes.{ts,tsx}`], ...boundaries, {
        regex: 'repository\\.ts$|/db/schema/|^drizzle-orm',
        message: 'Routes call services, and services call repositories.',
      }),
      restrictImports([`src/modules/${name}/**/*[rR]epository.{ts,tsx}`], ...boundaries, {
        regex: '(service|routes)\\.ts$',
        message: 'A repository must not import a service or a route.',
      }),
    ];
  }),
);
