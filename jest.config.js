const path = require('node:path');

const esmPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  'react-error-boundary',
  'sonner-native',
  'kysely',
  'supercluster',
  'kdbush',
  'uuid',
  'jose',
  'd3-',
  'internmap',
];
const transformIgnorePatterns = [
  `/node_modules/(?!(${esmPackages.join('|')}))`,
  '/node_modules/@react-native/babel-preset/',
];

/** Tests that import React Native run once per platform preset. */
function createPlatformProject(platform) {
  const babelTransform = [
    'babel-jest',
    { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.join(__dirname, 'apps/mobile'),
    testMatch: ['<rootDir>/test/{adapters,components,hooks,screens}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns,
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  };
}

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: [
    '<rootDir>/apps/mobile/test/{config,database,domain,scripts,services}/**/*.test.ts',
    '<rootDir>/{apps/server,packages/protocol}/test/**/*.test.ts',
    '<rootDir>/test/integration/**/*.test.ts',
  ],
  transform: {
    '\\.(ts|m?js)$': [
      'babel-jest',
      {
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns,
};

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
};
