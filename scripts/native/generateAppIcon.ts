// Renders the app icons and launch images of both native projects from the SVG files in assets/branding.
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import { APP_IMAGES, type AppImage } from './appImages';

const BACKGROUND_PATH = 'assets/branding/background.svg';
const MARK_PATH = 'assets/branding/mark.svg';
const CIRCLE_MASK = Buffer.from('<svg viewBox="0 0 48 48"><circle cx="24" cy="24" r="23"/></svg>');

function renderSvg(source: string | Buffer, sizePx: number): Promise<Buffer> {
  return sharp(source).resize(sizePx).png().toBuffer();
}

async function writeAppImage({ path, sizePx, background, markScale }: AppImage): Promise<void> {
  const layers: OverlayOptions[] = [];
  if (background !== 'none') layers.push({ input: await renderSvg(BACKGROUND_PATH, sizePx) });
  if (background === 'circle') layers.push({ input: await renderSvg(CIRCLE_MASK, sizePx), blend: 'dest-in' });
  if (markScale > 0) {
    const marginPx = Math.round((sizePx * (1 - markScale)) / 2);
    layers.push({ input: await renderSvg(MARK_PATH, sizePx - 2 * marginPx) });
  }

  const image = sharp({ create: { width: sizePx, height: sizePx, channels: 4, background: 'transparent' } });
  image.composite(layers);
  // App Store Connect rejects an icon that has an alpha channel.
  if (background === 'square') image.removeAlpha();
  await mkdir(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9, adaptiveFiltering: true }).toFile(path);
}

void Promise.all(APP_IMAGES.map(writeAppImage));
