import type { Map as MapLibreMap, StyleImageMetadata } from 'maplibre-gl';
import { mapPalette } from '../../src/theme/mapPalette';

export const BASE_IMAGE_IDS = {
  townDot: 'base-town-dot',
  roadShield: 'base-road-shield',
  highwayShield: 'base-highway-shield',
} as const;

/** A rounded square. Lengths are in image pixels, at PIXEL_RATIO. */
interface BaseImage {
  size: number;
  cornerRadius: number;
  fillColor: string;
  strokeColor: string;
  metadata?: Partial<StyleImageMetadata>;
}

const PIXEL_RATIO = 3;
const STROKE_WIDTH = 3;

const SHIELD: Omit<BaseImage, 'strokeColor'> = {
  size: 48,
  cornerRadius: 12,
  fillColor: mapPalette.labelHalo,
  metadata: { stretchX: [[15, 33]], stretchY: [[15, 33]], content: [12, 6, 36, 42] },
};

const BASE_IMAGES = new Map<string, BaseImage>([
  [BASE_IMAGE_IDS.roadShield, { ...SHIELD, strokeColor: mapPalette.road }],
  [BASE_IMAGE_IDS.highwayShield, { ...SHIELD, strokeColor: mapPalette.highway }],
  [
    BASE_IMAGE_IDS.townDot,
    { size: 21, cornerRadius: 9, fillColor: mapPalette.townLabel, strokeColor: mapPalette.labelHalo },
  ],
]);

function drawImage({ size, cornerRadius, fillColor, strokeColor }: BaseImage): ImageData {
  const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas.getContext("2d") returned null');

  context.fillStyle = fillColor;
  context.strokeStyle = strokeColor;
  context.lineWidth = STROKE_WIDTH;
  context.roundRect(
    STROKE_WIDTH / 2,
    STROKE_WIDTH / 2,
    size - STROKE_WIDTH,
    size - STROKE_WIDTH,
    cornerRadius,
  );
  context.fill();
  context.stroke();
  return context.getImageData(0, 0, size, size);
}

/** Supplies the town dot and the road shields when the base style first requests them. */
export function registerBaseImages(map: MapLibreMap): void {
  map.on('styleimagemissing', ({ id }) => {
    const image = BASE_IMAGES.get(id);
    if (image) map.addImage(id, drawImage(image), { pixelRatio: PIXEL_RATIO, ...image.metadata });
  });
}
