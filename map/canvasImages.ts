import type { Map as MapLibreMap } from 'maplibre-gl';
import { fontFamilies } from '../src/theme/typeScale';

/** `draw` works in CSS pixels, with the origin at the centre of the image. */
export interface CanvasImage {
  width: number;
  height: number;
  draw(context: CanvasRenderingContext2D): void;
}

/** Receives the parts of an image id after the first: ['spot', 'watchtower'] for "pin:spot:watchtower". */
type ImageFactory = (parameters: string[]) => CanvasImage;

/** Draws each image when a layer first needs it. The keys of `factories` are the first parts of image ids. */
export function registerImageFactories(map: MapLibreMap, factories: Record<string, ImageFactory>): void {
  map.on('styleimagemissing', ({ id }) => {
    const [factoryName = '', ...parameters] = id.split(':');
    const image = factories[factoryName]?.(parameters);
    if (!image || map.hasImage(id)) return;
    const pixelRatio = Math.ceil(window.devicePixelRatio);
    const canvas = Object.assign(document.createElement('canvas'), {
      width: image.width * pixelRatio,
      height: image.height * pixelRatio,
    });
    const context = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
    context.setTransform(pixelRatio, 0, 0, pixelRatio, canvas.width / 2, canvas.height / 2);
    image.draw(context);
    map.addImage(id, context.getImageData(0, 0, canvas.width, canvas.height), { pixelRatio });
  });
}

export function fillCircle(context: CanvasRenderingContext2D, radius: number, color: string): void {
  context.beginPath();
  context.arc(0, 0, radius, 0, 2 * Math.PI);
  context.fillStyle = color;
  context.fill();
}

export function fillCenteredText(
  context: CanvasRenderingContext2D,
  text: string,
  fontSize: number,
  color: string,
): void {
  context.font = `${fontSize}px "${fontFamilies.semiBold}"`;
  context.textAlign = 'center';
  context.fillStyle = color;
  // Digits are 0.7 em high.
  context.fillText(text, 0, fontSize * 0.35);
}

export function createPillImage(text: string, textColor: string, fillColor: string): CanvasImage {
  const height = 20;
  const width = 14 + 6 * text.length;
  return {
    width,
    height,
    draw(context) {
      context.roundRect(-width / 2, -height / 2, width, height, height / 2);
      context.fillStyle = fillColor;
      context.fill();
      fillCenteredText(context, text, 12, textColor);
    },
  };
}
