import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { runInNewContext } from 'node:vm';
import {
  DETAIL_MIN_ZOOM,
  getPackName,
  PACK_CALLBACK_NAME,
  type TilePack,
} from '../../../../map/baseMap/packFormat';
import { PACK_NAMES } from '../../../../map/baseMap/packNames.generated';
import { readTile } from '../../../../map/baseMap/tileLookup';
import type { Coordinate } from '../mapFeature';
import { formatPackScript, groupTilesByPack } from '../packFiles';
import { findTileAt, listTiles } from '../tileCoverage';

const PACK_DIRECTORY = 'assets/map/tiles';

function evaluatePackScript(script: string): { packName: string; pack: TilePack } {
  return runInNewContext(script, {
    [PACK_CALLBACK_NAME]: (packName: string, pack: TilePack) => ({ packName, pack }),
  });
}

async function loadBundledPack(packName: string): Promise<TilePack> {
  return evaluatePackScript(readFileSync(join(PACK_DIRECTORY, `${packName}.js`), 'utf8')).pack;
}

describe('groupTilesByPack', () => {
  it('groups tiles by kind and ancestor', () => {
    const data = Buffer.from('abc');

    const packsByName = groupTilesByPack([
      { kind: 'vector', address: { zoom: 0, x: 0, y: 0 }, data },
      { kind: 'vector', address: { zoom: 1, x: 1, y: 0 }, data },
      { kind: 'relief', address: { zoom: 0, x: 0, y: 0 }, data },
    ]);

    expect(Object.fromEntries(packsByName)).toEqual({
      'vector-0-0-0': { '0-0-0': 'YWJj', '1-1-0': 'YWJj' },
      'relief-0-0-0': { '0-0-0': 'YWJj' },
    });
  });
});

describe('formatPackScript', () => {
  it('passes the name and the tiles to the callback of the page', () => {
    const pack = { '0-0-0': 'YWJj' };

    expect(evaluatePackScript(formatPackScript('vector-0-0-0', pack))).toEqual({
      packName: 'vector-0-0-0',
      pack,
    });
  });
});

describe('the bundled packs', () => {
  it('match PACK_NAMES', () => {
    const expectedFileNames = [...PACK_NAMES].map(packName => `${packName}.js`);

    expect(readdirSync(PACK_DIRECTORY).sort()).toEqual(expectedFileNames.sort());
  });

  it('keep assets/map within 27 MB, including the page', () => {
    const paths = readdirSync('assets/map', { recursive: true, encoding: 'utf8' });

    const totalBytes = paths.reduce((sum, path) => sum + statSync(join('assets/map', path)).size, 0);

    expect(totalBytes).toBeLessThanOrEqual(27_000_000);
  });

  it('span the detail coverage', () => {
    const missingTiles = listTiles(DETAIL_MIN_ZOOM).filter(
      tile => !PACK_NAMES.has(getPackName('vector', tile)),
    );

    expect(missingTiles).toEqual([]);
  });

  it.each<[string, string, number, Coordinate]>([
    ['Mondovi', 'vector', 8, [-91.67, 44.57]],
    ['Buffalo County', 'vector', 8, [-91.75, 44.38]],
    ['Talkeetna', 'vector', 8, [-150.11, 62.32]],
    ['Innsbruck', 'overzoom', 5, [11.4, 47.27]],
  ])('hold %s in source %s at zoom %d', async (expectedName, sourceId, zoom, coordinate) => {
    const { x, y } = findTileAt(coordinate, zoom);

    const tile = await readTile(
      { packNames: PACK_NAMES, loadPack: loadBundledPack },
      `pack://${sourceId}/${zoom}/${x}/${y}`,
    );

    expect(Buffer.from(tile).includes(expectedName)).toBe(true);
  });
});
