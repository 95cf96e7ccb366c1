import type { Geometry } from 'geojson';
import { clampToRange } from '../../../src/domain/arithmetic';
import type { Coordinate } from './mapFeature';
import { listPolygons } from './polygons';

interface SharedBorder<Region> {
  regions: [Region, Region];
  coordinates: Coordinate[];
}

interface Edge<Region> {
  region: Region;
  start: Coordinate;
  end: Coordinate;
}

/** A spatial index: the edges whose bounding box intersects each grid cell. */
type EdgeGrid<Region> = Map<string, Edge<Region>[]>;

const CELL_SIZE_DEG = 0.05;
// About 10 m. Counties of different states share a line but not its vertices, so edges match by distance.
const MATCH_TOLERANCE_DEG = 0.0001;

function listEdges<Region extends { geometry: Geometry }>(region: Region): Edge<Region>[] {
  return listPolygons(region.geometry)
    .flat()
    .flatMap(ring => ring.slice(1).map((end, index) => ({ region, start: ring[index] ?? end, end })));
}

function getCellIndex(degrees: number): number {
  return Math.floor(degrees / CELL_SIZE_DEG);
}

function listCellIndexes(firstDeg: number, secondDeg: number): number[] {
  const minIndex = getCellIndex(Math.min(firstDeg, secondDeg) - MATCH_TOLERANCE_DEG);
  const maxIndex = getCellIndex(Math.max(firstDeg, secondDeg) + MATCH_TOLERANCE_DEG);
  return Array.from({ length: maxIndex - minIndex + 1 }, (_, offset) => minIndex + offset);
}

function insertEdge<Region>(grid: EdgeGrid<Region>, edge: Edge<Region>): void {
  for (const column of listCellIndexes(edge.start[0], edge.end[0])) {
    for (const row of listCellIndexes(edge.start[1], edge.end[1])) {
      const cellEdges = grid.get(`${column},${row}`) ?? [];
      cellEdges.push(edge);
      grid.set(`${column},${row}`, cellEdges);
    }
  }
}

function getDistanceToEdge([lon, lat]: Coordinate, { start, end }: Edge<unknown>): number {
  const [edgeX, edgeY] = [end[0] - start[0], end[1] - start[1]];
  const [pointX, pointY] = [lon - start[0], lat - start[1]];
  const fraction = clampToRange((pointX * edgeX + pointY * edgeY) / (edgeX ** 2 + edgeY ** 2), 0, 1);
  return Math.hypot(pointX - fraction * edgeX, pointY - fraction * edgeY);
}

function findNeighbor<Region>(grid: EdgeGrid<Region>, { start, end }: Edge<Region>): Region | undefined {
  const midpoint: Coordinate = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
  const cellEdges = grid.get(midpoint.map(getCellIndex).join(','));
  return cellEdges?.find(edge => getDistanceToEdge(midpoint, edge) <= MATCH_TOLERANCE_DEG)?.region;
}

/** Returns each line that two regions have in common, once. Coasts belong to one region and are omitted. */
export function findSharedBorders<Region extends { geometry: Geometry }>(
  regions: Region[],
): SharedBorder<Region>[] {
  const grid: EdgeGrid<Region> = new Map();
  const borders: SharedBorder<Region>[] = [];

  for (const region of regions) {
    const edges = listEdges(region);
    for (const edge of edges) {
      const neighbor = findNeighbor(grid, edge);
      if (!neighbor) continue;

      const lastBorder = borders.at(-1);
      const extendsLastBorder =
        lastBorder?.regions[0] === neighbor && lastBorder.coordinates.at(-1) === edge.start;
      if (extendsLastBorder) lastBorder.coordinates.push(edge.end);
      else borders.push({ regions: [neighbor, region], coordinates: [edge.start, edge.end] });
    }
    for (const edge of edges) insertEdge(grid, edge);
  }
  return borders;
}
