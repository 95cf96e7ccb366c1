import { PIN_COLORS, PIN_KINDS, type PinIcon, type PinKind } from '../../src/domain/map/mapMessages';
import { applyOpacity, palette } from '../../src/theme/palette';
import { fillCenteredText, fillCircle, type CanvasImage } from '../canvasImages';

const SPOT_RADIUS = 18;
const RECORD_RADIUS = 14;
const CLUSTER_RADIUS = 20;
const OUTLINE_WIDTH = 2;
const SEGMENT_GAP_RADIANS = 0.12;
const OUTLINE_COLOR = applyOpacity(palette.scrim, 0.7);

export function createPinImage(kind: PinKind, icon: PinIcon | undefined): CanvasImage {
  const radius = kind === 'spot' ? SPOT_RADIUS : RECORD_RADIUS;
  const size = 2 * (radius + OUTLINE_WIDTH);
  return {
    width: size,
    height: size,
    draw(context) {
      fillCircle(context, radius + OUTLINE_WIDTH, OUTLINE_COLOR);
      fillCircle(context, radius, palette[PIN_COLORS[kind]]);
      if (!icon) return;
      const iconSize = radius * 1.32;
      context.translate(-iconSize / 2, -iconSize / 2);
      context.scale(iconSize / icon.viewBoxSize, iconSize / icon.viewBoxSize);
      context.fillStyle = palette.onPrimary;
      context.fill(new Path2D(icon.path));
    },
  };
}

/** A ring around `countLabel` with a segment for each kind. `kindCounts` is in the order of PIN_KINDS. */
export function createClusterImage(countLabel: string, kindCounts: number[]): CanvasImage {
  const pinCount = kindCounts.reduce((sum, count) => sum + count);
  // One spot among hundreds of sightings still gets a visible segment.
  const weights = kindCounts.map(count => count && Math.max(count, pinCount / 12));
  const radiansPerWeight = (2 * Math.PI) / weights.reduce((sum, weight) => sum + weight);
  const gapRadians = weights.filter(Boolean).length > 1 ? SEGMENT_GAP_RADIANS : 0;
  return {
    width: 2 * CLUSTER_RADIUS,
    height: 2 * CLUSTER_RADIUS,
    draw(context) {
      fillCircle(context, CLUSTER_RADIUS, palette.background);
      context.lineWidth = 4;
      let startAngle = -Math.PI / 2;
      PIN_KINDS.forEach((kind, index) => {
        const weight = weights[index];
        if (!weight) return;
        const endAngle = startAngle + weight * radiansPerWeight;
        context.beginPath();
        context.arc(0, 0, CLUSTER_RADIUS - 3.5, startAngle + gapRadians / 2, endAngle - gapRadians / 2);
        context.strokeStyle = palette[PIN_COLORS[kind]];
        context.stroke();
        startAngle = endAngle;
      });
      fillCenteredText(context, countLabel, countLabel.length > 2 ? 12 : 15, palette.onSurface);
    },
  };
}

/** Points up. */
export function createTravelArrowImage(): CanvasImage {
  return {
    width: 14,
    height: 28,
    draw(context) {
      context.fillStyle = palette.sighting;
      context.fill(new Path2D('M0 -13L6 -1L1.25 -3V14H-1.25V-3L-6 -1Z'));
    },
  };
}
