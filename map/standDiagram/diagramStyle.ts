import type { LayerSpecification } from 'maplibre-gl';
import { palette } from '../../src/theme/palette';
import { selectByRole } from '../geoJson';

export const DIAGRAM_SOURCE_ID = 'standDiagram';
export const DIAGRAM_MIN_ZOOM = 10;

export const DIAGRAM_LAYERS: LayerSpecification[] = [
  {
    ...selectByRole(DIAGRAM_SOURCE_ID, 'grid', 'line'),
    paint: {
      'line-color': palette.onSurface,
      'line-opacity': ['interpolate', ['linear'], ['zoom'], DIAGRAM_MIN_ZOOM, 0.02, 14, 0.07],
    },
  },
  {
    ...selectByRole(DIAGRAM_SOURCE_ID, 'innerRing', 'fill'),
    paint: { 'fill-color': palette.primary, 'fill-opacity': 0.09 },
  },
  {
    ...selectByRole(DIAGRAM_SOURCE_ID, 'innerRing', 'line'),
    paint: { 'line-color': palette.primary, 'line-opacity': 0.8 },
  },
  {
    ...selectByRole(DIAGRAM_SOURCE_ID, 'outerRing', 'line'),
    paint: { 'line-color': palette.sign, 'line-opacity': 0.55, 'line-dasharray': [4, 5] },
  },
  {
    ...selectByRole(DIAGRAM_SOURCE_ID, 'scentCone', 'symbol'),
    layout: {
      'icon-image': 'scentCone',
      'icon-anchor': 'bottom',
      'icon-rotate': ['get', 'downwindBearingDeg'],
      'icon-size': ['interpolate', ['linear'], ['zoom'], 12, 0.4, 16, 1],
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
  },
  {
    ...selectByRole(DIAGRAM_SOURCE_ID, 'ringCenter', 'circle'),
    paint: { 'circle-color': palette.primary, 'circle-radius': 4 },
  },
  {
    ...selectByRole(DIAGRAM_SOURCE_ID, 'ringLabel', 'symbol'),
    layout: { 'icon-image': ['concat', 'ringLabel:', ['get', 'label']], 'icon-padding': 0 },
  },
];
