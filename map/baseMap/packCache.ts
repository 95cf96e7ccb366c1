import type { TilePack } from './packFormat';

export type PackLoader = (packName: string) => Promise<TilePack>;

/** Wraps `loadPack` in an LRU cache of `capacity` packs. Concurrent calls share a load; a failed load is evicted. */
export function createPackCache(loadPack: PackLoader, capacity: number): PackLoader {
  // A Map iterates in insertion order, so its first key is the least recently used.
  const packsByName = new Map<string, Promise<TilePack>>();

  return async packName => {
    const pack = packsByName.get(packName) ?? loadPack(packName);
    packsByName.delete(packName);
    packsByName.set(packName, pack);

    const [oldestName] = packsByName.keys();
    if (oldestName !== undefined && packsByName.size > capacity) packsByName.delete(oldestName);

    try {
      return await pack;
    } catch (error) {
      packsByName.delete(packName);
      throw error;
    }
  };
}
