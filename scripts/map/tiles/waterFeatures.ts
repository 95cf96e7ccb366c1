import type { Geometry, GeometryCollection } from 'geojson';
import { DETAIL_MAX_ZOOM, DETAIL_MIN_ZOOM, WORLD_MAX_ZOOM } from '../../../map/baseMap/packFormat';
import { convertNaturalEarthZoom, createLabelFeature, type MapFeature } from './mapFeature';
import {
  createContainmentTest,
  findLabelCoordinate,
  getOuterAreaKm2,
  listPolygons,
  sampleInterior,
  type PolygonRings,
} from './polygons';
import { readShapefile, readTextSource } from './sourceFiles';
import { isInDetailCoverage } from './tileCoverage';

interface WaterAttributes {
  name: string | null;
  featurecla: string;
  min_zoom: number;
  min_label: number;
}

interface SeaAttributes {
  name_en: string | null;
  min_label: number;
}

interface OsmWater {
  inlandPolygons: PolygonRings[];
  oceanPolygons: PolygonRings[];
}

const LARGE_WATER_AREA_KM2 = 4;
const MEDIUM_WATER_AREA_KM2 = 0.8;
const MIN_WATER_AREA_KM2 = 0.2;
// A closed ring repeats its first point, so a triangle has 4.
const TRIANGLE_RING_LENGTH = 4;
const MIN_OSM_OVERLAP_FRACTION = 0.2;

function isTriangle([outerRing]: PolygonRings): boolean {
  return outerRing.length === TRIANGLE_RING_LENGTH;
}

/** Rejects small ponds, and those that the source simplified to a triangle, which shows no real shoreline. */
export function hasUsableOutline(polygon: PolygonRings): boolean {
  const minAreaKm2 = isTriangle(polygon) ? MEDIUM_WATER_AREA_KM2 : MIN_WATER_AREA_KM2;
  return getOuterAreaKm2(polygon) >= minAreaKm2;
}

/** Returns the first zoom at which `polygon` spans a few pixels. A triangle starts at the zoom that is smoothed. */
export function getWaterMinZoom(polygon: PolygonRings): number {
  const areaKm2 = getOuterAreaKm2(polygon);
  if (isTriangle(polygon) || areaKm2 < MEDIUM_WATER_AREA_KM2) return DETAIL_MAX_ZOOM;
  return areaKm2 >= LARGE_WATER_AREA_KM2 ? DETAIL_MIN_ZOOM : DETAIL_MIN_ZOOM + 1;
}

function readOsmWater(inputDirectory: string): OsmWater {
  const { geometries } = JSON.parse(readTextSource(inputDirectory, 'osmWater')) as GeometryCollection;
  const [rivers, lakes, oceanPolygons] = geometries.map(listPolygons);
  if (!rivers || !lakes || !oceanPolygons) {
    throw new Error(`osmWater must have 3 geometries (rivers, lakes, oceans), found ${geometries.length}`);
  }
  const inlandPolygons = [...rivers, ...lakes]
    .filter(([outerRing]) => outerRing.some(isInDetailCoverage))
    .filter(hasUsableOutline);
  return { inlandPolygons, oceanPolygons };
}

function createOsmFeatures({ inlandPolygons, oceanPolygons }: OsmWater): MapFeature[] {
  const inlandFeatures = inlandPolygons.map((coordinates): MapFeature => ({
    layer: 'water',
    geometry: { type: 'Polygon', coordinates },
    minZoom: getWaterMinZoom(coordinates),
  }));
  return [
    ...inlandFeatures,
    {
      layer: 'water',
      geometry: { type: 'MultiPolygon', coordinates: oceanPolygons },
      minZoom: DETAIL_MIN_ZOOM,
    },
  ];
}

async function readOceanFeatures(inputDirectory: string): Promise<MapFeature[]> {
  const oceans = await readShapefile(inputDirectory, 'ocean');
  const seas = await readShapefile<SeaAttributes>(inputDirectory, 'seas');

  const areas = oceans.map(({ geometry }): MapFeature => ({
    layer: 'water',
    geometry,
    minZoom: 0,
    maxZoom: WORLD_MAX_ZOOM,
  }));
  const oceanTests = oceans.flatMap(({ geometry }) => listPolygons(geometry)).map(createContainmentTest);
  const labels = seas.flatMap(({ name_en: name, geometry, min_label }) => {
    const coordinate = findLabelCoordinate(geometry);
    // The outline of a sea includes its islands, so its label can fall on land.
    if (!name || !coordinate || !oceanTests.some(containsCoordinate => containsCoordinate(coordinate)))
      return [];
    return createLabelFeature({
      kind: 'water',
      name,
      coordinate,
      minZoom: convertNaturalEarthZoom(min_label),
    });
  });
  return [...areas, ...labels];
}

async function readLakeFeatures(inputDirectory: string, osmWater: OsmWater): Promise<MapFeature[]> {
  const lakes = await readShapefile<WaterAttributes>(inputDirectory, 'lakes');
  const osmLakeTests = osmWater.inlandPolygons
    .filter(polygon => getOuterAreaKm2(polygon) >= LARGE_WATER_AREA_KM2)
    .map(createContainmentTest);

  function isMissingFromOsm(geometry: Geometry): boolean {
    const samples = listPolygons(geometry).flatMap(sampleInterior).filter(isInDetailCoverage);
    const overlapCount = samples.filter(sample =>
      osmLakeTests.some(containsCoordinate => containsCoordinate(sample)),
    ).length;
    return overlapCount < samples.length * MIN_OSM_OVERLAP_FRACTION;
  }

  return lakes.flatMap(({ name, geometry, min_zoom, min_label }) => {
    const coordinate = findLabelCoordinate(geometry);
    const area: MapFeature = {
      layer: 'water',
      geometry,
      minZoom: Math.min(convertNaturalEarthZoom(min_zoom), WORLD_MAX_ZOOM - 1),
      // The OpenStreetMap extract lacks some large lakes; those keep their Natural Earth outline at every zoom.
      maxZoom: isMissingFromOsm(geometry) ? DETAIL_MAX_ZOOM : WORLD_MAX_ZOOM,
    };
    if (!name || !coordinate) return area;
    return [
      area,
      createLabelFeature({ kind: 'water', name, coordinate, minZoom: convertNaturalEarthZoom(min_label) }),
    ];
  });
}

async function readRiverFeatures(inputDirectory: string): Promise<MapFeature[]> {
  const rivers = await readShapefile<WaterAttributes>(inputDirectory, 'rivers');
  return rivers.map(({ name, featurecla, geometry, min_zoom }) => ({
    layer: 'river',
    geometry,
    properties: name && featurecla !== 'Lake Centerline' ? { name } : {},
    minZoom: Math.min(convertNaturalEarthZoom(min_zoom), WORLD_MAX_ZOOM),
  }));
}

/** Returns Natural Earth water for the world zooms and OpenStreetMap water for the detail zooms. */
export async function readWaterFeatures(inputDirectory: string): Promise<MapFeature[]> {
  const osmWater = readOsmWater(inputDirectory);
  return [
    ...(await readOceanFeatures(inputDirectory)),
    ...(await readLakeFeatures(inputDirectory, osmWater)),
    ...(await readRiverFeatures(inputDirectory)),
    ...createOsmFeatures(osmWater),
  ];
}
