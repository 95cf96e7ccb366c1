import type { Feature, FeatureCollection, GeoJsonProperties, Point } from 'geojson';
import type {
  FilterSpecification,
  GeoJSONSource,
  GeoJSONSourceSpecification,
  LngLat,
  Map as MapLibreMap,
} from 'maplibre-gl';
import type { Coordinates } from '../src/types/entities';

/** About 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6;
const EMPTY_COLLECTION: FeatureCollection = { type: 'FeatureCollection', features: [] };

export const EMPTY_SOURCE: GeoJSONSourceSpecification = { type: 'geojson', data: EMPTY_COLLECTION };

export function toPosition({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

export function toCoordinates(lngLat: LngLat): Coordinates {
  const { lat, lng } = lngLat.wrap();
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lon: Number(lng.toFixed(COORDINATE_DECIMAL_COUNT)),
  };
}

export function getFeatureCoordinates(feature: Feature): Coordinates {
  const [lon, lat] = (feature.geometry as Point).coordinates as [number, number];
  return { lat, lon };
}

export function createPointFeature(point: Coordinates, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates: toPosition(point) }, properties };
}

export function getGeoJsonSource(map: MapLibreMap, sourceId: string): GeoJSONSource {
  const source = map.getSource<GeoJSONSource>(sourceId);
  if (!source) throw new Error(`the style has no source with sourceId ${sourceId}`);
  return source;
}

export function setSourceFeatures(map: MapLibreMap, sourceId: string, features: Feature[]): void {
  getGeoJsonSource(map, sourceId).setData({ ...EMPTY_COLLECTION, features });
}

/** Returns the fields of a layer of `type` that draws the features of `source` whose `role` property matches. */
export function selectByRole<LayerType extends string>(
  source: string,
  role: string,
  type: LayerType,
): { id: string; type: LayerType; source: string; filter: FilterSpecification } {
  return { id: `${role}-${type}`, type, source, filter: ['==', ['get', 'role'], role] };
}
