import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/tests/**'];
const RUNS_ON_HERMES = ['app', 'modules', 'components', 'state', 'lib', 'core', 'schemas'];
const sourcesIn = (folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx}`);

/** Each folder may import only from the folders listed for it. */
const LAYERS = {
  app: ['modules', 'components', 'state', 'lib', 'core', 'schemas'],
  modules: ['components', 'state', 'lib', 'core', 'schemas'],
  backend: ['core', 'schemas'],
  components: ['state', 'lib', 'core', 'schemas'],
  state: ['lib', 'core', 'schemas'],
  lib: ['core', 'schemas'],
  core: ['schemas'],
  schemas: [],
};

function layerRules([layer, allowed]) {
  const patterns = [
    {
      regex: `^@/(?!(${[layer, ...allowed, 'assets'].join('|')})(/|$))`,
      message: `${layer}/ may import only from: ${allowed.join(', ') || 'itself'}.`,
    },
    { regex: '^@/modules/[^/]+/', message: "Use the feature's index." },
    { regex: '^\\.\\./\\.\\./', message: 'Use the @/ alias.' },
  ];
  if (layer !== 'backend') patterns.push({ regex: '^node:', message: 'Phones have no Node.' });
  if (layer === 'core' || layer === 'schemas') {
    patterns.push({ regex: '^@?(react|expo)', message: 'The backend runs this too.' });
  }
  return {
    files: sourcesIn([layer]),
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }], 'no-console': 'error' },
  };
}

const notOnHermes = { message: 'Hermes lacks it.' };
const missingOnHermes = [
  ...['toSorted', 'toReversed', 'toSpliced'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['Segmenter', 'DisplayNames', 'PluralRules', 'Locale', 'ListFormat', 'RelativeTimeFormat'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...['timeout', 'any'].map((property) => ({ object: 'AbortSignal', property })),
  { property: 'throwIfAborted' },
];

export default defineConfig(
  globalIgnores(['dist', 'ios', 'android', '.expo', '.cache', '.test-models', 'test-results']),
  expo,
  {
    // TypeScript checks these, and the plugin's own versions parse every dependency to do so.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
    settings: { 'import/resolver': { typescript: true } },
  },
  Object.entries(LAYERS).map(layerRules),
  {
    files: sourcesIn(RUNS_ON_HERMES),
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...missingOnHermes.map((entry) => ({ ...entry, ...notOnHermes })),
      ],
      'no-restricted-globals': [
        'error',
        ...['WebAssembly', 'crypto', 'Buffer', 'document', 'window', 'localStorage'].map(
          (name) => ({
            name,
            ...notOnHermes,
          }),
        ),
      ],
      'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', ...notOnHermes }],
    },
  },
);
