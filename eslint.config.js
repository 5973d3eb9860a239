const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['context'],
  ['repositories'],
  ['sync'],
  ['network', 'services'],
  ['i18n', 'utils', 'themes', 'constants'],
];

const commonPatterns = [
  {
    group: ['**/dev/**', '**/test/**', '**/server/**'],
    message: 'Production code must not import dev, test or server code.',
  },
  { group: ['../*'], message: 'Import from another directory through its alias.' },
  { regex: '^date-fns$', message: 'Import date-fns/<function>; Metro does not remove unused exports.' },
];

const layerRules = LAYERS.map((directories, index) => {
  const higherLayers = LAYERS.slice(0, index).flat();
  const layerPatterns = higherLayers.map((directory) => ({
    group: [`@${directory}/*`],
    message: `${directory}/ is a higher layer.`,
  }));
  return {
    files: directories.map((directory) => `src/${directory}/**/*.{js,jsx}`),
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [...commonPatterns, ...layerPatterns] }] },
  };
});

module.exports = [
  { ignores: ['server/', 'dist/', '**/.expo/', '**/*.d.ts'] },
  ...expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          pathGroups: [{ pattern: '@truckside/**', group: 'external' }],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: 'Hermes does not implement it.' })),
      ],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { files: ['index.js', 'src/App.jsx'], rules: { 'no-restricted-imports': ['error', { patterns: commonPatterns }] } },
  ...layerRules,
  { files: ['**/*.config.js', 'plugins/**', 'scripts/**'], languageOptions: { globals: globals.node } },
  { files: ['bench/**', 'e2e/**'], languageOptions: { globals: { ...globals.node, ...globals.browser } } },
  { files: ['test/**', '**/*.test.*'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
];
