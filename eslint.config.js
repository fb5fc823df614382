import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const INTL_APIS_MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

export default defineConfig(
  globalIgnores(['**/dist', '**/coverage', 'apps/mobile/android', 'apps/mobile/ios']),
  js.configs.recommended,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-depth': ['error', 3],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.strictTypeChecked, tseslint.configs.stylisticTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    // React Navigation's param lists must be type aliases, which have implicit index signatures.
    files: ['apps/mobile/src/**/*routes.ts'],
    rules: { '@typescript-eslint/consistent-type-definitions': 'off' },
  },
  {
    // Testing Library exposes this renderer's instances, and cannot render React's production build.
    files: ['apps/mobile/bench/*.{ts,tsx}', 'apps/mobile/test/vault/rendered-rows.ts'],
    rules: {
      '@typescript-eslint/no-deprecated': [
        'error',
        {
          allow: [
            {
              from: 'package',
              package: 'react-test-renderer',
              name: ['create', 'ReactTestInstance', 'ReactTestRenderer'],
            },
          ],
        },
      ],
    },
  },
  { files: ['{apps,packages}/*/src/**'], rules: { 'no-console': 'error' } },
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['apps/mobile/src/**', 'packages/domain/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...INTL_APIS_MISSING_IN_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
);
