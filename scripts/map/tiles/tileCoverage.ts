import {
  getTileKey,
  listChildTiles,
  WORLD_MAX_ZOOM,
  type TileAddress,
} from '../../../map/baseMap/packFormat';
import { RADIANS_PER_DEGREE } from '../../../src/domain/arithmetic';
import type { Coordinate } from './mapFeature';

interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Every tile of WORLD_MAX_ZOOM that intersects one of these regions has detailed descendants. */
const DETAIL_REGIONS: Record<string, Bounds> = {
  contiguousStates: { west: -125, south: 24, east: -68, north: 49 },
  canadianProvinces: { west: -139, south: 43, east: -52, north: 60 },
  alaskaAndYukon: { west: -179.9, south: 51, east: -124, north: 71.5 },
  hawaii: { west: -160.5, south: 18.8, east: -154.7, north: 22.3 },
};

/** Returns the Web Mercator tile of `zoom` that contains a coordinate. */
export function findTileAt([lon, lat]: Coordinate, zoom: number): TileAddress {
  const worldX = lon / 360 + 0.5;
  const worldY = 0.5 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
  return { zoom, x: Math.floor(worldX * 2 ** zoom), y: Math.floor(worldY * 2 ** zoom) };
}

/** Returns the latitude at `worldY`, which runs from 0 at the top of the Web Mercator square to 1 at its bottom. */
export function getLatitudeAt(worldY: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - 2 * worldY))) / RADIANS_PER_DEGREE;
}

function intersectsBounds({ zoom, x, y }: TileAddress, bounds: Bounds): boolean {
  const northWest = findTileAt([bounds.west, bounds.north], zoom);
  const southEast = findTileAt([bounds.east, bounds.south], zoom);
  return x >= northWest.x && x <= southEast.x && y >= northWest.y && y <= southEast.y;
}

export function hasDetail(tile: TileAddress): boolean {
  return Object.values(DETAIL_REGIONS).some(bounds => intersectsBounds(tile, bounds));
}

/** Returns the tiles to generate at `zoom`: all of them up to WORLD_MAX_ZOOM, then the detail coverage. */
export function listTiles(zoom: number): TileAddress[] {
  if (zoom === 0) return [{ zoom, x: 0, y: 0 }];
  return listTiles(zoom - 1)
    .filter(parent => parent.zoom !== WORLD_MAX_ZOOM || hasDetail(parent))
    .flatMap(listChildTiles);
}

const DETAIL_TILE_KEYS = new Set(listTiles(WORLD_MAX_ZOOM).filter(hasDetail).map(getTileKey));

export function isInDetailCoverage(coordinate: Coordinate): boolean {
  return DETAIL_TILE_KEYS.has(getTileKey(findTileAt(coordinate, WORLD_MAX_ZOOM)));
}
