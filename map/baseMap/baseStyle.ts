import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { mapPalette } from '../../src/theme/mapPalette';
import { createGeometryLayers } from './geometryLayers';
import { createLabelLayers } from './labelLayers';
import { DETAIL_MAX_ZOOM, RELIEF_MAX_ZOOM, WORLD_MAX_ZOOM } from './packFormat';
import { FADE_END_ZOOM, FADE_START_ZOOM, interpolateByZoom, type LayerOptions } from './styleExpressions';
import { getTileUrlTemplate } from './tileLookup';

const RELIEF_FADE_START_ZOOM = 6;
const RELIEF_FADE_END_ZOOM = 10;

function createGroundLayers(keepsDetail: boolean): LayerSpecification[] {
  const fadingColor = interpolateByZoom(
    [FADE_START_ZOOM, mapPalette.land],
    [FADE_END_ZOOM, mapPalette.standGround],
  );
  return [
    {
      id: 'ground',
      type: 'background',
      paint: { 'background-color': keepsDetail ? mapPalette.land : fadingColor },
    },
    {
      id: 'relief',
      type: 'raster',
      source: 'relief',
      maxzoom: RELIEF_FADE_END_ZOOM,
      paint: { 'raster-opacity': interpolateByZoom([RELIEF_FADE_START_ZOOM, 1], [RELIEF_FADE_END_ZOOM, 0]) },
    },
  ];
}

/**
 * Returns the style of the bundled base map. With `keepsDetail`, roads, water and towns stay at every zoom;
 * without it, they fade to a plain ground by FADE_END_ZOOM.
 */
export function createBaseStyle({ keepsDetail }: { keepsDetail: boolean }): StyleSpecification {
  const layerOptions: LayerOptions[] = [
    { sourceId: 'overzoom', keepsDetail },
    { sourceId: 'vector', keepsDetail },
  ];
  return {
    version: 8,
    sources: {
      relief: {
        type: 'raster',
        tiles: [getTileUrlTemplate('relief')],
        maxzoom: RELIEF_MAX_ZOOM,
      },
      vector: { type: 'vector', tiles: [getTileUrlTemplate('vector')], maxzoom: DETAIL_MAX_ZOOM },
      overzoom: {
        type: 'vector',
        tiles: [getTileUrlTemplate('overzoom')],
        minzoom: WORLD_MAX_ZOOM,
        maxzoom: WORLD_MAX_ZOOM,
      },
    },
    layers: [
      ...createGroundLayers(keepsDetail),
      ...layerOptions.flatMap(createGeometryLayers),
      ...layerOptions.flatMap(createLabelLayers),
    ],
  };
}
