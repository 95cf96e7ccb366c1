import sharp from 'sharp';
import { clampToRange } from '../../../src/domain/arithmetic';
import { reliefPalette } from '../../../src/theme/mapPalette';
import { getSourcePath } from './sourceFiles';

/** An equirectangular RGB image of the world. */
export interface ReliefImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export const CHANNEL_COUNT = 3;

const HIGH_PASS_SIGMA_PX = 7;
const SHADE_GAIN = 0.011;
const MIN_SHADE = 0.5;
const MAX_SHADE = 1.55;
const WATER_BLUE_EXCESS = 12;

/** Land cover by the red channel of the Blue Marble image, which increases as vegetation decreases. */
const TINT_STOPS = [
  { red: 0, color: reliefPalette.forest },
  { red: 22, color: reliefPalette.forest },
  { red: 60, color: reliefPalette.farmland },
  { red: 110, color: reliefPalette.grassland },
  { red: 205, color: reliefPalette.desert },
  { red: 255, color: reliefPalette.ice },
] as const;

/** Returns the RGB tint for `red` in [0, 255], interpolated between TINT_STOPS. */
function getLandTint(red: number): number[] {
  const upperIndex = Math.max(
    1,
    TINT_STOPS.findIndex(stop => stop.red >= red),
  );
  const [lower, upper] = [TINT_STOPS[upperIndex - 1], TINT_STOPS[upperIndex]];
  if (!lower || !upper) throw new Error(`red must be in [0, 255], received ${red}`);

  const fraction = (red - lower.red) / (upper.red - lower.red);
  const lowerRgb = Buffer.from(lower.color.slice(1), 'hex');
  const upperRgb = Buffer.from(upper.color.slice(1), 'hex');
  return [...lowerRgb].map((value, channel) => value + (upperRgb.readUInt8(channel) - value) * fraction);
}

function blurChannel(values: Uint8Array, width: number, height: number): Promise<Buffer> {
  return sharp(values, { raw: { width, height, channels: 1 } })
    .blur(HIGH_PASS_SIGMA_PX)
    .extractChannel(0)
    .raw()
    .toBuffer();
}

/**
 * Returns a brightness factor for each pixel: its luminance relative to the land around it. The high-pass filter
 * removes the source's own colouring; excluding water from the mean avoids a halo along coasts.
 */
async function computeShades({ pixels, width, height }: ReliefImage): Promise<Float32Array> {
  const landMask = new Uint8Array(width * height);
  const landLuminance = new Uint8Array(width * height);
  for (let index = 0; index < landMask.length; index++) {
    const offset = index * CHANNEL_COUNT;
    const red = pixels[offset] ?? 0;
    const green = pixels[offset + 1] ?? 0;
    const blue = pixels[offset + 2] ?? 0;
    if (blue - green > WATER_BLUE_EXCESS) continue;
    landMask[index] = 255;
    landLuminance[index] = 0.299 * red + 0.587 * green + 0.114 * blue;
  }

  const blurredMask = await blurChannel(landMask, width, height);
  const blurredLuminance = await blurChannel(landLuminance, width, height);
  return new Float32Array(landLuminance).map((luminance, index) => {
    if (landMask[index] === 0) return 1;
    const meanLuminance =
      (255 * blurredLuminance.readUInt8(index)) / Math.max(1, blurredMask.readUInt8(index));
    return clampToRange(1 + (luminance - meanLuminance) * SHADE_GAIN, MIN_SHADE, MAX_SHADE);
  });
}

/** Returns the hillshade multiplied by the land cover tint. */
export async function createReliefImage(inputDirectory: string): Promise<ReliefImage> {
  const { data, info } = await sharp(getSourcePath(inputDirectory, 'hillshade'))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const shades = await computeShades({ pixels: data, width, height });
  const landCover = await sharp(getSourcePath(inputDirectory, 'landCover'))
    .resize(width, height)
    .extractChannel('red')
    .raw()
    .toBuffer();

  const tintTable = Array.from({ length: 256 }, (_, red) => getLandTint(red)).flat();
  const pixels = new Uint8Array(data.length);
  shades.forEach((shade, index) => {
    const tintOffset = landCover.readUInt8(index) * CHANNEL_COUNT;
    for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
      pixels[index * CHANNEL_COUNT + channel] = Math.round(shade * (tintTable[tintOffset + channel] ?? 0));
    }
  });
  return { pixels, width, height };
}
