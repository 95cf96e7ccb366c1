// The layout of the tile packs, shared by the generator and the page. See docs/map-data.md.

export type TileKind = 'vector' | 'relief';

export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

/** Base64 tile data by tile key. Vector tiles are deflated MVT; relief tiles are WebP. */
export type TilePack = Record<string, string>;

export type VectorLayerName = 'water' | 'river' | 'urban' | 'boundary' | 'road' | 'town' | 'label';
export type BoundaryKind = 'country' | 'state' | 'county';
export type RoadKind = 'highway' | 'primary' | 'secondary' | 'unpaved';
export type LabelKind = BoundaryKind | 'water' | 'terrain';

export const RELIEF_MAX_ZOOM = 4;
export const WORLD_MAX_ZOOM = 5;
export const DETAIL_MIN_ZOOM = WORLD_MAX_ZOOM + 1;
export const DETAIL_MAX_ZOOM = 8;

/** The global function that a pack script calls with its name and its tiles. */
export const PACK_CALLBACK_NAME = 'registerTilePack';

const REGION_PACK_ZOOM = 3;

export function getTileKey({ zoom, x, y }: TileAddress): string {
  return `${zoom}-${x}-${y}`;
}

function getPackRootZoom(zoom: number): number {
  if (zoom >= DETAIL_MIN_ZOOM) return WORLD_MAX_ZOOM;
  return zoom > REGION_PACK_ZOOM ? REGION_PACK_ZOOM : 0;
}

/** Returns the name of the pack for a tile. A pack is named after the common ancestor of its tiles. */
export function getPackName(kind: TileKind, { zoom, x, y }: TileAddress): string {
  const rootZoom = getPackRootZoom(zoom);
  const scale = 2 ** (zoom - rootZoom);
  return `${kind}-${getTileKey({ zoom: rootZoom, x: Math.floor(x / scale), y: Math.floor(y / scale) })}`;
}

export function listChildTiles({ zoom, x, y }: TileAddress): TileAddress[] {
  return [0, 1].flatMap(row => [0, 1].map(column => ({ zoom: zoom + 1, x: 2 * x + column, y: 2 * y + row })));
}
