// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { withColorAssets } from './plugins/withColorAssets';
import { withCompanionTargets } from './plugins/withCompanionTargets';
import { palettes } from './src/theme/tokens';

// Both settings are described in docs/device-build.md.
const bundleIdentifier = process.env.PORCHLIGHT_BUNDLE_ID ?? 'app.porchlight';
const appleTeamId = process.env.PORCHLIGHT_APPLE_TEAM_ID;

const appGroup = `group.${bundleIdentifier}`;

const config: ExpoConfig = {
  name: 'Porchlight',
  slug: 'porchlight',
  scheme: 'porchlight',
  version: '1.0.0',
  platforms: ['ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier,
    appleTeamId,
    buildNumber: '1',
    supportsTablet: true,
    icon: { light: './assets/images/icon.png', dark: './assets/images/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.homekit': true,
      'com.apple.security.application-groups': [appGroup],
    },
    infoPlist: {
      NSHomeKitUsageDescription:
        'Porchlight uses your home data to show and control your accessories, scenes and automations.',
      PorchlightAppGroup: appGroup,
      RCTAsyncStorageExcludeFromBackup: false,
    },
    // Must include the reasons in the manifests of the dependencies, which are not aggregated.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['C617.1', '0A2A.1', '3B52.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1', '85F4.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
      ],
    },
  },
  plugins: [
    'expo-router',
    'expo-localization',
    [
      'expo-build-properties',
      {
        ios: {
          // An app built with Xcode 27 is terminated at launch without the scene life cycle.
          enableSceneSupport: true,
          // `pod install` would add the app's manifest to the watch target, which has its own.
          privacyManifestAggregationEnabled: false,
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: palettes.light.background,
        dark: {
          image: './assets/images/splash-dark.png',
          backgroundColor: palettes.dark.background,
        },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Porchlight uses the camera to scan the setup code on an accessory.',
        microphonePermission: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Porchlight uses Face ID to reveal your setup codes.' },
    ],
    '@bacons/apple-targets',
  ],
  experiments: {
    typedRoutes: true,
    reactCompiler: true,
    inlineModules: { watchedDirectories: ['modules/porchlight-companion'] },
  },
};

export default withColorAssets(withCompanionTargets(config, { appGroup }));
