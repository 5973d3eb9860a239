import js from '@eslint/js';
import globals from 'globals';

const devImports = { group: ['**/dev/**', '**/test/**'], message: 'Production code must not import dev or test code.' };
const httpImports = {
  group: ['hono', 'hono/*', '**/routes.js', '**/middleware/*', '**/http/*', '!**/http/schemas.js'],
  message: 'Services must not depend on HTTP.',
};
const featureImports = {
  regex: 'features/.*(?<!tables\\.js)$',
  message: 'db/ may import only the tables of features.',
};

function restrictImports(files, ignores, patterns) {
  return { files, ignores: ['**/*.test.js', ...ignores], rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { files: ['src/portalPages/assets/*.js'], languageOptions: { globals: globals.browser } },
  restrictImports(['src/**', 'scripts/**'], [], [devImports]),
  restrictImports(['src/features/**'], ['**/routes.js'], [devImports, httpImports]),
  restrictImports(['src/db/**'], [], [devImports, httpImports, featureImports]),
  restrictImports(['domain/**'], [], [{ group: ['../*', 'node:*'], message: 'domain/ also runs on the phone.' }]),
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: 'Hermes does not implement it.' })),
      ],
    },
  },
];
