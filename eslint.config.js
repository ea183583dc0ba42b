import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const BROWSER_CODE = ['**/browser/*.js'];

const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig(
  globalIgnores(['web/', 'data/', '.cache/', 'app/.expo/']),
  js.configs.recommended,
  { rules: { eqeqeq: 'error', 'prefer-const': 'error', 'max-lines': ['error', 300] } },
  { ignores: ['app/**', ...BROWSER_CODE], languageOptions: { globals: globals.node } },
  { files: [...BROWSER_CODE, 'e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['backend/finder/browser/*.js'],
    languageOptions: { ecmaVersion: 5, sourceType: 'script' },
  },
  { files: ['app/**/*.js'], extends: [expo] },
  {
    files: ['app/*.js', 'app/tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  forbid(
    ['app/src/**'],
    [{ group: ['axios'], message: 'Only api/ talks to the server.' }],
    ['app/src/api/**'],
  ),
  forbid(
    ['backend/core/**', 'common/*.js'],
    [
      {
        regex:
          '/(accounts|alerts|caretakers|erasure|finder|lost|medical|pets|photos|points|scans|tags|walks)/',
        message: 'core/ and common/ import no domain.',
      },
    ],
  ),
);
