import { findNearest } from 'geolib';
import type { Map as MapLibreMap } from 'maplibre-gl';
import type { MapDisplayOptions } from '../../src/domain/map/mapMessages';
import { palette } from '../../src/theme/palette';
import type { Coordinates } from '../../src/types/entities';
import { postPageMessage } from '../appBridge';
import { getMetersPerPixel, isInView } from '../camera';
import { createPillImage, registerImageFactories } from '../canvasImages';
import { createChangeDetector } from '../changeDetector';
import { chooseDistanceStep } from '../distanceSteps';
import { createPointFeature, setSourceFeatures, toCoordinates, toPosition } from '../geoJson';
import { DIAGRAM_MIN_ZOOM, DIAGRAM_SOURCE_ID } from './diagramStyle';
import { computeGridPlacement, createGridFeature } from './gridFeature';
import { createRingFeatures } from './ringFeatures';
import { createScentConeImage } from './scentConeImage';

interface StandDiagram {
  /** Cheap enough for every frame of a move: it rebuilds the features only when their inputs change. */
  updateDiagram(spots: Coordinates[], options: MapDisplayOptions): void;
}

/** Returns `preferredCenter` while it is in view, else the spot in view that is nearest to the view's centre. */
function chooseRingCenter(
  map: MapLibreMap,
  spots: Coordinates[],
  preferredCenter: Coordinates | null,
): Coordinates | null {
  if (preferredCenter && isInView(map, preferredCenter)) return preferredCenter;
  const bounds = map.getBounds();
  const spotsInView = spots.filter(spot => bounds.contains(toPosition(spot)));
  if (spotsInView.length === 0) return null;
  const { lat, lon } = findNearest(toCoordinates(map.getCenter()), spotsInView) as Coordinates;
  return { lat, lon };
}

export function createStandDiagram(map: MapLibreMap): StandDiagram {
  const hasRingCenterChanged = createChangeDetector();
  const haveInputsChanged = createChangeDetector();
  registerImageFactories(map, {
    ringLabel: ([text = '']) => createPillImage(text, palette.sign, palette.background),
    scentCone: createScentConeImage,
  });

  function updateDiagram(
    spots: Coordinates[],
    { units, preferredRingCenter, downwindBearingDeg }: MapDisplayOptions,
  ): void {
    const isVisible = map.getZoom() >= DIAGRAM_MIN_ZOOM;
    const ringCenter = isVisible ? chooseRingCenter(map, spots, preferredRingCenter) : null;
    if (hasRingCenterChanged(ringCenter)) postPageMessage({ type: 'ringCenterChanged', ringCenter });

    const step = chooseDistanceStep(getMetersPerPixel(map), units);
    const viewCenter = map.getCenter();
    // Without rings, the nearest whole degree keeps the grid fixed to the ground during a pan.
    const gridOrigin = ringCenter ?? { lat: Math.round(viewCenter.lat), lon: Math.round(viewCenter.lng) };
    const grid = isVisible ? computeGridPlacement(gridOrigin, step.meters, viewCenter) : null;
    if (!haveInputsChanged([grid, ringCenter, downwindBearingDeg])) return;

    const features = grid ? [createGridFeature(grid)] : [];
    if (ringCenter) {
      features.push(
        createPointFeature(ringCenter, { role: 'ringCenter' }),
        ...createRingFeatures(ringCenter, step),
      );
      if (downwindBearingDeg !== null)
        features.push(createPointFeature(ringCenter, { role: 'scentCone', downwindBearingDeg }));
    }
    setSourceFeatures(map, DIAGRAM_SOURCE_ID, features);
  }

  return { updateDiagram };
}
