import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { dependencies } from '../../package.json';
import { OUTPUT_DIRECTORY, type NativePlatform } from './projectLayout';
import { runNodeScript } from './runNodeScript';

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: Partial<Record<NativePlatform, object>> }>;
}

interface ExpoResolution {
  modules: { packageName: string }[];
}

const NATIVE_PACKAGE_NAMES = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android`),
);

/** Runs the command that settings.gradle and the Podfile run. */
function runAutolinking(command: string, platform: string): unknown {
  return JSON.parse(
    runNodeScript('node_modules/expo/bin/autolinking', [command, '--json', '--platform', platform]),
  );
}

export function checkAutolinking(platform: NativePlatform): void {
  const config = runAutolinking('react-native-config', platform) as ReactNativeConfig;
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform) as ExpoResolution;
  for (const name of NATIVE_PACKAGE_NAMES) {
    const isReactNativeModule = Boolean(config.dependencies[name]?.platforms[platform]);
    const isExpoModule = modules.some(({ packageName }) => packageName === name);
    assert(isReactNativeModule || isExpoModule, `${name} has native code but is not linked on ${platform}`);
  }
}

export function checkCodegen(platform: NativePlatform): void {
  const outputDirectory = `${OUTPUT_DIRECTORY}/${platform}/codegen`;
  runNodeScript('node_modules/react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);
  const generatedPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  for (const name of NATIVE_PACKAGE_NAMES) {
    const { codegenConfig } = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'));
    if (!codegenConfig) continue;
    assert(
      generatedPaths.some(path => basename(path).startsWith(codegenConfig.name)),
      `codegen wrote no ${codegenConfig.name} file for ${name} on ${platform}`,
    );
  }
}
