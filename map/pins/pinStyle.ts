import type {
  ExpressionSpecification,
  GeoJSONSourceSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import { PIN_KINDS } from '../../src/domain/map/mapMessages';
import { mapPalette } from '../../src/theme/mapPalette';
import { palette } from '../../src/theme/palette';
import { fontFamilies } from '../../src/theme/typeScale';
import { MAX_ZOOM } from '../camera';
import { EMPTY_SOURCE } from '../geoJson';

/** Below this zoom all pins cluster together. From it, each spot has its own pin, and only records cluster. */
export const DETAIL_MIN_ZOOM = 15;
const SPOT_LABEL_MIN_ZOOM = 8;
const RECORD_LABEL_MIN_ZOOM = 12;

const CLUSTERED_SOURCE: GeoJSONSourceSpecification = {
  ...EMPTY_SOURCE,
  cluster: true,
  clusterProperties: {
    ...Object.fromEntries(PIN_KINDS.map(kind => [kind, ['+', ['to-number', ['==', ['get', 'kind'], kind]]]])),
    spotName: ['coalesce', ['get', 'spotName']],
  },
};

export const PIN_SOURCES = {
  overviewPins: {
    ...CLUSTERED_SOURCE,
    clusterRadius: 52,
    clusterMaxZoom: DETAIL_MIN_ZOOM - 1,
    maxzoom: DETAIL_MIN_ZOOM,
  },
  // Clustering continues to MAX_ZOOM, so that records at one point show their count.
  recordPins: { ...CLUSTERED_SOURCE, clusterRadius: 40, clusterMaxZoom: MAX_ZOOM, maxzoom: MAX_ZOOM + 1 },
  spotPins: EMPTY_SOURCE,
};
type PinSourceId = keyof typeof PIN_SOURCES;

const IS_CLUSTER: ExpressionSpecification = ['has', 'point_count'];
const SPOT_COUNT: ExpressionSpecification = ['to-number', ['coalesce', ['get', 'spot'], ['has', 'spotName']]];
const PIN_OPACITY: ExpressionSpecification = ['coalesce', ['get', 'opacity'], 1];

function createSymbolLayer(
  source: PinSourceId,
  name: string,
  fields: Partial<SymbolLayerSpecification>,
): SymbolLayerSpecification {
  const zoomRange = source === 'overviewPins' ? { maxzoom: DETAIL_MIN_ZOOM } : { minzoom: DETAIL_MIN_ZOOM };
  return { id: `${source}-${name}`, type: 'symbol', source, ...fields, ...zoomRange };
}

function createIconLayer(source: PinSourceId): SymbolLayerSpecification {
  const kindCounts = PIN_KINDS.flatMap((kind): [string, ExpressionSpecification] => [':', ['get', kind]]);
  return createSymbolLayer(source, 'icons', {
    layout: {
      'icon-image': [
        'case',
        IS_CLUSTER,
        ['concat', 'cluster:', ['get', 'point_count_abbreviated'], ...kindCounts],
        ['concat', 'pin:', ['get', 'kind'], ':', ['get', 'icon']],
      ],
      'icon-allow-overlap': true,
      'icon-padding': -3,
    },
    paint: { 'icon-opacity': PIN_OPACITY },
  });
}

function createLabelLayer(source: PinSourceId, subject: 'spot' | 'record'): SymbolLayerSpecification {
  const isSpot = subject === 'spot';
  return createSymbolLayer(source, `${subject}-labels`, {
    minzoom: isSpot ? SPOT_LABEL_MIN_ZOOM : RECORD_LABEL_MIN_ZOOM,
    filter: isSpot ? ['>', SPOT_COUNT, 0] : ['all', ['==', SPOT_COUNT, 0], ['!', IS_CLUSTER]],
    layout: {
      'text-field': isSpot
        ? ['case', ['>', SPOT_COUNT, 1], ['concat', SPOT_COUNT, ' spots'], ['get', 'spotName']]
        : ['get', 'label'],
      'text-font': [fontFamilies.semiBold],
      'text-size': 13,
      'text-max-width': 11,
      'text-padding': 0,
      'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
      'text-radial-offset': isSpot ? 1.85 : 1.5,
      // The name of a spot at stand zoom stays even among crowded pins.
      'text-allow-overlap': source === 'spotPins',
    },
    paint: {
      'text-color': isSpot
        ? palette.primary
        : ['case', ['<', PIN_OPACITY, 0.7], palette.caption, palette.onSurface],
      'text-halo-color': mapPalette.labelHalo,
      'text-halo-width': 1.5,
    },
  });
}

function createTravelArrowLayer(source: PinSourceId): SymbolLayerSpecification {
  return createSymbolLayer(source, 'arrows', {
    minzoom: RECORD_LABEL_MIN_ZOOM,
    filter: ['has', 'travelBearingDeg'],
    layout: {
      'icon-image': 'travelArrow',
      'icon-rotate': ['get', 'travelBearingDeg'],
      'icon-offset': [0, -29],
      'icon-allow-overlap': true,
      'icon-padding': -2,
    },
  });
}

const COVERED_COUNT_LAYER = createSymbolLayer('spotPins', 'counts', {
  filter: ['>', ['get', 'coveredCount'], 0],
  layout: {
    'icon-image': ['concat', 'countBadge:+', ['get', 'coveredCount']],
    'icon-anchor': 'left',
    'icon-offset': [7, -15],
    'icon-allow-overlap': true,
  },
});

export const PIN_ICON_LAYER_IDS = Object.keys(PIN_SOURCES).map(source => `${source}-icons`);

/** MapLibre places the last layer first, so a label avoids the icons and arrows of the layers after it. */
export const PIN_LAYERS = [
  createLabelLayer('overviewPins', 'record'),
  createTravelArrowLayer('overviewPins'),
  createLabelLayer('overviewPins', 'spot'),
  createIconLayer('overviewPins'),
  createLabelLayer('recordPins', 'record'),
  createTravelArrowLayer('recordPins'),
  createIconLayer('recordPins'),
  createLabelLayer('spotPins', 'spot'),
  createIconLayer('spotPins'),
  COVERED_COUNT_LAYER,
];
