import type { ExpressionSpecification, LayerSpecification, LineLayerSpecification } from 'maplibre-gl';
import { mapPalette } from '../../src/theme/mapPalette';
import type { BoundaryKind, RoadKind } from './packFormat';
import {
  createLayerBase,
  FADE_END_ZOOM,
  FADE_START_ZOOM,
  getFadingOpacity,
  interpolateByZoom,
  matchKind,
  type LayerOptions,
} from './styleExpressions';

interface LineStyle {
  color: string;
  width: ExpressionSpecification;
  opacity: number;
  dashes?: number[];
}

const MAGNIFIED_WATER_OPACITY = 0.55;

const SHORELINE_STYLE: LineStyle = {
  color: mapPalette.shoreline,
  width: interpolateByZoom([2, 0.3], [8, 0.6], [13, 1.2]),
  opacity: 0.8,
};
const RIVER_STYLE: LineStyle = {
  color: mapPalette.shoreline,
  width: interpolateByZoom([3, 0.5], [7, 1.2], [13, 2]),
  opacity: 0.9,
};

const LINE_STYLES: Record<BoundaryKind | RoadKind, LineStyle> = {
  county: {
    color: mapPalette.county,
    width: interpolateByZoom([6, 0.5], [11, 1.4]),
    opacity: 0.8,
    dashes: [4, 3],
  },
  state: {
    color: mapPalette.border,
    width: interpolateByZoom([2, 0.5], [4, 1], [11, 2]),
    opacity: 0.85,
    dashes: [8, 1.2, 1.5, 1.2],
  },
  country: {
    color: mapPalette.border,
    width: interpolateByZoom([1, 0.5], [5, 1.3], [11, 2.2]),
    opacity: 0.85,
  },
  unpaved: {
    color: mapPalette.road,
    width: interpolateByZoom([6, 0.5], [10, 1.3], [16, 4]),
    opacity: 0.85,
    dashes: [3, 1.5],
  },
  secondary: {
    color: mapPalette.road,
    width: interpolateByZoom([5, 0.25], [7, 0.6], [10, 1.5], [16, 5]),
    opacity: 0.85,
  },
  primary: {
    color: mapPalette.primaryRoad,
    width: interpolateByZoom([4, 0.2], [7, 0.9], [10, 2], [16, 6]),
    opacity: 0.85,
  },
  highway: {
    color: mapPalette.highway,
    width: interpolateByZoom([4, 0.25], [5, 0.6], [7, 1.4], [10, 2.6], [16, 8]),
    opacity: 0.9,
  },
};

function createLinePaint(options: LayerOptions, style: LineStyle): LineLayerSpecification['paint'] {
  return {
    'line-color': style.color,
    'line-width': style.width,
    'line-opacity': getFadingOpacity(options, style.opacity),
    ...(style.dashes && { 'line-dasharray': style.dashes }),
  };
}

function createKindLayer(
  options: LayerOptions,
  sourceLayer: 'boundary' | 'road',
  kind: BoundaryKind | RoadKind,
): LayerSpecification {
  return {
    ...createLayerBase(options, sourceLayer, kind),
    type: 'line',
    filter: matchKind(kind),
    layout: { 'line-join': 'round' },
    paint: createLinePaint(options, LINE_STYLES[kind]),
  };
}

function createWaterLayers(options: LayerOptions): LayerSpecification[] {
  return [
    {
      ...createLayerBase(options, 'water', 'fill'),
      type: 'fill',
      paint: {
        'fill-color': interpolateByZoom([4, mapPalette.ocean], [8, mapPalette.water]),
        // Shorelines are approximate, so magnified water becomes a tint.
        'fill-opacity': interpolateByZoom(
          [11, 1],
          [FADE_START_ZOOM, MAGNIFIED_WATER_OPACITY],
          [FADE_END_ZOOM, options.keepsDetail ? MAGNIFIED_WATER_OPACITY : 0],
        ),
      },
    },
    {
      ...createLayerBase(options, 'water', 'shoreline'),
      type: 'line',
      layout: { 'line-join': 'round' },
      paint: createLinePaint(options, SHORELINE_STYLE),
    },
  ];
}

/** Returns the fill and line layers of one vector source, from bottom to top. */
export function createGeometryLayers(options: LayerOptions): LayerSpecification[] {
  return [
    {
      ...createLayerBase(options, 'urban', 'fill'),
      type: 'fill',
      paint: {
        'fill-color': mapPalette.urban,
        'fill-antialias': false,
        'fill-opacity': interpolateByZoom([8, 0.3], [12, 0]),
      },
    },
    {
      ...createLayerBase(options, 'river', 'line'),
      type: 'line',
      paint: createLinePaint(options, RIVER_STYLE),
    },
    ...createWaterLayers(options),
    createKindLayer(options, 'boundary', 'county'),
    createKindLayer(options, 'boundary', 'state'),
    createKindLayer(options, 'boundary', 'country'),
    createKindLayer(options, 'road', 'unpaved'),
    createKindLayer(options, 'road', 'secondary'),
    createKindLayer(options, 'road', 'primary'),
    createKindLayer(options, 'road', 'highway'),
  ];
}
