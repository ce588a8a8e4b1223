import js from '@eslint/js'
import imports from 'eslint-plugin-import'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import importSort from 'eslint-plugin-simple-import-sort'
import globals from 'globals'

const SPECS = ['**/*.spec.{js,jsx}']

// Only what Hermes has, so that lint catches a global that exists in the browser preview alone.
const PHONE_GLOBALS = {
  AbortController: 'readonly',
  WebSocket: 'readonly',
  clearInterval: 'readonly',
  clearTimeout: 'readonly',
  console: 'readonly',
  fetch: 'readonly',
  setInterval: 'readonly',
  setTimeout: 'readonly'
}

const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'RelativeTimeFormat' }
]

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'react-native-config',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-image-picker',
  'react-native-notify-kit',
  'react-native-permissions',
  'react-native-vision-camera-barcode-scanner',
  '@invertase/react-native-apple-authentication',
  '@react-native-google-signin/google-signin',
  { name: 'react-native', importNames: ['AppState', 'Linking', 'Share'] }
]

// Files in `target` may not import from `from`.
const FORBIDDEN_IMPORTS = [
  { target: ['index.js', 'src', 'server', 'rules'], from: ['dev', 'e2e', 'bench'] },
  { target: ['index.js', 'src', 'rules'], from: 'server' },
  { target: ['server', 'rules'], from: 'src' },
  { target: ['src/store', 'src/ui', 'src/styles', 'src/tools'], from: 'src/screens' },
  { target: ['src/ui', 'src/styles', 'src/tools', 'src/platform'], from: 'src/store' },
  { target: ['src/App.jsx', 'src/screens', 'src/store', 'src/ui'], from: 'src/platform' },
  { target: './server/*/routes.js', from: './server/*/queries.js' },
  { target: './server/*/*.js', from: './server/*/routes.js' },
  { target: './server/*/queries.js', from: './server/*/!(queries).js' }
]

export default [
  { ignores: ['android/', 'ios/', 'build/', 'vendor/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: { import: imports, 'import-sort': importSort, react, 'react-hooks': reactHooks },
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: {
      react: { version: 'detect' },
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': { node: { extensions: ['.js', '.jsx'] } }
    },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/default': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import-sort/imports': 'error'
    }
  },
  {
    files: ['*.config.{js,mjs}', '{server,dev,e2e,bench}/**', ...SPECS],
    languageOptions: { globals: globals.node }
  },
  { files: ['dev/preview/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['src/**/*.spec.{js,jsx}', 'dev/testing/app/**'],
    languageOptions: { globals: globals.jest }
  },
  { files: ['index.js', 'src/**'], languageOptions: { globals: PHONE_GLOBALS } },
  {
    files: ['{src,rules}/**'],
    ignores: SPECS,
    rules: { 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES] }
  },
  {
    files: ['index.js', '{src,server,rules}/**'],
    ignores: SPECS,
    rules: { 'import/no-restricted-paths': ['error', { zones: FORBIDDEN_IMPORTS }] }
  },
  {
    files: ['src/**'],
    ignores: ['src/platform/**'],
    rules: { 'no-restricted-imports': ['error', ...DEVICE_LIBRARIES] }
  }
]
