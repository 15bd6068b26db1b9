const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const SHARED_LAYERS = ['api', 'components', 'format', 'i18n', 'services', 'storage', 'theme'];

// A domain imports only from the shared layers and from the domains of earlier groups.
const DOMAIN_GROUPS = [
  ['account', 'onboarding'],
  ['billing', 'glossary'],
  ['alerts'],
  ['calendar', 'articles'],
  ['markets'],
  ['assistant', 'calculator', 'course', 'support'],
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'lib/testing/**', 'lib/**/testing/**'];
const PRODUCTION_FILES = ['index.ts', '{app,lib,modules}/**/*.{ts,tsx}'];

const getLibraryPath = (name) => `./lib/${name}`;

const importZones = [
  {
    target: ['./index.ts', './app', './lib', './modules'],
    from: ['./dev', './e2e', './scripts', './lib/testing'],
    message: 'Production code must not import development or test code.',
  },
  { target: './lib', from: './app', message: 'lib/ must not import routes.' },
  {
    target: SHARED_LAYERS.map(getLibraryPath),
    from: [...DOMAIN_GROUPS.flat(), 'screens'].map(getLibraryPath),
    message: 'A shared layer must not import a domain.',
  },
  ...DOMAIN_GROUPS.flatMap((group, groupIndex) =>
    group.map((domain) => ({
      target: getLibraryPath(domain),
      from: [...DOMAIN_GROUPS.slice(groupIndex).flat(), 'screens']
        .filter((name) => name !== domain)
        .map(getLibraryPath),
      message: 'A domain imports only from earlier groups. Combine domains in lib/screens.',
    })),
  ),
];

const phoneOnlySyntax = [
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'Browser code belongs in dev/.',
  },
];

const themeOnlySyntax = [
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|(white|black)$)/i]',
    message: 'Take colours from lib/theme.',
  },
  {
    selector: "Property[key.name='fontSize'][value.type='Literal']",
    message: 'Take font sizes from lib/theme.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    'server/.venv/',
    'server/src/garita/static/vendor/',
    '**/.cache/',
    '**/.expo/',
    '**/dist/',
    'lib/api/schema.ts',
    'lib/i18n/locales/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // The TypeScript compiler checks these, without parsing each dependency a second time.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'localStorage'],
      'no-restricted-syntax': ['error', ...phoneOnlySyntax, ...themeOnlySyntax],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            'date-fns',
            'date-fns/locale',
            '@expo/vector-icons',
            '@expo-google-fonts/jetbrains-mono',
            '@expo-google-fonts/plus-jakarta-sans',
          ].map((name) => ({ name, message: 'Import by subpath to keep the bundle small.' })),
        },
      ],
    },
  },
  {
    files: ['lib/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...phoneOnlySyntax] },
  },
]);
