import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig(
  globalIgnores([
    'dist',
    '.cache',
    'test-results',
    'mobile/.expo',
    'mobile/expo-env.d.ts',
    'mobile/stories/storybook.requires.ts',
  ]),
  { files: ['mobile/**'], extends: [expo] },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-control-regex': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false, fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['mobile/**'],
    // The type checker and the dependency rules cover imports, far faster.
    rules: Object.fromEntries(
      [
        'namespace',
        'no-unresolved',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  // A test's `useServer` and Playwright's `use` are no React hooks, and Playwright wants `{}` for "no fixtures".
  { files: ['**/*.test.ts', 'e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
);
