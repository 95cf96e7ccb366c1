import { inflateSync, strToU8 } from 'fflate';
import type { PackLoader } from './packCache';
import { getPackName, getTileKey, listChildTiles, type TileAddress, type TileKind } from './packFormat';

/** `overzoom` serves only the vector tiles that have no children, so it never overlaps the detailed tiles. */
export type TileSourceId = TileKind | 'overzoom';

export interface PackStore {
  packNames: ReadonlySet<string>;
  loadPack: PackLoader;
}

export const TILE_PROTOCOL = 'pack';

const TILE_URL_PATTERN = new RegExp(`^${TILE_PROTOCOL}://(vector|relief|overzoom)/(\\d+)/(\\d+)/(\\d+)$`);

export function getTileUrlTemplate(sourceId: TileSourceId): string {
  return `${TILE_PROTOCOL}://${sourceId}/{z}/{x}/{y}`;
}

function parseTileUrl(url: string): { sourceId: TileSourceId; address: TileAddress } {
  const match = TILE_URL_PATTERN.exec(url);
  if (!match) throw new Error(`url must match ${TILE_URL_PATTERN}, received ${url}`);
  const [, sourceId, zoom, x, y] = match;
  return { sourceId: sourceId as TileSourceId, address: { zoom: Number(zoom), x: Number(x), y: Number(y) } };
}

function hasChildTiles(store: PackStore, address: TileAddress): boolean {
  return listChildTiles(address).some(child => store.packNames.has(getPackName('vector', child)));
}

function decodeTile(kind: TileKind, base64: string): Uint8Array {
  const bytes = strToU8(atob(base64), /* latin1 */ true);
  return kind === 'vector' ? inflateSync(bytes) : bytes;
}

/** Returns the tile at `url`, or 0 bytes if no pack holds it. MapLibre draws 0 bytes as an empty tile. */
export async function readTile(store: PackStore, url: string): Promise<Uint8Array> {
  const { sourceId, address } = parseTileUrl(url);
  if (sourceId === 'overzoom' && hasChildTiles(store, address)) return new Uint8Array();

  const kind = sourceId === 'relief' ? 'relief' : 'vector';
  const packName = getPackName(kind, address);
  if (!store.packNames.has(packName)) return new Uint8Array();

  const pack = await store.loadPack(packName);
  const base64 = pack[getTileKey(address)];
  return base64 === undefined ? new Uint8Array() : decodeTile(kind, base64);
}
