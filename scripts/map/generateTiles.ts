// Writes the tile packs of the base map and the list of their names. docs/map-data.md describes the input.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DETAIL_MAX_ZOOM, RELIEF_MAX_ZOOM } from '../../map/baseMap/packFormat';
import { readCountryFeatures, readCountyFeatures, readStateFeatures } from './tiles/boundaryFeatures';
import type { MapFeature } from './tiles/mapFeature';
import {
  formatPackNamesModule,
  formatPackScript,
  groupTilesByPack,
  type EncodedTile,
} from './tiles/packFiles';
import { createReliefImage } from './tiles/reliefImage';
import { createReliefTiles } from './tiles/reliefTiles';
import { readNorthAmericanRoadFeatures, readWorldRoadFeatures } from './tiles/roadFeatures';
import { assertSourcesExist } from './tiles/sourceFiles';
import { readTerrainFeatures } from './tiles/terrainFeatures';
import { readTownFeatures, readUrbanFeatures } from './tiles/townFeatures';
import { createVectorTiles } from './tiles/vectorTiles';
import { readWaterFeatures } from './tiles/waterFeatures';

const OUTPUT_DIRECTORY = 'assets/map/tiles';
const PACK_NAMES_PATH = 'map/baseMap/packNames.generated.ts';
const FEATURE_READERS = [
  readWaterFeatures,
  readTerrainFeatures,
  readCountryFeatures,
  readStateFeatures,
  readCountyFeatures,
  readNorthAmericanRoadFeatures,
  readWorldRoadFeatures,
  readUrbanFeatures,
  readTownFeatures,
];

async function readFeatures(inputDirectory: string): Promise<MapFeature[]> {
  const featureLists = await Promise.all(FEATURE_READERS.map(readSource => readSource(inputDirectory)));
  return featureLists.flat();
}

async function createTiles(inputDirectory: string): Promise<EncodedTile[]> {
  const features = await readFeatures(inputDirectory);
  const reliefImage = await createReliefImage(inputDirectory);
  const tiles: EncodedTile[] = [];
  for (let zoom = 0; zoom <= DETAIL_MAX_ZOOM; zoom++) {
    console.log(`Generating zoom ${zoom} of ${DETAIL_MAX_ZOOM}`);
    tiles.push(...createVectorTiles(features, zoom));
    if (zoom <= RELIEF_MAX_ZOOM) tiles.push(...(await createReliefTiles(reliefImage, zoom)));
  }
  return tiles;
}

function writePacks(tiles: EncodedTile[]): void {
  const packsByName = groupTilesByPack(tiles);
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [packName, pack] of packsByName) {
    writeFileSync(join(OUTPUT_DIRECTORY, `${packName}.js`), formatPackScript(packName, pack));
  }
  writeFileSync(PACK_NAMES_PATH, formatPackNamesModule([...packsByName.keys()]));
  console.log(`Wrote ${tiles.length} tiles in ${packsByName.size} packs to ${OUTPUT_DIRECTORY}`);
}

async function generateTiles(inputDirectory: string | undefined): Promise<void> {
  if (!inputDirectory) throw new Error('usage: npm run generate:map-tiles -- <input directory>');
  assertSourcesExist(inputDirectory);
  writePacks(await createTiles(inputDirectory));
}

void generateTiles(process.argv[2]);
