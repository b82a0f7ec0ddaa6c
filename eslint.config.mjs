import js from '@eslint/js';
import vitest from '@vitest/eslint-plugin';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**'];

const LETTER = '/\\p{L}/u';
const TEXT_ATTRIBUTE = 'JSXAttribute[name.name=/(label|title|hint|message|detail|placeholder)$/i]';
const LITERAL_TEXT_SELECTORS = [
  `JSXText[value=${LETTER}]`,
  `${TEXT_ATTRIBUTE} > Literal[value=${LETTER}]`,
  ...[
    `Literal[value=${LETTER}][raw=/^'/]`,
    `ConditionalExpression > Literal[value=${LETTER}][raw=/^'/]`,
    `TemplateLiteral > TemplateElement[value.cooked=${LETTER}]`,
  ].map(
    (expression) =>
      `:matches(JSXElement, ${TEXT_ATTRIBUTE}) > JSXExpressionContainer > ${expression}`,
  ),
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/test-results/', 'frontend/assets/']),
  js.configs.recommended,
  {
    files: ['frontend/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    extends: [expoConfig],
    // The type check reports the same faults as these rules, which parse every imported package.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['frontend/src/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        ...LITERAL_TEXT_SELECTORS.map((selector) => ({
          selector,
          message: 'Text that users see comes from t().',
        })),
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [tseslint.configs.disableTypeChecked],
    languageOptions: { globals: globals.jest },
    plugins: { vitest },
    rules: {
      'vitest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
      'vitest/no-focused-tests': 'error',
    },
  },
);
