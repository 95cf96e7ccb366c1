// Checks everything about the iOS and Android builds that needs neither Xcode nor the Android SDK.
import { rmSync } from 'node:fs';
import { checkAndroidManifest, checkAndroidProject } from './checkAndroidProject';
import { checkAppImages, checkFontFiles, checkMapAssets } from './checkAssets';
import { checkInfoPlist, checkPrivacyManifest } from './checkIosManifests';
import { checkAutolinking, checkCodegen } from './checkLibraries';
import { checkReleaseBundle } from './checkReleaseBundle';
import { checkXcodeProject } from './checkXcodeProject';
import { OUTPUT_DIRECTORY, PLATFORMS } from './projectLayout';

/** `check` throws on failure, and may return a summary to print. */
async function runCheck(title: string, check: () => string | void | Promise<void>): Promise<void> {
  try {
    const summary = await check();
    console.log(summary ? `PASS ${title}: ${summary}` : `PASS ${title}`);
  } catch (error) {
    console.error(`FAIL ${title}\n${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}

async function runNativeChecks(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await runCheck('icons and launch images', checkAppImages);
  await runCheck('fonts', checkFontFiles);
  await runCheck('map assets', checkMapAssets);
  await runCheck('Xcode project', checkXcodeProject);
  await runCheck('Info.plist', checkInfoPlist);
  await runCheck('PrivacyInfo.xcprivacy', checkPrivacyManifest);
  await runCheck('Android project', checkAndroidProject);
  await runCheck('AndroidManifest.xml', checkAndroidManifest);
  for (const platform of PLATFORMS) {
    await runCheck(`${platform} autolinking`, () => checkAutolinking(platform));
    await runCheck(`${platform} codegen`, () => checkCodegen(platform));
    await runCheck(`${platform} release bundle`, () => checkReleaseBundle(platform));
  }
}

void runNativeChecks();
