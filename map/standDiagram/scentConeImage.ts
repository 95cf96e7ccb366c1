import { RADIANS_PER_DEGREE } from '../../src/domain/arithmetic';
import { applyOpacity, palette } from '../../src/theme/palette';
import type { CanvasImage } from '../canvasImages';

const CONE_LENGTH = 240;
const CONE_WIDTH = 184;
/** The outer wedge spans one compass point; the inner one is drawn over it. */
const HALF_ANGLES_DEG = [22.5, 9];

/** Opens upward from the middle of the bottom edge. It shows a direction: its length is not a distance. */
export function createScentConeImage(): CanvasImage {
  return {
    width: CONE_WIDTH,
    height: CONE_LENGTH,
    draw(context) {
      context.translate(0, CONE_LENGTH / 2);
      context.rotate(-Math.PI / 2);
      const gradient = context.createRadialGradient(0, 0, 0, 0, 0, CONE_LENGTH);
      gradient.addColorStop(0, applyOpacity(palette.primary, 0.42));
      gradient.addColorStop(1, applyOpacity(palette.primary, 0));
      context.fillStyle = gradient;
      for (const halfAngleDeg of HALF_ANGLES_DEG) {
        context.beginPath();
        context.moveTo(0, 0);
        context.arc(0, 0, CONE_LENGTH, -halfAngleDeg * RADIANS_PER_DEGREE, halfAngleDeg * RADIANS_PER_DEGREE);
        context.fill();
      }
    },
  };
}
