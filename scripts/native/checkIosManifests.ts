import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parse } from 'plist';
import { z } from 'zod';
import appConfig from '../../app.json';
import { ICON_FONT_PATH, TEXT_FONT_PATHS } from './checkAssets';
import { IOS_APP_DIRECTORY } from './projectLayout';

const REQUIRED_REASON_API_CATEGORIES = ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'];

const usageDescriptionSchema = z.string().includes(appConfig.displayName);

const infoPlistSchema = z.object({
  CFBundleDisplayName: z.literal(appConfig.displayName),
  NSAppTransportSecurity: z.object({ NSAllowsArbitraryLoads: z.literal(false) }),
  NSCameraUsageDescription: usageDescriptionSchema,
  NSLocationWhenInUseUsageDescription: usageDescriptionSchema,
  NSMicrophoneUsageDescription: usageDescriptionSchema,
  NSPhotoLibraryUsageDescription: usageDescriptionSchema,
  NSSpeechRecognitionUsageDescription: usageDescriptionSchema,
  RCTAsyncStorageExcludeFromBackup: z.literal(true),
  UIAppFonts: z.array(z.string()),
  UIApplicationSceneManifest: z.object({ UIApplicationSupportsMultipleScenes: z.literal(false) }),
  UILaunchStoryboardName: z.literal('LaunchScreen'),
  UIStatusBarStyle: z.literal('UIStatusBarStyleLightContent'),
  UISupportedInterfaceOrientations: z.tuple([z.literal('UIInterfaceOrientationPortrait')]),
  UIUserInterfaceStyle: z.literal('Dark'),
  // React Native's StatusBar component requires false.
  UIViewControllerBasedStatusBarAppearance: z.literal(false),
});

const privacyManifestSchema = z.object({
  NSPrivacyTracking: z.literal(false),
  NSPrivacyAccessedAPITypes: z.array(
    z.object({
      NSPrivacyAccessedAPIType: z.string(),
      NSPrivacyAccessedAPITypeReasons: z.array(z.string()).min(1),
    }),
  ),
});

function readPropertyList<Content>(fileName: string, schema: z.ZodType<Content>): Content {
  const result = schema.safeParse(parse(readFileSync(`${IOS_APP_DIRECTORY}/${fileName}`, 'utf8')));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

export function checkInfoPlist(): void {
  const { UIAppFonts } = readPropertyList('Info.plist', infoPlistSchema);
  const expectedFileNames = [...TEXT_FONT_PATHS, ICON_FONT_PATH].map(path => basename(path));
  assert.deepEqual(UIAppFonts.sort(), expectedFileNames.sort());
}

export function checkPrivacyManifest(): void {
  const { NSPrivacyAccessedAPITypes } = readPropertyList('PrivacyInfo.xcprivacy', privacyManifestSchema);
  assert.deepEqual(
    NSPrivacyAccessedAPITypes.map(entry => entry.NSPrivacyAccessedAPIType).sort(),
    REQUIRED_REASON_API_CATEGORIES.map(category => `NSPrivacyAccessedAPICategory${category}`),
  );
}
