const moduleNameMapper = { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' };

/** Packages that publish only ES modules or untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify/react-native-skia',
  'victory-native',
  'd3-',
  'internmap',
  'p-limit',
  'yocto-queue',
  'cdigit',
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{apps,dev,tests/load}/**/*.test.ts'],
      moduleNameMapper,
      transform: {
        '\\.m?[jt]s$': [
          'babel-jest',
          {
            presets: ['@babel/preset-typescript'],
            plugins: ['@babel/plugin-transform-modules-commonjs'],
          },
        ],
      },
      transformIgnorePatterns: ['/node_modules/(?!(p-limit|yocto-queue|cdigit)/)'],
    },
    {
      displayName: 'screens',
      // A fixed id gives every checkout the same cache directory. See babelTransformer.js.
      id: 'porchlight-screens',
      preset: 'jest-expo',
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-worklets/jest/resolver.js',
      testMatch: [
        '<rootDir>/tests/{screens,acceptance}/**/*.test.{ts,tsx}',
        '<rootDir>/{apps,dev}/**/*.test.tsx',
      ],
      moduleNameMapper: {
        ...moduleNameMapper,
        // Metro loads the source of these. The worklets of their CommonJS builds capture all of
        // react-native, including getters for native modules that do not exist in Jest.
        '^(@gorhom/bottom-sheet|react-native-draggable-flatlist)$': '$1/src',
      },
      setupFiles: ['@shopify/react-native-skia/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpScreenTests.ts'],
      transform: {
        '\\.[jt]sx?$': '<rootDir>/tests/support/babelTransformer.js',
        '\\.mjs$': '<rootDir>/tests/support/babelTransformer.js',
      },
      transformIgnorePatterns: [
        `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
    },
  ],
};
