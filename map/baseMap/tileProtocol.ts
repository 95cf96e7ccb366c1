import { addProtocol } from 'maplibre-gl';
import { createPackCache } from './packCache';
import { PACK_NAMES } from './packNames.generated';
import { createPackScriptLoader } from './packScriptLoader';
import { readTile, TILE_PROTOCOL, type PackStore } from './tileLookup';

// A viewport on a pack corner reads 4 packs from each of the 3 sources.
const CACHED_PACK_COUNT = 12;

/** Serves the sources of `createBaseStyle` from the packs in tiles/. Call it once, before creating a map. */
export function registerTileProtocol(): void {
  const store: PackStore = {
    packNames: PACK_NAMES,
    loadPack: createPackCache(createPackScriptLoader(), CACHED_PACK_COUNT),
  };
  addProtocol(TILE_PROTOCOL, async ({ url }) => {
    const tile = await readTile(store, url);
    // `tile` can be a view of a larger buffer; slice() copies exactly its bytes.
    return { data: tile.slice().buffer };
  });
}
