const HERMES_MESSAGE = 'Hermes does not implement this API.';

/** Each directory of src/ and the directories that it may import. */
const CORE = ['domain', 'signal', 'diagnostics', 'sensors'];
const DATA = [...CORE, 'platform', 'database', 'api'];
const UI = ['theme', 'i18n', 'domain'];
const HOOKS = [...DATA, ...UI, 'sync', 'operations', 'redux'];
const ALLOWED_IMPORTS = {
  domain: [],
  signal: ['domain'],
  diagnostics: ['domain', 'signal'],
  sensors: ['domain'],
  theme: ['domain'],
  i18n: ['domain'],
  platform: ['domain', 'sensors'],
  database: [...CORE, 'platform'],
  api: [...CORE, 'platform'],
  sync: DATA,
  operations: [...DATA, 'sync', 'i18n'],
  redux: ['domain', 'platform'],
  components: UI,
  hooks: HOOKS,
  screens: [...HOOKS, 'hooks', 'components'],
  navigation: [...HOOKS, 'hooks', 'components', 'screens'],
};

function matchRelativeImports(directories) {
  return ['..', '../..', '../../..'].flatMap(prefix =>
    directories.map(directory => `${prefix}/${directory}`),
  );
}

function createLayerOverride([layer, allowedLayers]) {
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    name => name !== layer && !allowedLayers.includes(name),
  );
  const patterns = [
    {
      group: matchRelativeImports(forbiddenLayers),
      message: `${layer} may import only: ${allowedLayers.join(', ')}.`,
      allowTypeImports: true,
    },
    {
      group: ['**/dev/**', '**/test/**'],
      message: 'src/ must not import dev/ or test/.',
    },
    CORE.includes(layer) && {
      group: ['react*'],
      message: `${layer} must not use React.`,
    },
  ].filter(pattern => pattern && pattern.group.length > 0);
  return {
    files: [`src/${layer}/**`],
    excludedFiles: ['*.test.*'],
    rules: {'@typescript-eslint/no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server/', 'build/', '.dev/', 'src/api/generated/'],
  rules: {'no-void': 'off', curly: 'error'},
  overrides: [
    {
      files: ['{src,dev,scripts,benchmarks}/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*'],
      parserOptions: {project: './tsconfig.json', tsconfigRootDir: __dirname},
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-floating-promises': 'error',
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...[
            'Buffer',
            'TextDecoder',
            'structuredClone',
            'window',
            'document',
          ].map(name => ({name, message: HERMES_MESSAGE})),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            {property: 'toSorted'},
            {property: 'formatToParts'},
            {object: 'Object', property: 'groupBy'},
            {object: 'Map', property: 'groupBy'},
            {object: 'Uint8Array', property: 'fromBase64'},
            {object: 'Intl', property: 'RelativeTimeFormat'},
            {object: 'Intl', property: 'ListFormat'},
          ].map(entry => ({...entry, message: HERMES_MESSAGE})),
        ],
      },
    },
    {files: ['test/**'], env: {jest: true}},
    ...Object.entries(ALLOWED_IMPORTS).map(createLayerOverride),
  ],
};
