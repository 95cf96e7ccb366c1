import type { Geometry } from 'geojson';
import type { BoundaryKind, LabelKind, RoadKind, VectorLayerName } from '../../../map/baseMap/packFormat';

/** The properties that the style reads. */
interface TileProperties {
  kind?: BoundaryKind | LabelKind | RoadKind;
  name?: string;
  shield?: string;
  population?: number;
  minZoom?: number;
}

/** A feature and the inclusive range of tile zooms that hold it. Without `maxZoom`, the range has no upper bound. */
export interface MapFeature {
  layer: VectorLayerName;
  geometry: Geometry;
  properties?: TileProperties;
  minZoom: number;
  maxZoom?: number;
}

export type Coordinate = [lon: number, lat: number];

interface Label {
  kind: LabelKind;
  name: string;
  coordinate: Coordinate;
  minZoom: number;
  maxZoom?: number;
}

export function createLabelFeature({ kind, name, coordinate, minZoom, maxZoom }: Label): MapFeature {
  return {
    layer: 'label',
    geometry: { type: 'Point', coordinates: coordinate },
    properties: { kind, name, minZoom },
    minZoom,
    maxZoom,
  };
}

/** Converts a Natural Earth zoom (fractional, for 256 px tiles) to a tile zoom (integer, for 512 px tiles). */
export function convertNaturalEarthZoom(zoom: number): number {
  return Math.max(0, Math.round(zoom) - 1);
}
