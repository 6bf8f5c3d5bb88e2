import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import globals from 'globals';
import typescript from 'typescript-eslint';

const screenAreas = readdirSync(new URL('app/src/screens', import.meta.url));
const [, {plugins, rules, settings}] = reactNative;

export default typescript.config(
  {ignores: ['**/dist', '**/.expo', '.data', 'app/android', 'app/ios']},
  js.configs.recommended,
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins,
    rules: {...rules, 'no-void': 'off', 'react/react-in-jsx-scope': 'off'},
    settings,
  },
  typescript.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            {target: 'app', from: 'server'},
            {target: 'server', from: 'app'},
            {target: 'contract', from: ['app', 'server']},
            {target: 'app/src/components', from: 'app/src/screens'},
            ...screenAreas.map(area => ({
              target: `app/src/screens/${area}`,
              from: 'app/src/screens',
              except: [area],
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['app/src/**', 'contract/src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-properties': ['error', {property: 'toSorted', message: 'Hermes lacks it.'}],
    },
  },
  // Metro takes assets by `require`, and its tools take CommonJS settings.
  {files: ['app/**'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  {files: ['app/tests/**', 'app/**/*.test.*'], languageOptions: {globals: globals.jest}},
  {
    files: ['**/*.web.*', 'app/public/**', 'server/static/**', 'e2e/**', 'bench/**'],
    languageOptions: {globals: globals.browser},
  },
);
