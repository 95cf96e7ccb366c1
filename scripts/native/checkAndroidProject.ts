import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import appConfig from '../../app.json';
import { version } from '../../package.json';
import { JOURNAL_DIRECTORY } from '../../src/data/storageLayout';
import { palette } from '../../src/theme/palette';
import { assertFileContains } from './fileAssertions';
import { ANDROID_MAIN_DIRECTORY, APPLICATION_ID } from './projectLayout';

const MANIFEST_PATH = `${ANDROID_MAIN_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/res`;
const SOURCE_DIRECTORY = `${ANDROID_MAIN_DIRECTORY}/java/${APPLICATION_ID.replaceAll('.', '/')}`;
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXPECTED_PERMISSIONS = {
  ACCESS_COARSE_LOCATION: 'declared',
  ACCESS_FINE_LOCATION: 'declared',
  INTERNET: 'declared',
  RECORD_AUDIO: 'declared',
  READ_EXTERNAL_STORAGE: 'removed',
  WRITE_EXTERNAL_STORAGE: 'removed',
};

function readPermissions(): Record<string, string> {
  const elements = readFileSync(MANIFEST_PATH, 'utf8').matchAll(
    /<uses-permission[^>]+\.permission\.(\w+)[^>]+>/g,
  );
  return Object.fromEntries(
    [...elements].map(([element, name]) => [
      name,
      element.includes('tools:node="remove"') ? 'removed' : 'declared',
    ]),
  );
}

export function checkAndroidManifest(): void {
  assert.deepEqual(readPermissions(), EXPECTED_PERMISSIONS);
  assertFileContains(MANIFEST_PATH, [
    '<action android:name="android.speech.RecognitionService" />',
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
    'android:icon="@mipmap/ic_launcher"',
    'android:screenOrientation="portrait"',
    'android:windowSoftInputMode="adjustResize"',
  ]);
  assertFileContains(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`, [
    ...BACKUP_DOMAINS.map(domain => `<exclude domain="${domain}" path="." />`),
    `<include domain="file" path="${JOURNAL_DIRECTORY}" />`,
  ]);
}

export function checkAndroidProject(): void {
  assertFileContains('android/app/build.gradle', [
    `applicationId = "${APPLICATION_ID}"`,
    `versionName = "${version}"`,
    'assets.srcDir("../../assets")',
    'storePassword = System.getenv(',
    'keyPassword = System.getenv(',
  ]);
  assertFileContains(`${SOURCE_DIRECTORY}/MainActivity.kt`, [
    `getMainComponentName(): String = "${appConfig.name}"`,
  ]);
  assertFileContains(`${SOURCE_DIRECTORY}/MainApplication.kt`, ['jsMainModulePath = "index"']);
  assertFileContains(`${RESOURCE_DIRECTORY}/values/strings.xml`, [`"app_name">${appConfig.displayName}<`]);
  assertFileContains(`${RESOURCE_DIRECTORY}/values/colors.xml`, [
    `"palette_background">${palette.background}<`,
    `"palette_surface">${palette.surface}<`,
    `"palette_primary">${palette.primary}<`,
  ]);
  assertFileContains(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/ic_launcher.xml`, [
    '<background android:drawable="@mipmap/ic_launcher_background" />',
    '<foreground android:drawable="@mipmap/ic_launcher_foreground" />',
    '<monochrome android:drawable="@mipmap/ic_launcher_foreground" />',
  ]);
}
