const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['e2e/**', '**/__tests__/**', 'src/test-utils/**'];

// Each layer may import only the layers after it.
const LAYERS = [
  ['core'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['services', 'content'],
  ['domain'],
];
const toPath = layer => `./src/${layer}`;
const layerZones = [
  ...LAYERS.slice(1).map((layers, index) => ({
    target: layers.map(toPath),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map(toPath),
  })),
  { target: ['theme', 'i18n'].map(toPath), from: LAYERS.flat().map(toPath) },
  { target: toPath('domain'), from: ['theme', 'i18n'].map(toPath) },
  { target: ['./src', './index.ts'], from: ['./dev', './scripts', toPath('test-utils')] },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const hermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator', property: 'from' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

const restrictedSyntax = [
  { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
  {
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]',
    message: 'Hermes does not implement iterator helpers.',
  },
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Pass a fake from dev/ instead of branching on the browser preview.',
  },
];

module.exports = defineConfig([
  {
    ignores: ['dist/', '**/.expo/', 'src/content/generated/', 'test-results/', 'ios/', 'android/'],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['*.js', 'dev/**/*.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
      'no-restricted-imports': ['error', 'date-fns', '@expo/vector-icons'],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: ['date-fns'], patterns: ['react*', '@react*', 'expo*', '@expo*', '@reduxjs/*'] },
      ],
      'no-restricted-properties': [
        'error',
        ...hermesProperties,
        { object: 'Date', property: 'now', message: 'Take the time as a parameter.' },
        { object: 'Math', property: 'random', message: 'Take the random source as a parameter.' },
      ],
    },
  },
]);
