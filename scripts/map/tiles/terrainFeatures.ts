import { convertNaturalEarthZoom, createLabelFeature, type MapFeature } from './mapFeature';
import { findLabelCoordinate } from './polygons';
import { readShapefile } from './sourceFiles';

interface LandformAttributes {
  name_en: string | null;
  featurecla: string;
  min_label: number;
}

const LABELLED_LANDFORM_CLASSES = new Set(['Range/mtn', 'Plateau', 'Desert', 'Basin', 'Wetlands']);
const LANDFORM_MIN_ZOOM = 4;
const LANDFORM_MAX_ZOOM = 7;

export async function readTerrainFeatures(inputDirectory: string): Promise<MapFeature[]> {
  const landforms = await readShapefile<LandformAttributes>(inputDirectory, 'landforms');
  return landforms
    .filter(landform => LABELLED_LANDFORM_CLASSES.has(landform.featurecla))
    .flatMap(({ name_en: name, geometry, min_label }) => {
      const coordinate = findLabelCoordinate(geometry);
      if (!name || !coordinate) return [];
      const minZoom = Math.max(convertNaturalEarthZoom(min_label), LANDFORM_MIN_ZOOM);
      return createLabelFeature({ kind: 'terrain', name, coordinate, minZoom, maxZoom: LANDFORM_MAX_ZOOM });
    });
}
