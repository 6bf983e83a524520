module.exports = {
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{apps,dev,tests/load}/**/*.test.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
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
  ],
};
