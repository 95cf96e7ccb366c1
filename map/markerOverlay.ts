// The hunter's position and the selected point.
import type { Feature } from 'geojson';
import type { LayerSpecification, Map as MapLibreMap } from 'maplibre-gl';
import type { MapDisplayOptions } from '../src/domain/map/mapMessages';
import { palette } from '../src/theme/palette';
import { createPointFeature, selectByRole, setSourceFeatures } from './geoJson';
import { createCircleFeature } from './standDiagram/ringFeatures';

export const MARKER_SOURCE_ID = 'markers';

/** Drawn below the pins. Each halo is wider than a pin, so it shows around a pin at the same point. */
export const MARKER_LAYERS: LayerSpecification[] = [
  {
    ...selectByRole(MARKER_SOURCE_ID, 'accuracy', 'fill'),
    paint: { 'fill-color': palette.weather, 'fill-opacity': 0.16 },
  },
  {
    ...selectByRole(MARKER_SOURCE_ID, 'positionHalo', 'circle'),
    paint: { 'circle-radius': 27, 'circle-color': palette.weather, 'circle-opacity': 0.3 },
  },
  {
    ...selectByRole(MARKER_SOURCE_ID, 'position', 'circle'),
    paint: {
      'circle-radius': 6,
      'circle-color': palette.weather,
      'circle-stroke-width': 2.5,
      'circle-stroke-color': palette.onSurface,
    },
  },
  {
    ...selectByRole(MARKER_SOURCE_ID, 'selectionHalo', 'circle'),
    paint: {
      'circle-radius': 22,
      'circle-color': palette.onSurface,
      'circle-opacity': 0.16,
      'circle-stroke-width': 2.5,
      'circle-stroke-color': palette.onSurface,
    },
  },
  {
    ...selectByRole(MARKER_SOURCE_ID, 'selectionCenter', 'circle'),
    paint: { 'circle-radius': 5, 'circle-color': palette.primary },
  },
];

export function showMarkers(map: MapLibreMap, { position, selection }: MapDisplayOptions): void {
  const features: Feature[] = [];
  if (position) {
    features.push(createCircleFeature(position, position.accuracyMeters, 'accuracy'));
    features.push(createPointFeature(position, { role: 'positionHalo' }));
    features.push(createPointFeature(position, { role: 'position' }));
  }
  if (selection) {
    features.push(createPointFeature(selection, { role: 'selectionHalo' }));
    features.push(createPointFeature(selection, { role: 'selectionCenter' }));
  }
  setSourceFeatures(map, MARKER_SOURCE_ID, features);
}
