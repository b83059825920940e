const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const listedIcons = require('./scripts/lib/listedIconsRule.cjs');

// Imports run one way: a folder may import from its own row and the rows below it.
const appLayers = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'context'],
  ['store', 'utils', 'constants'],
  ['domain', 'locales'],
];
const outsideTheApp = ['server', 'scripts', 'e2e', 'bench'];
const appOnly = appLayers.slice(0, -1).flat();

const message = 'Imports run one way: see docs/development.md.';
const zones = (serverExceptions) => [
  ...appLayers.slice(1).map((target, row) => ({
    target,
    from: appLayers.slice(0, row + 1).flat(),
    message,
  })),
  ...outsideTheApp.map((from) => ({
    target: [...appLayers.flat(), 'App.js', 'index.js'],
    from,
    except: from === 'server' ? serverExceptions : [],
    message,
  })),
  { target: 'server', from: appOnly, message },
  { target: 'screens', from: ['store', 'utils/api.js'], message: 'Reach data through a hook.' },
];

const frozenMessage = 'A migration must do the same for ever: copy what it needs into ./frozen/.';

// Node and Chromium have these, so no test would notice that a phone does not: see docs/phones.md.
const notInHermes = (what) => ({ ...what, message: 'Hermes, the engine on phones, lacks this.' });
const missingGlobals = ['Intl', 'crypto', 'Iterator', 'FinalizationRegistry', 'BroadcastChannel'];
const missingMethods = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
];
const missingSyntax = [
  'Literal[regex.flags=/v/]',
  // Iterator helpers, as in map.values().filter(…).
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]',
];

const deviceClock = [
  'MemberExpression[object.name="Date"][property.name="now"]',
  ':matches(NewExpression, CallExpression)[callee.name="Date"][arguments.length=0]',
].map((selector) => ({ selector, message: "A phone's clock can be wrong: use store/clock.js." }));

module.exports = defineConfig([
  globalIgnores(['dist', 'data', '.cache', '.expo', 'android', 'ios', 'test-results', 'coverage']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/named': 'error',
      'import/default': 'error',
      // Metro's configuration writes these.
      'import/no-unresolved': ['error', { ignore: ['/assets/texts/'] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: zones([]) }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: appLayers.flat().map((folder) => `${folder}/**`),
    plugins: { icons: { rules: { listed: listedIcons } } },
    rules: {
      'icons/listed': 'error',
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import by subpath, or the whole library is bundled.' },
        { name: '@expo/vector-icons', message: 'Use components/ui/Icon.' },
      ],
    },
  },
  {
    files: [...appLayers.flat().map((folder) => `${folder}/**`), 'App.js', 'index.js'],
    ignores: ['**/*.web.js', '**/*.test.js', '**/testing/**'],
    rules: {
      'no-restricted-globals': ['error', ...missingGlobals.map((name) => notInHermes({ name }))],
      'no-restricted-properties': ['error', ...missingMethods.map(notInHermes)],
      'no-restricted-syntax': [
        'error',
        ...missingSyntax.map((selector) => notInHermes({ selector })),
        ...deviceClock,
      ],
    },
  },
  {
    files: appLayers.flat().map((folder) => `${folder}/**/*.web.js`),
    rules: { 'no-restricted-syntax': ['error', ...deviceClock] },
  },
  {
    files: [...outsideTheApp.map((folder) => `${folder}/**`), '**/*.test.js', '*.config.*'],
    languageOptions: { globals: globals.node },
    // Playwright's fixtures take a function named `use`, which is no React hook.
    rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.test.js', '**/testing/**'],
    languageOptions: { globals: globals.node },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: zones(['samples', 'testing']) },
      ],
    },
  },
  {
    files: ['server/migrations/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!kysely$|node:|\\./)|\\.\\./', message: frozenMessage }] },
      ],
      'no-restricted-syntax': ['error', { selector: 'ImportExpression', message: frozenMessage }],
    },
  },
  { files: ['e2e/native/**'], languageOptions: { globals: globals.jest } },
]);
