import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { phoneRules } from './scripts/native/lintRules.mjs';

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', '.dev', 'test-results', 'vendor']),
  js.configs.recommended,
  typescript.configs.strict,
  phoneRules,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-dynamic-delete': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['App.tsx', '{dev,src,web}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // React Compiler assumes these.
      'react-hooks/immutability': 'error',
      'react-hooks/purity': 'error',
    },
  },
  {
    files: ['*.config.js', '*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
