import { readdirSync } from 'node:fs';

import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Production code must not import dev/.' };
const NATIVE_IMPORTS = {
  group: ['**/platform/native', '**/platform/native/**'],
  message: 'Only index.ts imports platform/native; use getPlatformAdapters().',
};
const SCREEN_IMPORTS = {
  group: ['**/screens/**'],
  message: 'Only navigation imports screens; move shared code to components/, api/ or utils/.',
};

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: ['**/*.test.*', ...ignores],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const areaNames = readdirSync(new URL('mobile/src/screens', import.meta.url));
const areaBoundaries = areaNames.map((areaName) =>
  restrictImports(
    [`mobile/src/screens/${areaName}/**`],
    [
      DEV_IMPORTS,
      NATIVE_IMPORTS,
      SCREEN_IMPORTS,
      { regex: `^(\\.\\./)+(${areaNames.join('|')})/`, message: 'No area imports another area.' },
    ],
  ),
);

export default defineConfig(
  globalIgnores([
    '**/generated/',
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'output/',
    'server/',
    'mobile/{android,ios}/',
  ]),
  expoConfig,
  typescriptEslint.configs.recommended,
  {
    rules: {
      // TypeScript already checks these, and faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{mobile,admin}/src/**/*.{ts,tsx}'],
    // The types of query options are inferred from the generated client.
    ignores: ['**/*.test.*', '**/api/*Queries.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    // Jest loads CommonJS, and its module factories cannot use imports.
    files: ['**/*.js', 'mobile/tests/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off', 'no-undef': 'off' },
  },
  // Playwright's fixtures take an empty pattern and a callback that is not a React hook.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' } },
  restrictImports(['admin/src/**'], [DEV_IMPORTS]),
  restrictImports(['mobile/src/**'], [DEV_IMPORTS, NATIVE_IMPORTS, SCREEN_IMPORTS]),
  restrictImports(['mobile/src/navigation/**'], [DEV_IMPORTS, NATIVE_IMPORTS]),
  areaBoundaries,
);
