const { join } = require('node:path');

const repositoryRoot = join(module.path, '..');

/** Packages that ship only ES modules or Flow source, which Babel must transform. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'react-error-boundary',
  '@noble',
  '@scure',
  '@exodus',
  'd3-',
  'internmap',
  'double-metaphone',
  'cologne-phonetic',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: repositoryRoot,
    roots: ['<rootDir>/frontend/app', '<rootDir>/frontend/src', '<rootDir>/test/native'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/frontend/src/$1',
      // It exports only an `import` condition, which jest's CommonJS resolver skips.
      '^cologne-phonetic$': '<rootDir>/node_modules/cologne-phonetic/build/src/index.js',
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          // Metro resolves `import()` itself, but jest needs it turned into `require`.
          plugins: ['@babel/plugin-transform-dynamic-import'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
      '\\.(tsv|topojson)$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
};
