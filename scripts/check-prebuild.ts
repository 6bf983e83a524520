// Generates the Xcode project in a temporary copy of the app, and checks what Linux cannot build.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const BUNDLE_ID = 'com.example.porchlight';
const TEAM_ID = 'ABCDE12345';
const APP_GROUP = `group.${BUNDLE_ID}`;
const PODFILE_PROPERTIES = 'ios/Podfile.properties.json';
const HOMEKIT_ENTITLEMENT = { 'com.apple.developer.homekit': true };
const APP_GROUP_ENTITLEMENT = { 'com.apple.security.application-groups': [APP_GROUP] };

interface ExpectedTarget {
  bundleId: string;
  entitlements: Record<string, unknown>;
  /** The base names of the source directories, sorted. */
  directories: string[];
}

const EXPECTED_TARGETS: Record<string, ExpectedTarget> = {
  Porchlight: {
    bundleId: BUNDLE_ID,
    entitlements: { ...HOMEKIT_ENTITLEMENT, ...APP_GROUP_ENTITLEMENT },
    directories: ['app', 'core', 'homekit', 'intents', 'porchlight-companion'],
  },
  PorchlightWidgets: {
    bundleId: `${BUNDLE_ID}.widgets`,
    entitlements: APP_GROUP_ENTITLEMENT,
    directories: ['core', 'intents', 'views', 'widget'],
  },
  PorchlightWatch: {
    bundleId: `${BUNDLE_ID}.watchkitapp`,
    entitlements: HOMEKIT_ENTITLEMENT,
    directories: ['core', 'homekit', 'views', 'watch'],
  },
};

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'porchlight-prebuild-'));
const appDirectory = path.join(temporaryDirectory, 'mobile');

function copyApp(): void {
  const sourceDirectory = path.join(ROOT_DIRECTORY, 'apps/mobile');
  const skippedPattern = /^(\.expo|dist|ios|node_modules)$|(\.build|\.xcassets)$/;
  cpSync(sourceDirectory, appDirectory, {
    recursive: true,
    filter: (source) => !skippedPattern.test(path.relative(sourceDirectory, source)),
  });
  const modulesDirectory = path.join(ROOT_DIRECTORY, 'node_modules');
  symlinkSync(modulesDirectory, path.join(temporaryDirectory, 'node_modules'));
}

function runCommand(name: string, args: string[]): string {
  return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', name), args, {
    cwd: appDirectory,
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      PORCHLIGHT_APPLE_TEAM_ID: TEAM_ID,
      PORCHLIGHT_BUNDLE_ID: BUNDLE_ID,
    },
  });
}

function readText(relativePath: string): string {
  return readFileSync(path.join(appDirectory, relativePath), 'utf8');
}

function readPlist(relativePath: string): Record<string, unknown> {
  return { ...plist.parse(readText(relativePath)) };
}

function getBuildSetting(target: PBXNativeTarget, name: string): unknown {
  const values = target.props.buildConfigurationList.props.buildConfigurations.map(({ props }) =>
    new Map(Object.entries(props.buildSettings)).get(name),
  );
  assert.equal(new Set(values).size, 1, `${name} differs between build configurations.`);
  return values[0];
}

function checkTarget(target: PBXNativeTarget, expected: ExpectedTarget): void {
  assert.equal(getBuildSetting(target, 'PRODUCT_BUNDLE_IDENTIFIER'), expected.bundleId);
  assert.equal(getBuildSetting(target, 'DEVELOPMENT_TEAM'), TEAM_ID);
  const entitlementsPath = String(getBuildSetting(target, 'CODE_SIGN_ENTITLEMENTS'));
  assert.deepEqual(readPlist(path.join('ios', entitlementsPath)), expected.entitlements);

  const groups = target.props.fileSystemSynchronizedGroups ?? [];
  const directories = groups.map(({ props }) => path.basename(props.path ?? ''));
  assert.deepEqual(directories.sort(), expected.directories);
  // In a directory that a target owns, an exception removes the file from the target.
  const exceptions = groups.flatMap(({ props }) => props.exceptions ?? []);
  const excludedFiles = exceptions.flatMap(({ props }) => props.membershipExceptions ?? []);
  assert.deepEqual(
    excludedFiles.filter((file) => file.endsWith('.swift')),
    [],
  );
}

