/// <reference types="node" />

import { writeFileSync } from 'node:fs';

import { PBXFileSystemSynchronizedRootGroup, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import { build } from '@bacons/xcode/json';
import { IOSConfig, withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins';

const APP = 'Porchlight';
const WIDGETS = 'PorchlightWidgets';
const WATCH = 'PorchlightWatch';

/**
 * The Xcode targets that compile each directory of targets/. @bacons/apple-targets adds widget/ and
 * watch/. Its own `_shared` directories cannot be limited to two chosen targets.
 */
const TARGET_NAMES_BY_DIRECTORY = {
  app: [APP],
  core: [APP, WIDGETS, WATCH],
  homekit: [APP, WATCH],
  intents: [APP, WIDGETS],
  views: [WIDGETS, WATCH],
};

function findTarget(project: XcodeProject, name: string): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
  if (!PBXNativeTarget.is(target)) throw new Error(`The Xcode project has no target "${name}".`);
  return target;
}

function addSourceDirectories(project: XcodeProject): void {
  for (const [directory, targetNames] of Object.entries(TARGET_NAMES_BY_DIRECTORY)) {
    const group = PBXFileSystemSynchronizedRootGroup.create(project, {
      path: `../targets/${directory}`,
      sourceTree: 'SOURCE_ROOT',
      explicitFileTypes: {},
      explicitFolders: [],
    });
    project.rootObject.props.mainGroup.props.children.push(group);
    for (const { props } of targetNames.map((name) => findTarget(project, name))) {
      props.fileSystemSynchronizedGroups = [...(props.fileSystemSynchronizedGroups ?? []), group];
    }
  }
}

function addBuildSettings(target: PBXNativeTarget, settings: Record<string, string>): void {
  for (const { props } of target.props.buildConfigurationList.props.buildConfigurations) {
    Object.assign(props.buildSettings, settings);
  }
}

/** Completes the targets that @bacons/apple-targets creates, after it has saved the project. */
export const withCompanionTargets: ConfigPlugin<{ appGroup: string }> = (config, { appGroup }) =>
  withFinalizedMod(config, [
    'ios',
    (modConfig) => {
      const projectPath = IOSConfig.Paths.getPBXProjectPath(modConfig.modRequest.projectRoot);
      const project = XcodeProject.open(projectPath);
      addSourceDirectories(project);
      addBuildSettings(findTarget(project, WIDGETS), {
        ASSETCATALOG_COMPILER_GLOBAL_ACCENT_COLOR_NAME: 'accentSolid',
        ASSETCATALOG_COMPILER_WIDGET_BACKGROUND_COLOR_NAME: 'background',
        PORCHLIGHT_APP_GROUP: appGroup,
      });
      addBuildSettings(findTarget(project, WATCH), {
        ASSETCATALOG_COMPILER_GLOBAL_ACCENT_COLOR_NAME: 'accentSolid',
      });
      writeFileSync(projectPath, build(project.toJSON()));
      return modConfig;
    },
  ]);
