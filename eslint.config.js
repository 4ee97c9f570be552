import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test-support/**', 'e2e/**']

const DEV_IMPORTS = {
  regex: '(^|/)(dev|bench|e2e|test-support)/',
  message: 'Product code cannot import development code. Pass the fake in from an entry point.',
}
const ELECTRON_IMPORTS = {
  regex: '^electron($|/)',
  message: 'Only apps/mac/src/main imports electron, so that Node can test everything else.',
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/out/', 'apps/mobile/ios/', 'apps/mobile/android/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'max-lines': ['error', { max: 250, skipBlankLines: true, skipComments: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['apps/**', 'packages/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ELECTRON_IMPORTS] }] },
  },
  {
    files: ['apps/mac/src/main/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
)