function checkTargets(): void {
  const project = XcodeProject.open(
    path.join(appDirectory, 'ios/Porchlight.xcodeproj/project.pbxproj'),
  );
  const targets = project.rootObject.props.targets.filter((target) => PBXNativeTarget.is(target));
  const targetsByName = new Map(targets.map((target) => [target.props.name, target]));
  assert.deepEqual([...targetsByName.keys()].sort(), Object.keys(EXPECTED_TARGETS).sort());
  for (const [name, expected] of Object.entries(EXPECTED_TARGETS)) {
    const target = targetsByName.get(name);
    assert.ok(target);
    checkTarget(target, expected);
  }

  const [app, widgets, watch] = Object.keys(EXPECTED_TARGETS).map((name) =>
    targetsByName.get(name),
  );
  assert.ok(app && widgets && watch);
  assert.equal(getBuildSetting(widgets, 'PORCHLIGHT_APP_GROUP'), APP_GROUP);
  assert.equal(getBuildSetting(watch, 'INFOPLIST_KEY_WKCompanionAppBundleIdentifier'), BUNDLE_ID);
  const embeddedProducts = app.props.buildPhases
    .filter(({ props }) => props.isa === 'PBXCopyFilesBuildPhase')
    .flatMap(({ props }) => props.files.map((file) => file.props.fileRef?.props.path));
  assert.deepEqual(embeddedProducts.sort(), ['PorchlightWatch.app', 'PorchlightWidgets.appex']);
}

function checkInfoPlists(): void {
  const appInfo = readPlist('ios/Porchlight/Info.plist');
  assert.ok(appInfo.NSHomeKitUsageDescription);
  assert.ok(appInfo.NSCameraUsageDescription);
  assert.ok(appInfo.NSFaceIDUsageDescription);
  assert.equal(appInfo.NSMicrophoneUsageDescription, undefined);
  assert.equal(appInfo.RCTAsyncStorageExcludeFromBackup, false);
  assert.equal(appInfo.PorchlightAppGroup, APP_GROUP);
  assert.match(JSON.stringify(appInfo.UIApplicationSceneManifest), /ExpoAppSceneDelegate/);
  assert.match(JSON.stringify(appInfo.CFBundleURLTypes), /"porchlight"/);
  assert.ok(readPlist('targets/watch/Info.plist').NSHomeKitUsageDescription);
}

function checkPrivacyManifests(): void {
  for (const directory of ['ios/Porchlight', 'targets/widget', 'targets/watch']) {
    const manifest = readPlist(`${directory}/PrivacyInfo.xcprivacy`);
    assert.equal(manifest.NSPrivacyTracking, false, `${directory} must declare no tracking.`);
  }
  assert.match(readText(PODFILE_PROPERTIES), /"apple.privacyManifestAggregationEnabled": "false"/);
}

function checkAssets(): void {
  const colorNames = readText('targets/views/Palette.swift').match(/(?<=Color\(")\w+/g) ?? [];
  const colorSets = [...colorNames, 'accentSolid'].map((name) => `${name}.colorset`);
  const assetPaths = [
    ...colorSets.map((name) => `widget/Assets.xcassets/${name}`),
    ...[...colorSets, 'AppIcon.appiconset'].map((name) => `watch/Assets.xcassets/${name}`),
  ];
  for (const assetPath of assetPaths) {
    assert.ok(
      existsSync(path.join(appDirectory, 'targets', assetPath)),
      `${assetPath} is missing.`,
    );
  }
}

/** Generates the list of modules as `pod install` does. */
function checkNativeModules(): void {
  const providerPath = 'ios/ExpoModulesProvider.swift';
  runCommand('expo-modules-autolinking', [
    'generate-modules-provider',
    '--platform=apple',
    `--target=${providerPath}`,
    '--target-name=Porchlight',
    `--podfile-properties-file-path=${PODFILE_PROPERTIES}`,
    '--packages',
    'porchlight-billing',
    'porchlight-home',
    'porchlight-privacy',
  ]);
  assert.deepEqual(
    readText(providerPath)
      .match(/(?<=module: )\w+/g)
      ?.sort(),
    [
      'PorchlightBillingModule',
      'PorchlightCompanion',
      'PorchlightHomeModule',
      'PorchlightPrivacyModule',
    ],
  );
}

try {
  copyApp();
  runCommand('expo', ['prebuild', '--platform', 'ios', '--no-install']);
  checkTargets();
  checkInfoPlists();
  checkPrivacyManifests();
  checkAssets();
  checkNativeModules();
  console.log(`The generated project is as expected: ${Object.keys(EXPECTED_TARGETS).join(', ')}`);
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
