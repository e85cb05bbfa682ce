import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const noRawColor = {
  selector: 'Literal[value=/#[0-9a-fA-F]{6}|rgba?\\(/]',
  message: 'Colours are defined in src/theme.',
};
const noLiteralText = {
  selector: 'JSXText[value=/[A-Za-z]{2}/]',
  message: 'Visible text is defined in src/locales.',
};
const noIconRootImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the root module adds 2.3 MB.',
};
const noRawControls = {
  name: 'react-native',
  importNames: ['Alert', 'Button', 'Modal', 'Pressable', 'Switch', 'Text', 'TextInput'],
  message: 'Screens use the controls in src/components.',
};

export default defineConfig(
  { ignores: ['android', 'ios', 'dist', '.cache', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.config.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,web,dev}/**/*.{ts,tsx}', 'App.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{src,server,web}/**'],
    rules: {
      'no-console': 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [noIconRootImport] }],
    },
  },
  {
    files: ['src/{components,screens,navigation}/**'],
    rules: { 'no-restricted-syntax': ['error', noRawColor, noLiteralText] },
  },
  {
    files: ['src/screens/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [noIconRootImport, noRawControls] },
      ],
    },
  },
  {
    // Hermes has none of these globals, and Chromium would not reveal their use.
    files: ['src/**'],
    ignores: ['src/platform/web/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'TextDecoder', 'crypto', 'document', 'localStorage', 'navigator'],
        ...['process', 'structuredClone', 'window'],
      ],
    },
  },
);
