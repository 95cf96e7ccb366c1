import type { SymbolLayerSpecification } from 'maplibre-gl';
import { mapPalette } from '../../src/theme/mapPalette';
import { fontFamilies } from '../../src/theme/typeScale';
import { BASE_IMAGE_IDS } from './baseImages';
import type { LabelKind } from './packFormat';
import {
  createLayerBase,
  FADE_END_ZOOM,
  getFadingOpacity,
  interpolateByZoom,
  matchKind,
  type LayerOptions,
} from './styleExpressions';

type SymbolLayout = SymbolLayerSpecification['layout'];
type SymbolPaint = NonNullable<SymbolLayerSpecification['paint']>;

const TOWN_POPULATION = 20_000;
const CITY_POPULATION = 250_000;

// A label along a line repeats across its whole tile, so its count doubles with each zoom past the last tile.
const LINE_LABEL_MAX_ZOOMS: Record<LayerOptions['sourceId'], number> = {
  vector: FADE_END_ZOOM,
  overzoom: 11,
};

// MapLibre takes the font style from the first name; the browser slants the second, which is the bundled font.
const ITALIC_FONT_STACK = [`${fontFamilies.medium}Italic`, fontFamilies.medium];

const REGION_LAYOUT: SymbolLayout = {
  'text-font': [fontFamilies.semiBold],
  'text-transform': 'uppercase',
  'text-letter-spacing': 0.2,
};

const AREA_LABEL_STYLES: Record<LabelKind, { color: string; layout: SymbolLayout; maxzoom?: number }> = {
  country: {
    maxzoom: 6,
    color: mapPalette.villageLabel,
    layout: { ...REGION_LAYOUT, 'text-size': interpolateByZoom([1, 10], [5, 14]) },
  },
  state: {
    maxzoom: 6,
    color: mapPalette.regionLabel,
    layout: { ...REGION_LAYOUT, 'text-size': interpolateByZoom([3, 9], [6, 14]) },
  },
  county: {
    color: mapPalette.regionLabel,
    layout: {
      ...REGION_LAYOUT,
      'text-font': [fontFamilies.medium],
      'text-size': interpolateByZoom([8, 10], [12, 13]),
    },
  },
  water: {
    color: mapPalette.waterLabel,
    layout: { 'text-font': ITALIC_FONT_STACK, 'text-size': interpolateByZoom([3, 11], [10, 13]) },
  },
  terrain: {
    maxzoom: 8,
    color: mapPalette.terrainLabel,
    layout: { 'text-font': ITALIC_FONT_STACK, 'text-size': 12, 'text-letter-spacing': 0.1 },
  },
};

function createLabelPaint(options: LayerOptions, color: SymbolPaint['text-color']): SymbolPaint {
  return {
    'text-color': color,
    'text-halo-color': mapPalette.labelHalo,
    'text-halo-width': 1,
    'text-halo-blur': 0.3,
    'text-opacity': getFadingOpacity(options),
    'icon-opacity': getFadingOpacity(options),
  };
}

function createAreaLabelLayer(options: LayerOptions, kind: LabelKind): SymbolLayerSpecification {
  const { color, layout, ...zoomLimit } = AREA_LABEL_STYLES[kind];
  return {
    ...createLayerBase(options, 'label', kind),
    ...zoomLimit,
    type: 'symbol',
    filter: ['all', matchKind(kind), ['>=', ['zoom'], ['get', 'minZoom']]],
    layout: {
      'text-field': ['get', 'name'],
      'text-max-width': 7,
      'symbol-sort-key': ['get', 'minZoom'],
      ...layout,
    },
    paint: createLabelPaint(options, color),
  };
}

function createRiverLabelLayer(options: LayerOptions): SymbolLayerSpecification {
  return {
    ...createLayerBase(options, 'river', 'label'),
    type: 'symbol',
    minzoom: 6,
    maxzoom: LINE_LABEL_MAX_ZOOMS[options.sourceId],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 320,
      'text-field': ['get', 'name'],
      'text-font': ITALIC_FONT_STACK,
      'text-size': 11.5,
      'text-letter-spacing': 0.06,
      'text-offset': [0, -0.7],
    },
    paint: createLabelPaint(options, mapPalette.waterLabel),
  };
}

function createShieldLayer(options: LayerOptions): SymbolLayerSpecification {
  return {
    ...createLayerBase(options, 'road', 'shield'),
    type: 'symbol',
    maxzoom: LINE_LABEL_MAX_ZOOMS[options.sourceId],
    filter: [
      'all',
      ['has', 'shield'],
      ['>=', ['zoom'], ['match', ['get', 'kind'], 'highway', 6, 'primary', 7, 8]],
    ],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 240,
      'text-field': ['get', 'shield'],
      'text-font': [fontFamilies.semiBold],
      'text-size': 10.5,
      'text-max-angle': 360,
      'text-padding': 14,
      'text-rotation-alignment': 'viewport',
      'icon-image': ['case', matchKind('highway'), BASE_IMAGE_IDS.highwayShield, BASE_IMAGE_IDS.roadShield],
      'icon-text-fit': 'both',
      'icon-rotation-alignment': 'viewport',
    },
    paint: { ...createLabelPaint(options, mapPalette.villageLabel), 'text-halo-width': 0 },
  };
}

function createTownLayer(options: LayerOptions): SymbolLayerSpecification {
  return {
    ...createLayerBase(options, 'town', 'label'),
    type: 'symbol',
    filter: ['>=', ['zoom'], ['get', 'minZoom']],
    layout: {
      'symbol-sort-key': ['-', ['get', 'population']],
      'icon-image': BASE_IMAGE_IDS.townDot,
      'icon-size': ['step', ['get', 'population'], 0.8, TOWN_POPULATION, 1],
      'text-field': ['get', 'name'],
      'text-font': [fontFamilies.medium],
      'text-size': interpolateByZoom(
        [4, 11.5],
        [7, ['step', ['get', 'population'], 11.5, TOWN_POPULATION, 13.5, CITY_POPULATION, 15]],
        [11, ['step', ['get', 'population'], 14, TOWN_POPULATION, 16, CITY_POPULATION, 18]],
      ),
      'text-variable-anchor': ['bottom', 'top', 'left', 'right'],
      'text-radial-offset': 0.5,
      'text-padding': 5,
    },
    paint: createLabelPaint(options, [
      'step',
      ['get', 'population'],
      mapPalette.villageLabel,
      TOWN_POPULATION,
      mapPalette.townLabel,
    ]),
  };
}

/** Returns the symbol layers of one vector source. A later layer wins a label collision. */
export function createLabelLayers(options: LayerOptions): SymbolLayerSpecification[] {
  return [
    createRiverLabelLayer(options),
    createShieldLayer(options),
    createAreaLabelLayer(options, 'terrain'),
    createAreaLabelLayer(options, 'county'),
    createAreaLabelLayer(options, 'water'),
    createTownLayer(options),
    createAreaLabelLayer(options, 'state'),
    createAreaLabelLayer(options, 'country'),
  ];
}
