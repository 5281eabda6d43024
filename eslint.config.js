import js from '@eslint/js'
import hooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import ts from 'typescript-eslint'

const forbid = (folder, group) => ({
  files: [`${folder}/src/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { group, message: 'Imports point one way: app → shared ← server.' },
        ],
      },
    ],
  },
})

const APP = ['@mess/mobile', '**/apps/**', 'react', 'react-*', 'expo', 'expo-*']
const SERVER = ['@mess/api', '**/services/api/**', 'node:*']
const NODE_GLOBALS = ['process', 'console', 'fetch', 'module']

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results']),
  js.configs.recommended,
  ts.configs.recommended,
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: Object.fromEntries(
        NODE_GLOBALS.map((name) => [name, 'readonly']),
      ),
    },
  },
  {
    files: ['apps/mobile/src/**'],
    plugins: { 'react-hooks': hooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    // A jest.mock factory cannot use imports.
    files: ['apps/mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  forbid('packages/shared', [...APP, ...SERVER]),
  forbid('apps/mobile', SERVER),
  forbid('services/api', APP),
)
