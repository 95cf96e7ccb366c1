import sharp from 'sharp';
import { RELIEF_MAX_ZOOM, type TileAddress } from '../../../map/baseMap/packFormat';
import type { EncodedTile } from './packFiles';
import { CHANNEL_COUNT, type ReliefImage } from './reliefImage';
import { getLatitudeAt, hasDetail, listTiles } from './tileCoverage';

// 16 tiles of 676 px span the 10,800 px hillshade, so RELIEF_MAX_ZOOM has its full resolution.
const TILE_SIZE_PX = 676;
const DETAIL_WEBP_QUALITY = 93;
const WORLD_WEBP_QUALITY = 72;

async function resizeWidth(
  { pixels, width, height }: ReliefImage,
  targetWidth: number,
): Promise<ReliefImage> {
  const resizedPixels = await sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } })
    .resize(targetWidth, targetWidth / 2)
    .raw()
    .toBuffer();
  return { pixels: resizedPixels, width: targetWidth, height: targetWidth / 2 };
}

/** Reprojects one tile to Web Mercator. `image` has the world's width at the tile's zoom, so only rows move. */
function projectTile(image: ReliefImage, { zoom, x, y }: TileAddress): Uint8ClampedArray {
  const tileStride = TILE_SIZE_PX * CHANNEL_COUNT;
  const imageStride = image.width * CHANNEL_COUNT;
  const tilePixels = new Uint8ClampedArray(TILE_SIZE_PX * tileStride);

  for (let row = 0; row < TILE_SIZE_PX; row++) {
    const lat = getLatitudeAt((y + (row + 0.5) / TILE_SIZE_PX) / 2 ** zoom);
    const imageRow = ((90 - lat) / 180) * image.height - 0.5;
    const fraction = imageRow % 1;
    const rowOffset = Math.floor(imageRow) * imageStride + x * tileStride;
    for (let index = 0; index < tileStride; index++) {
      const above = image.pixels[rowOffset + index] ?? 0;
      const below = image.pixels[rowOffset + imageStride + index] ?? 0;
      tilePixels[row * tileStride + index] = above + (below - above) * fraction;
    }
  }
  return tilePixels;
}

export async function createReliefTiles(image: ReliefImage, zoom: number): Promise<EncodedTile[]> {
  const resizedImage = await resizeWidth(image, TILE_SIZE_PX * 2 ** zoom);
  const raw = { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: CHANNEL_COUNT } as const;
  const tiles: EncodedTile[] = [];
  for (const address of listTiles(zoom)) {
    const quality = zoom === RELIEF_MAX_ZOOM && hasDetail(address) ? DETAIL_WEBP_QUALITY : WORLD_WEBP_QUALITY;
    const data = await sharp(projectTile(resizedImage, address), { raw }).webp({ quality }).toBuffer();
    tiles.push({ kind: 'relief', address, data });
  }
  return tiles;
}
