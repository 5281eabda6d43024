import { builtinModules } from 'node:module'
import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import tseslint from 'typescript-eslint'

const ONE_WAY = 'Imports point one way: app → shared ← server.'
const APP = { regex: '^@mess/mobile|(^|/)apps/mobile(/|$)', message: ONE_WAY }
const SERVER = {
  regex: '^@mess/api|^(\\.\\./)+services/api/',
  message: ONE_WAY,
}
const REACT = {
  regex: '^@?(react|expo)($|[-/])',
  message: 'React and Expo belong to the app.',
}
const NODE = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: 'This code runs on phones, which have no Node API.',
}

const forbidImports = (folder, patterns) => ({
  files: [`${folder}/**`],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
})

const globalsOf = (...names) =>
  Object.fromEntries(names.map((name) => [name, 'readonly']))

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.cache/',
    '**/.expo/',
    '**/test-results/',
    'apps/mobile/android/',
    'apps/mobile/ios/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: globalsOf('AbortSignal', 'URL', 'console', 'fetch', 'process'),
    },
  },
  {
    files: ['apps/mobile/*.js'],
    languageOptions: { sourceType: 'commonjs' },
  },
  {
    // A jest mock's factory can only load modules with `require`.
    files: ['apps/mobile/*.js', 'apps/mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/src/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  forbidImports('apps/mobile/src', [SERVER, NODE]),
  forbidImports('services/api/src', [APP, REACT]),
  forbidImports('packages/shared/src', [APP, SERVER, REACT, NODE]),
)
