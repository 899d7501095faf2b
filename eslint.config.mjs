import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE_DIRECTORY = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}'];
const FEATURES = [
  'auth',
  'billing',
  'characters',
  'chat',
  'documents',
  'home',
  'jobs',
  'media',
  'recorder',
  'reports',
  'search',
  'settings',
  'transcripts',
];

/** Forbids imports from the `target` directory of src/ into the `forbidden` directories. */
function createZone(target, forbidden) {
  return {
    target: `${SOURCE_DIRECTORY}/${target}`,
    from: forbidden.map(directory => `${SOURCE_DIRECTORY}/${directory}`),
    message: 'Imports point one way; see docs/architecture.md.',
  };
}

const importZones = [
  { target: SOURCE_DIRECTORY, from: ['apps/mobile/dev', 'apps/mobile/test'] },
  ...FEATURES.map(feature =>
    createZone(feature, ['screens', ...FEATURES.filter(other => other !== feature)])
  ),
  createZone('device', ['screens', ...FEATURES]),
  createZone('state', ['screens', ...FEATURES, 'device']),
  ...['api', 'design', 'markdown', 'native'].map(layer =>
    createZone(layer, ['screens', ...FEATURES, 'device', 'state'])
  ),
];

export default defineConfig(
  globalIgnores([
    'apps/server',
    'apps/mobile/{android,ios,dist,.expo}',
    `${SOURCE_DIRECTORY}/api/generated.ts`,
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: [`${SOURCE_DIRECTORY}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'document', 'localStorage', 'window', '__DEV__'],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon from lucide-react-native/icons/<name>.',
        },
      ],
    },
  }
);
