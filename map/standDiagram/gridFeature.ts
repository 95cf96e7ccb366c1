import type { Feature } from 'geojson';
import { MercatorCoordinate, type LngLat } from 'maplibre-gl';
import type { Coordinates } from '../../src/types/entities';
import { toPosition } from '../geoJson';

/** A square grid in Mercator units; (x, y) is the intersection at its centre. */
interface GridPlacement {
  x: number;
  y: number;
  cellSize: number;
}

const HALF_EXTENT_CELL_COUNT = 32;
/** The grid moves in whole blocks, so that a pan seldom rebuilds it. */
const BLOCK_CELL_COUNT = 8;

/** Places a grid that covers the view and has an intersection at `origin`. */
export function computeGridPlacement(
  origin: Coordinates,
  cellMeters: number,
  viewCenter: LngLat,
): GridPlacement {
  const originPoint = MercatorCoordinate.fromLngLat(toPosition(origin));
  const viewPoint = MercatorCoordinate.fromLngLat(viewCenter);
  const cellSize = cellMeters * originPoint.meterInMercatorCoordinateUnits();
  const blockSize = cellSize * BLOCK_CELL_COUNT;
  return {
    x: originPoint.x + Math.round((viewPoint.x - originPoint.x) / blockSize) * blockSize,
    y: originPoint.y + Math.round((viewPoint.y - originPoint.y) / blockSize) * blockSize,
    cellSize,
  };
}

export function createGridFeature({ x, y, cellSize }: GridPlacement): Feature {
  const getPosition = (column: number, row: number): number[] =>
    new MercatorCoordinate(x + column * cellSize, y + row * cellSize).toLngLat().toArray();
  const lines = [];
  for (let index = -HALF_EXTENT_CELL_COUNT; index <= HALF_EXTENT_CELL_COUNT; index++) {
    lines.push([getPosition(index, -HALF_EXTENT_CELL_COUNT), getPosition(index, HALF_EXTENT_CELL_COUNT)]);
    lines.push([getPosition(-HALF_EXTENT_CELL_COUNT, index), getPosition(HALF_EXTENT_CELL_COUNT, index)]);
  }
  return {
    type: 'Feature',
    geometry: { type: 'MultiLineString', coordinates: lines },
    properties: { role: 'grid' },
  };
}
