const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEVELOPMENT_CODE = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'The app must not import development or test code.',
};
const DEVICE_MODULES = {
  group: ['@react-native-async-storage/*', 'expo-clipboard', 'expo-haptics'],
  message: 'Only src/services may import a device module.',
};
const DEVICE_APIS = {
  regex: '^react-native$',
  importNames: ['Share', 'Linking', 'AccessibilityInfo'],
  message: 'Only src/services may import this device API.',
};
const SKIA = {
  group: ['@shopify/react-native-skia'],
  message: 'Only src/components/board may import Skia.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, ...patterns] }] },
});

const allowOnlyImports = (files, allowedPattern) =>
  restrictImports(files, [
    {
      regex: `^(?!(${allowedPattern})$)`,
      message: `This pure directory may import only modules that match ${allowedPattern}.`,
    },
  ]);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/public', 'test-results', 'coverage']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
        },
      ],
    },
  },
  restrictImports(['src/**', 'App.tsx', 'index.ts'], [DEVICE_MODULES, DEVICE_APIS, SKIA]),
  restrictImports(['src/services/**'], [SKIA]),
  restrictImports(['src/components/board/**'], [DEVICE_MODULES, DEVICE_APIS]),
  allowOnlyImports(['src/maze/*'], '\\./.+'),
  allowOnlyImports(['src/maze/*/*'], '\\.\\.?/\\w+|flatqueue'),
  allowOnlyImports(['src/game/**', 'src/geometry/**'], '\\./.+|@maze'),
  {
    files: ['src/maze/**', 'src/game/**', 'src/geometry/**'],
    rules: {
      'no-restricted-globals': ['error', 'performance', 'setTimeout', 'setInterval'],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random' },
        { object: 'Date', property: 'now' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Pure code must receive the current time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    // The peers are installed only by `npm run bench`. `print` and `gc` are built into the VM.
    files: ['bench/**'],
    languageOptions: { globals: { print: 'readonly', gc: 'readonly' } },
    rules: { 'import/no-unresolved': 'off' },
  },
]);
