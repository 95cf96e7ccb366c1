import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import sharp from 'sharp';
import { fontFamilies } from '../../src/theme/typeScale';
import { APP_IMAGES } from './appImages';
import { assertFileExists } from './fileAssertions';

export const MAP_ASSET_DIRECTORY = 'assets/map';
export const TEXT_FONT_PATHS = Object.values(fontFamilies).map(family => `assets/fonts/${family}.ttf`);
/** The package's own podspec and Gradle task copy this file into the app. */
export const ICON_FONT_PATH =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

export async function checkAppImages(): Promise<void> {
  for (const { path, sizePx, background } of APP_IMAGES) {
    const { width, height, hasAlpha } = await sharp(path).metadata();
    assert.deepEqual(
      { path, width, height, hasAlpha },
      { path, width: sizePx, height: sizePx, hasAlpha: background !== 'square' },
    );
  }
}

export function checkFontFiles(): void {
  for (const path of [...TEXT_FONT_PATHS, ICON_FONT_PATH]) assertFileExists(path, 'the app');
}

export function checkMapAssets(): void {
  const pagePath = `${MAP_ASSET_DIRECTORY}/index.html`;
  assertFileExists(pagePath, 'the map WebView');
  assertFileExists(`${MAP_ASSET_DIRECTORY}/tiles`, pagePath);
  for (const [, url] of readFileSync(pagePath, 'utf8').matchAll(
    /<(?:script|link)\b[^>]* (?:src|href)="(?!data:)(.+?)"/g,
  )) {
    assertFileExists(`${MAP_ASSET_DIRECTORY}/${url}`, pagePath);
  }
  for (const path of readdirSync(MAP_ASSET_DIRECTORY, { recursive: true, encoding: 'utf8' })) {
    assert(
      !path.endsWith('.gz'),
      `${path} must not end in .gz, which the Android build removes from asset names`,
    );
  }
}
