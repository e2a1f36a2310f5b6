import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const toolingImports = {
  regex: '^(\\.\\./)+(dev|test|bench|scripts)/',
  message: 'Production code must build without dev/, test/, bench/ and scripts/.',
};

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
    files: ['**/*.ts'],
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
    files: ['src/**/*.ts'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  restrictImports(['src/**/*.ts']),
  restrictImports(['src/domain/**/*.ts'], {
    regex: '^(?!\\./|dayjs(/|$)|zod$|uuid$)',
    message: 'The app bundles src/domain, so it may import only dayjs, zod, uuid and itself.',
  }),
  restrictImports(['src/modules/*/routes.ts'], {
    regex: 'repository\\.ts$|/db/schema/|^drizzle-orm',
    message: 'Routes call services, and services call repositories.',
  }),
  restrictImports(['src/modules/**/*[rR]epository.ts'], {
    regex: 'service\\.ts$|^\\./routes\\.ts$',
    message: 'A repository must not import a service or a route.',
  }),
);
