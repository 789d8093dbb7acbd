const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const LAYERS = ['core', 'services', 'data', 'state', 'ui', 'features', 'device'];

const REACT_PACKAGES = ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*'];
const DEVICE_PACKAGES = [
  '@maplibre/maplibre-react-native',
  '@react-native-async-storage/*',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-localization',
  'expo-location',
  'expo-network',
  'expo-notifications',
  'expo-sharing',
  'expo-task-manager',
];

/** Limits `files` to the layers in `allowedLayers`, and bans `bannedPackages`, dev/ and test/. */
function restrictImports(files, allowedLayers, bannedPackages) {
  const bannedLayers = LAYERS.filter((layer) => !allowedLayers.includes(layer));
  const patterns = [
    {
      group: ['@dev/*', '@test/*', '**/dev/**', '**/test/**', 'maplibre-gl'],
      message: 'Shipped code must not import dev/, test/ or the browser map library.',
    },
    ...bannedLayers.map((layer) => ({
      regex: `^(@|(\\.\\./)+(src/)?)${layer}/`,
      message: `This directory may import only these layers: ${allowedLayers.join(', ')}.`,
    })),
    ...bannedPackages.map((name) => ({
      group: [`/${name}`],
      message: 'Use an interface from src/services instead of this package.',
    })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = [
  { ignores: ['build/', 'var/', 'ios/', 'android/', '**/.expo/'] },
  ...expoConfig,
  prettierConfig,
  {
    // These rules parse every imported package; the type check reports the same errors.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['src/core/**'], ['core'], [...REACT_PACKAGES, ...DEVICE_PACKAGES]),
  restrictImports(['src/services/**'], ['core', 'services'], DEVICE_PACKAGES),
  restrictImports(['src/data/**'], ['core', 'services', 'data'], REACT_PACKAGES),
  restrictImports(['src/state/**'], ['core', 'services', 'data', 'state'], DEVICE_PACKAGES),
  restrictImports(['src/ui/**'], ['core', 'ui'], DEVICE_PACKAGES),
  restrictImports(
    ['src/features/**', 'src/*.tsx', 'app/**'],
    ['core', 'services', 'state', 'ui', 'features'],
    DEVICE_PACKAGES,
  ),
  restrictImports(['src/device/**'], ['core', 'services', 'data', 'device'], []),
  restrictImports(['index.ts', 'modules/**', 'plugins/**'], LAYERS, []),
  restrictImports(['server/**'], ['core'], REACT_PACKAGES),
  {
    files: ['app/**', 'src/**'],
    ignores: ['src/core/tokens.ts', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^#[0-9a-fA-F]{3,8}$/]',
          message: 'Use a color from @core/tokens.',
        },
        {
          selector: 'MemberExpression[property.name=/^(toSorted|groupBy|getRandomValues)$/]',
          message: 'Hermes does not implement this function.',
        },
      ],
    },
  },
];
