import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const BASE = ['text', 'config', 'i18n', 'data'];

// What each folder of src/ may import, besides itself.
const LAYERS = {
  navigation: ['screens', 'store', 'components', 'context', 'rules', ...BASE],
  screens: ['store', 'components', 'context', 'rules', ...BASE],
  components: ['context', ...BASE],
  context: BASE,
  store: ['player', 'jobs', 'database', 'rules', ...BASE],
  player: ['jobs', 'database', 'rules', ...BASE],
  jobs: ['database', 'formats', 'rules', ...BASE],
  database: BASE,
  formats: BASE,
  rules: BASE,
  device: BASE,
  ...Object.fromEntries(BASE.map((folder) => [folder, BASE])),
};

const PORTABLE = ['player', 'jobs', 'database', 'formats', 'rules', ...BASE];

const layerZones = Object.entries(LAYERS).map(([folder, allowed]) => ({
  target: `src/${folder}`,
  from: 'src',
  except: [...new Set([folder, ...allowed])],
  message: `${folder}/ may import only ${allowed.join(', ')}.`,
}));

const notInHermes = 'Hermes, the engine on phones, lacks this.';
const missingGlobals = ['DecompressionStream', 'crypto', 'WebAssembly', 'Buffer', 'Iterator'].map(
  (name) => ({ name, message: notInHermes }),
);
const timers = ['setTimeout', 'setInterval', 'setImmediate', 'requestAnimationFrame'].map(
  (name) => ({ name, message: 'Timers stop on a locked Android phone. Use the clock service.' }),
);

const hermesRules = {
  'no-restricted-globals': ['error', ...missingGlobals],
  'no-restricted-properties': [
    'error',
    ...[
      { object: 'Intl', property: 'Segmenter' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { property: 'toSorted' },
    ].map((member) => ({ ...member, message: notInHermes })),
    { object: 'Date', property: 'parse', message: 'Hermes misreads dates. Use parseDate.' },
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: notInHermes },
    {
      selector:
        'CallExpression[callee.property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
        '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
        '[callee.object.callee.object.name!="Object"]',
      message: 'Hermes lacks iterator helpers. Spread into an array first.',
    },
    {
      selector: 'NewExpression[callee.name="TextDecoder"][arguments.length>0]',
      message: 'Hermes decodes UTF-8 only. Use decodeText.',
    },
  ],
};

export default [
  { ignores: ['**/build/', 'android/', 'ios/', '**/.expo/', 'test-results/'] },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        { 'newlines-between': 'never', alphabetize: { order: 'asc', caseInsensitive: true } },
      ],
      'no-console': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-use-before-define': ['error', { functions: false, variables: false }],
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['src', 'App.js', 'index.js'], from: ['dev', 'test', 'bench', 'scripts'] },
            {
              target: ['App.js', 'dev/!(index).js', 'dev/*/**'],
              from: 'src/device',
              message: 'Only the two entry points import device/.',
            },
          ],
        },
      ],
    },
  },
  { files: ['src/**', 'App.js', 'index.js'], rules: hermesRules },
  {
    files: PORTABLE.map((folder) => `src/${folder}/**`),
    rules: {
      'no-restricted-globals': ['error', ...missingGlobals, ...timers, 'fetch'],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?(react|expo|redux)|node:)',
              message: 'From player/ down, code runs on phones and in Node, without React or Expo.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/jobs/atomic.js'],
    rules: {
      'no-restricted-syntax': [
        ...hermesRules['no-restricted-syntax'],
        {
          selector: 'CallExpression[callee.property.name="transaction"]',
          message: 'Use atomic(). A query through the outer `app` would wait for ever.',
        },
      ],
    },
  },
  {
    files: ['{bench,scripts,plugins,targets,test,dev/server}/**', '**/*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  { files: ['{bench,scripts}/**'], rules: { 'no-console': 'off' } },
  { files: ['test/**'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
  // These import their mocks first, on purpose.
  { files: ['test/device/**'], rules: { 'import/order': 'off' } },
  // Playwright's fixtures call a function named `use`, which is no React hook.
  { files: ['test/e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
];
