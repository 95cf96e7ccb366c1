import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { resolve, sep } from 'node:path';
import { OUTPUT_DIRECTORY, type NativePlatform } from './projectLayout';
import { runNodeScript } from './runNodeScript';

const MAX_BYTECODE_BYTES = 7_000_000;
const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'e2e', 'test', 'node_modules/react-native-web'];
const HERMESC_BY_HOST_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Uses the arguments of the Gradle task and the Xcode build phase. Returns the bundle's path. */
function buildReleaseBundle(platform: NativePlatform): string {
  const outputDirectory = `${OUTPUT_DIRECTORY}/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  mkdirSync(outputDirectory, { recursive: true });
  runNodeScript('node_modules/react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}/assets`,
  ]);
  return bundlePath;
}

function assertNoDevelopmentModules(sourceMapPath: string): void {
  const sourcePaths: string[] = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
  assert(
    sourcePaths.includes(resolve('index.js')),
    `${sourceMapPath} must list index.js by its absolute path`,
  );
  for (const directory of DEVELOPMENT_DIRECTORIES) {
    const modulePath = sourcePaths.find(path => path.startsWith(resolve(directory) + sep));
    assert(!modulePath, `the release bundle must hold nothing from ${directory}/, found ${modulePath}`);
  }
}

/** Returns the bytecode's path. hermesc rejects syntax and regular expression literals that Hermes cannot run. */
function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST_PLATFORM[process.platform]}`;
  const flags = ['-w', '-emit-binary', '-max-diagnostic-width=80', '-O', '-output-source-map'];
  execFileSync(compilerPath, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'pipe' });
  return bytecodePath;
}

export function checkReleaseBundle(platform: NativePlatform): string {
  const bundlePath = buildReleaseBundle(platform);
  assertNoDevelopmentModules(`${bundlePath}.map`);
  const sizeBytes = statSync(compileBytecode(bundlePath)).size;
  assert(
    sizeBytes <= MAX_BYTECODE_BYTES,
    `bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, found ${sizeBytes}`,
  );
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB of Hermes bytecode`;
}
