import { deflateRawSync } from 'node:zlib';
import geojsonvt from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';
import { DETAIL_MAX_ZOOM, WORLD_MAX_ZOOM } from '../../../map/baseMap/packFormat';
import type { MapFeature } from './mapFeature';
import type { EncodedTile } from './packFiles';
import { listTiles } from './tileCoverage';
import { inflateRings, smoothRing, unionRings, type TileRing } from './waterPolygons';

// `tolerance` and `buffer` are in units of `extent`. The last zoom of a coverage is magnified, so it is finer.
const STANDARD_PRECISION = { extent: 2048, tolerance: 2.5, buffer: 24 };
const MAGNIFIED_PRECISION = { extent: 4096, tolerance: 2, buffer: 64 };
const MVT_VERSION = 2;
const MVT_POLYGON_TYPE = 3;

function createTileIndex(features: MapFeature[], options: geojsonvt.Options): ReturnType<typeof geojsonvt> {
  return geojsonvt(
    {
      type: 'FeatureCollection',
      features: features.map(({ geometry, properties = {} }) => ({ type: 'Feature', geometry, properties })),
    },
    options,
  );
}

function mergeWaterFeatures(
  features: geojsonvt.Feature[],
  zoom: number,
): { type: number; geometry: TileRing[] }[] {
  // The typings of geojson-vt declare only the geometry of points.
  const inflatedRings = inflateRings(features.flatMap(feature => feature.geometry as unknown as TileRing[]));
  const rings = unionRings(
    zoom === DETAIL_MAX_ZOOM ? inflatedRings.map(smoothRing).map(smoothRing) : inflatedRings,
  );
  return rings.length > 0 ? [{ type: MVT_POLYGON_TYPE, geometry: rings }] : [];
}

/** Returns the non-empty vector tiles of `zoom`. */
export function createVectorTiles(features: MapFeature[], zoom: number): EncodedTile[] {
  const precision =
    zoom === WORLD_MAX_ZOOM || zoom === DETAIL_MAX_ZOOM ? MAGNIFIED_PRECISION : STANDARD_PRECISION;
  // geojson-vt does not simplify the tiles of maxZoom, so maxZoom exceeds `zoom`.
  const indexOptions = { ...precision, maxZoom: zoom + 1, indexMaxZoom: 0 };
  const visibleFeatures = features.filter(
    ({ minZoom, maxZoom = Infinity }) => minZoom <= zoom && zoom <= maxZoom,
  );
  const layers = [...new Set(visibleFeatures.map(feature => feature.layer))].map(name => {
    const layerFeatures = visibleFeatures.filter(feature => feature.layer === name);
    return { name, index: createTileIndex(layerFeatures, indexOptions) };
  });

  return listTiles(zoom).flatMap(address => {
    const layerEntries = layers.flatMap(({ name, index }) => {
      const clippedFeatures = index.getTile(zoom, address.x, address.y)?.features ?? [];
      const tileFeatures = name === 'water' ? mergeWaterFeatures(clippedFeatures, zoom) : clippedFeatures;
      return tileFeatures.length > 0 ? [[name, { features: tileFeatures }]] : [];
    });
    if (layerEntries.length === 0) return [];
    const mvt = fromGeojsonVt(Object.fromEntries(layerEntries), {
      version: MVT_VERSION,
      extent: precision.extent,
    });
    return { kind: 'vector', address, data: deflateRawSync(mvt, { level: 9 }) };
  });
}
