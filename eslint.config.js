const js = require('@eslint/js');
const { defineConfig } = require('eslint/config');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

// A layer imports only the layers after it.
const LAYERS = ['screens', 'components', 'hooks', 'store', 'services', 'db', 'domain', 'data', 'types'];

function restrictImports(files, directories) {
  const regex = `^(\\.{1,2}/)+(${directories.join('|')})(/|$)`;
  const message = `Imports run one way (${LAYERS.join(' > ')}); only the entries import adapters/ or dev/.`;
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

module.exports = defineConfig(
  { ignores: ['android', 'ios', 'assets', 'build', 'dev/build', 'dev/public', '**/.expo', 'test-results'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // RTK Query declares an endpoint without an argument or result as `void`.
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev,map,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{src,map}/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', '**/__tests__/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|Barlow(SemiCondensed)?-)/]',
          message: 'Colour and font literals belong in src/theme/.',
        },
      ],
    },
  },
  restrictImports(['src/**'], ['dev', 'test', 'adapters']),
  restrictImports(['src/adapters/**'], ['dev', 'test', 'screens', 'store', 'services', 'db']),
  LAYERS.map((layer, index) =>
    restrictImports([`src/${layer}/**`], ['dev', 'test', 'adapters', ...LAYERS.slice(0, index)]),
  ),
);
