type Point = [x: number, y: number];

/** Parses "x,y x,y …" into a closed ring. */
export function parseRing(text: string): Point[] {
  const points = text.split(' ').map(pair => pair.split(',').map(Number) as Point);
  return [...points, ...points.slice(0, 1)];
}

/** Returns a closed ring with a positive area. */
export function createRectangle(minX: number, minY: number, maxX: number, maxY: number): Point[] {
  return parseRing(`${minX},${minY} ${maxX},${minY} ${maxX},${maxY} ${minX},${maxY}`);
}
