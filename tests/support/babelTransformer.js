// Compiles for iOS, with React Compiler as in the app. Jest's own cache key contains the
// checkout's path, so each new clone or worktree would spend minutes compiling React Native again.
// This key uses the relative path instead.
const { createHash } = require('node:crypto');
const path = require('node:path');

const { createTransformer } = require('babel-jest');
const { version: presetVersion } = require('babel-preset-expo/package.json');
const { version: workletsVersion } = require('react-native-worklets/package.json');

const babelOptions = {
  presets: ['babel-preset-expo'],
  caller: { name: 'metro', bundler: 'jest', platform: 'ios' },
};
const dependencyTransformer = createTransformer(babelOptions);
const sourceTransformer = createTransformer({
  ...babelOptions,
  caller: { ...babelOptions.caller, supportsReactCompiler: true },
});

function isDependency(filePath) {
  return filePath.split(path.sep).includes('node_modules');
}

module.exports = {
  process(source, filePath, options) {
    const transformer = isDependency(filePath) ? dependencyTransformer : sourceTransformer;
    return transformer.process(source, filePath, options);
  },
  getCacheKey(source, filePath, options) {
    const relativePath = path.relative(options.config.rootDir, filePath);
    return createHash('sha1')
      .update(JSON.stringify([babelOptions, presetVersion, workletsVersion, relativePath]))
      .update(options.instrument ? 'instrumented' : '')
      .update(source)
      .digest('hex');
  },
};
