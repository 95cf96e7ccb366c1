import {
  booleanOpWithPolyTree,
  ClipType,
  EndType,
  FillRule,
  inflatePaths,
  JoinType,
  PolyTree64,
  union,
  type Path64,
  type PolyPath64,
} from 'clipper2-ts';
import { RADIANS_PER_DEGREE } from '../../../src/domain/arithmetic';

type TilePoint = [x: number, y: number];

/** A closed ring in tile units. An outer ring has a positive area and a hole a negative one. */
export type TileRing = TilePoint[];

const INFLATION_DISTANCE = 1;
const MITER_LIMIT = 4;
const MIN_CORNER_TURN_DEG = 40;
const MIN_CUT_LENGTH = 2;
// At most a quarter of the tile buffer, so that neighbouring tiles cut a shared corner identically.
const MAX_CUT_LENGTH = 16;

function closeRing(points: TilePoint[]): TileRing {
  return [...points, ...points.slice(0, 1)];
}

function convertToPath(ring: TileRing): Path64 {
  return ring.map(([x, y]) => ({ x, y }));
}

function convertToRing(path: Path64): TileRing {
  return closeRing(path.map(({ x, y }) => [x, y]));
}

function listChildren(node: PolyPath64): PolyPath64[] {
  return Array.from({ length: node.count }, (_, index) => node.child(index));
}

/** Lists each outer ring directly before its holes, as MVT requires. */
function flattenTree(parent: PolyPath64): PolyPath64[] {
  return listChildren(parent).flatMap(outer => {
    const holes = listChildren(outer);
    return [outer, ...holes, ...holes.flatMap(flattenTree)];
  });
}

/**
 * Returns the union of `rings` as valid polygons. Clipping and simplification leave self-intersections, which
 * MapLibre triangulates as water over land; overlapping polygons would draw a shoreline through open water.
 */
export function unionRings(rings: TileRing[]): TileRing[] {
  const tree = new PolyTree64();
  booleanOpWithPolyTree(ClipType.Union, rings.map(convertToPath), null, tree, FillRule.Positive);
  return flattenTree(tree).map(({ polygon }) => convertToRing(polygon ?? []));
}

/** Grows the union of `rings` by INFLATION_DISTANCE. Rings that touch at a single vertex break triangulation. */
export function inflateRings(rings: TileRing[]): TileRing[] {
  const paths = union(rings.map(convertToPath), FillRule.Positive);
  return inflatePaths(paths, INFLATION_DISTANCE, JoinType.Miter, EndType.Polygon, MITER_LIMIT).map(
    convertToRing,
  );
}

function cutCorner(previous: TilePoint, corner: TilePoint, next: TilePoint): TilePoint[] {
  const [x, y] = corner;
  const measureEdge = ([endX, endY]: TilePoint): { angle: number; cutLength: number } => ({
    angle: Math.atan2(endY - y, endX - x),
    cutLength: Math.min(Math.hypot(endX - x, endY - y) / 4, MAX_CUT_LENGTH),
  });
  const edges = [measureEdge(previous), measureEdge(next)] as const;

  const turnDeg = Math.acos(-Math.cos(edges[0].angle - edges[1].angle)) / RADIANS_PER_DEGREE;
  if (turnDeg < MIN_CORNER_TURN_DEG || edges.some(edge => edge.cutLength < MIN_CUT_LENGTH)) return [corner];
  return edges.map(({ angle, cutLength }) => [
    Math.round(x + Math.cos(angle) * cutLength),
    Math.round(y + Math.sin(angle) * cutLength),
  ]);
}

/** Applies one pass of Chaikin's corner cutting to the sharp corners that the source's simplification left. */
export function smoothRing(ring: TileRing): TileRing {
  const points = ring.slice(0, -1);
  return closeRing(
    points.flatMap((corner, index) =>
      cutCorner(points.at(index - 1) ?? corner, corner, ring[index + 1] ?? corner),
    ),
  );
}
