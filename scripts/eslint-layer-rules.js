const { existsSync, readdirSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const ROUTES_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile/app');
const SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile/src');

/** For each directory of apps/mobile/src, the other directories that it can import. */
const ALLOWED_IMPORTS = {
  providers: ['features', 'store', 'platform', 'domain', 'ui', 'hooks', 'theme', 'i18n'],
  features: ['store', 'platform', 'domain', 'ui', 'hooks', 'theme', 'i18n'],
  store: ['platform', 'domain'],
  platform: ['domain'],
  domain: [],
  ui: ['hooks', 'theme', 'i18n'],
  hooks: ['theme', 'i18n'],
  theme: [],
  i18n: [],
};

const ICON_BARREL_IMPORT = {
  name: '@expo/vector-icons',
  message:
    "The barrel bundles every icon font. Import '@expo/vector-icons/MaterialCommunityIcons'.",
};

function listSubdirectories(layer) {
  const directory = path.join(SOURCE_DIRECTORY, layer);
  const entries = existsSync(directory) ? readdirSync(directory, { withFileTypes: true }) : [];
  return entries.filter((entry) => entry.isDirectory()).map((entry) => entry.name);
}

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: path.join(SOURCE_DIRECTORY, layer),
  from: SOURCE_DIRECTORY,
  except: [layer, ...allowedLayers],
  message: `${layer} can import only: ${[layer, ...allowedLayers].join(', ')}.`,
}));

const featureNames = listSubdirectories('features');
const featureZones = featureNames.map((featureName) => ({
  target: path.join(SOURCE_DIRECTORY, 'features', featureName),
  from: path.join(SOURCE_DIRECTORY, 'features'),
  except: [featureName, ...featureNames.map((name) => `${name}/index.ts`)],
  message: 'Import another feature through its index.',
}));

// The interface of platform/homeGateway is HomeGateway.ts. Its other files are the implementation.
const deviceImplementationZones = listSubdirectories('platform').map((name) => ({
  target: [
    ROUTES_DIRECTORY,
    ...['providers', 'features', 'store'].map((layer) => path.join(SOURCE_DIRECTORY, layer)),
  ],
  from: path.join(SOURCE_DIRECTORY, 'platform', name),
  except: [`${name[0].toUpperCase()}${name.slice(1)}.ts`],
  message: 'Only apps/mobile/index.tsx imports a device implementation.',
}));

const outerZones = [
  { target: SOURCE_DIRECTORY, from: ROUTES_DIRECTORY, message: 'Only the router imports a route.' },
  {
    target: path.join(ROOT_DIRECTORY, 'apps'),
    from: ['dev', 'tests', 'benchmarks'].map((name) => path.join(ROOT_DIRECTORY, name)),
    message: 'Shipped code cannot import development code.',
  },
];

/** The import rules of the shipped app. */
const layerRules = [
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, ...deviceImplementationZones, ...outerZones] },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [ICON_BARREL_IMPORT],
          patterns: [{ group: ['@react-navigation/*'], message: "Import from 'expo-router'." }],
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/{domain,store}/**'],
    ignores: ['apps/mobile/src/store/contexts.ts', 'apps/mobile/src/store/**/{use*,hooks}.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)($|[-/])',
              message: 'The domain and the stores run in Node, without React or Expo.',
            },
          ],
        },
      ],
    },
  },
];

module.exports = { layerRules };
