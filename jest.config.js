const expoPreset = require('jest-expo/jest-preset');

const ESM_ONLY_PACKAGES = [
  '@exodus',
  '@mapbox',
  '@maplibre',
  'cheap-ruler',
  'd3-',
  'encoding-sniffer',
  'flatbush',
  'flatqueue',
  'internmap',
  'nanoid',
];
const REACT_NATIVE_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  'expo',
  'react-native',
  'standard-navigation',
];

const moduleNameMapper = {
  '^@(core|data|device|features|services|state|ui)/(.*)$': '<rootDir>/src/$1/$2',
  '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
};

// The preset does not transform the .mjs files that some ESM-only packages ship.
const transform = { ...expoPreset.transform, '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] };

function ignoreAllPackagesExcept(packagePrefixes) {
  return `/node_modules/(?!${packagePrefixes.join('|')})`;
}

/** @type {import('jest').Config} */
module.exports = {
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      // Code without React Native skips the slow React Native test environment.
      displayName: 'logic',
      testEnvironment: 'node',
      // Global lookups are slow in Jest's sandbox, and simulated hikes make millions of them.
      sandboxInjectedGlobals: ['Math'],
      roots: ['src', 'test', 'dev', 'plugins', 'bench'].map((name) => `<rootDir>/${name}`),
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/device/', '/dev/sample-region/'],
      transform,
      transformIgnorePatterns: [ignoreAllPackagesExcept([...ESM_ONLY_PACKAGES, 'expo/virtual'])],
      moduleNameMapper,
    },
    {
      displayName: 'native',
      preset: 'jest-expo',
      roots: ['src', 'test', 'app'].map((name) => `<rootDir>/${name}`),
      testMatch: ['**/*.test.tsx', '**/src/device/**/*.test.ts'],
      transform,
      resolver: 'react-native-worklets/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
      transformIgnorePatterns: [
        ignoreAllPackagesExcept([...ESM_ONLY_PACKAGES, ...REACT_NATIVE_PACKAGES]),
        ...expoPreset.transformIgnorePatterns.slice(1),
      ],
      moduleNameMapper,
    },
  ],
};
