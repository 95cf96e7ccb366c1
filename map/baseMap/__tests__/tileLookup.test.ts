import { deflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { getPackName, type TilePack } from '../packFormat';
import { readTile } from '../tileLookup';

const TILE_BYTES = Uint8Array.of(0, 127, 128, 255);

function encodeVectorTile(bytes: Uint8Array): string {
  return deflateRawSync(bytes).toString('base64');
}

function createFakeStore(packs: Record<string, TilePack>) {
  return {
    packNames: new Set(Object.keys(packs)),
    loadPack: jest.fn(async (packName: string) => packs[packName] ?? {}),
  };
}

describe('getPackName', () => {
  it.each([
    [{ zoom: 3, x: 7, y: 7 }, 'vector-0-0-0'],
    [{ zoom: 4, x: 3, y: 5 }, 'vector-3-1-2'],
    [{ zoom: 5, x: 7, y: 11 }, 'vector-3-1-2'],
    [{ zoom: 6, x: 15, y: 23 }, 'vector-5-7-11'],
    [{ zoom: 8, x: 62, y: 92 }, 'vector-5-7-11'],
  ])('assigns %j to %s', (address, expectedName) => {
    expect(getPackName('vector', address)).toBe(expectedName);
  });
});

describe('readTile', () => {
  it('restores the bytes of any vector tile', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array(), async bytes => {
        const store = createFakeStore({ 'vector-5-7-11': { '8-62-92': encodeVectorTile(bytes) } });

        expect(await readTile(store, 'pack://vector/8/62/92')).toEqual(bytes);
      }),
    );
  });

  it('returns a relief tile without inflating it', async () => {
    const store = createFakeStore({
      'relief-0-0-0': { '1-0-1': Buffer.from(TILE_BYTES).toString('base64') },
    });

    expect(await readTile(store, 'pack://relief/1/0/1')).toEqual(TILE_BYTES);
  });

  it('returns an empty tile without a load when the pack does not exist', async () => {
    const store = createFakeStore({});

    expect(await readTile(store, 'pack://vector/8/135/89')).toHaveLength(0);
    expect(store.loadPack).not.toHaveBeenCalled();
  });

  it('returns an empty tile when the pack lacks it', async () => {
    const store = createFakeStore({ 'vector-5-7-11': {} });

    expect(await readTile(store, 'pack://vector/8/62/92')).toHaveLength(0);
  });

  it('serves a world tile to the overzoom source outside the detail coverage', async () => {
    const store = createFakeStore({ 'vector-3-1-2': { '5-7-11': encodeVectorTile(TILE_BYTES) } });

    expect(await readTile(store, 'pack://overzoom/5/7/11')).toEqual(TILE_BYTES);
  });

  it('serves an empty tile to the overzoom source inside the detail coverage', async () => {
    const store = createFakeStore({
      'vector-3-1-2': { '5-7-11': encodeVectorTile(TILE_BYTES) },
      'vector-5-7-11': {},
    });

    expect(await readTile(store, 'pack://overzoom/5/7/11')).toHaveLength(0);
  });

  it('rejects a malformed url', async () => {
    await expect(readTile(createFakeStore({}), 'pack://satellite/1/0/0')).rejects.toThrow(
      'received pack://satellite/1/0/0',
    );
  });
});
