import assert from 'node:assert/strict';
import { posix } from 'node:path';
import { project as openProject, type ParsedProject } from 'xcode';
import appConfig from '../../app.json';
import { version } from '../../package.json';
import { palette } from '../../src/theme/palette';
import { MAP_ASSET_DIRECTORY, TEXT_FONT_PATHS } from './checkAssets';
import { assertFileContains, assertFileExists } from './fileAssertions';
import { APPLICATION_ID, IOS_APP_DIRECTORY } from './projectLayout';

const PROJECT_PATH = 'ios/Tinemark.xcodeproj/project.pbxproj';
/** Matches the files that `pod install` or the build creates. */
const GENERATED_PATH_PATTERN = /^ios\/Pods\/|\.(a|app)$/;
const EXPECTED_RESOURCE_PATHS = [
  `${IOS_APP_DIRECTORY}/Images.xcassets`,
  `${IOS_APP_DIRECTORY}/LaunchScreen.storyboard`,
  `${IOS_APP_DIRECTORY}/PrivacyInfo.xcprivacy`,
  MAP_ASSET_DIRECTORY,
  ...TEXT_FONT_PATHS,
];

/** Maps the ID of each file in the group tree to its path from the repository root. */
function resolveFilePaths(project: ParsedProject): Map<string, string> {
  const { PBXGroup, PBXFileReference } = project.hash.project.objects;
  const pathById = new Map<string, string>();
  function visitNode(id: string, parentPath: string): void {
    const node = PBXGroup[id] ?? PBXFileReference[id];
    assert(node, `${PROJECT_PATH} has no group or file with ID ${id}`);
    const path = posix.join(parentPath, node.path?.replaceAll('"', '') ?? '');
    if (node.children) node.children.forEach(child => visitNode(child.value, path));
    else pathById.set(id, path);
  }
  visitNode(project.getFirstProject().firstProject.mainGroup, 'ios');
  return pathById;
}

function checkFileReferences(project: ParsedProject): void {
  const pathById = resolveFilePaths(project);
  for (const path of pathById.values()) {
    if (!GENERATED_PATH_PATTERN.test(path)) assertFileExists(path, PROJECT_PATH);
  }

  const { PBXBuildFile, PBXResourcesBuildPhase } = project.hash.project.objects;
  const resourcePaths = Object.values(PBXResourcesBuildPhase)
    .flatMap(phase => phase.files ?? [])
    .map(buildFile => pathById.get(PBXBuildFile[buildFile.value]?.fileRef ?? ''));
  assert.deepEqual(resourcePaths.sort(), [...EXPECTED_RESOURCE_PATHS].sort());
}

function checkBuildSettings(project: ParsedProject): void {
  const configurations = Object.values(project.hash.project.objects.XCBuildConfiguration);
  const expectedSettings = {
    PRODUCT_BUNDLE_IDENTIFIER: APPLICATION_ID,
    MARKETING_VERSION: version,
    IPHONEOS_DEPLOYMENT_TARGET: '16.4',
    TARGETED_DEVICE_FAMILY: '1',
  };
  for (const [name, expectedValue] of Object.entries(expectedSettings)) {
    const values = configurations.flatMap(({ buildSettings }) => buildSettings?.[name] ?? []);
    const distinctValues = [...new Set(values)].join(', ');
    assert.equal(
      distinctValues,
      expectedValue,
      `${name} must be ${expectedValue}, found [${distinctValues}]`,
    );
  }
  assertFileContains('ios/Podfile', [`platform :ios, '${expectedSettings.IPHONEOS_DEPLOYMENT_TARGET}'`]);
}

export function checkXcodeProject(): void {
  const project = openProject(PROJECT_PATH).parseSync();
  checkBuildSettings(project);
  checkFileReferences(project);
  assertFileContains('ios/Podfile', [
    'use_expo_modules!',
    "setup_permissions(['Camera', 'LocationWhenInUse'])",
  ]);
  assertFileContains(`${IOS_APP_DIRECTORY}/AppDelegate.swift`, [
    `reactNativeFactoryModuleName = "${appConfig.name}"`,
    'forBundleRoot: "index"',
  ]);
  assertFileContains(`${IOS_APP_DIRECTORY}/Images.xcassets/LaunchBackground.colorset/Contents.json`, [
    `"red" : "0x${palette.background.slice(1, 3)}"`,
    `"green" : "0x${palette.background.slice(3, 5)}"`,
    `"blue" : "0x${palette.background.slice(5, 7)}"`,
  ]);
}
