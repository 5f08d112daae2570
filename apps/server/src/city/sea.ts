import type { LatLng } from '@dpr/domain/geo';
import { contours } from 'd3-contour';
import Flatbush from 'flatbush';
import { type Box, northEast, Plane, southWest, stepsOf, type XY } from './geometry.js';

const GRID_CELLS = 900;
const MIN_CELL_M = 6;
/** An open sea runs on this far beyond the data, so that no rectangle shows. */
const OPEN_SEA_M = 60_000;
/** The sea is open if it covers this much of the data's edge; less is a harbour or a river. */
const OPEN_EDGE_M = 10_000;
/** With more of the roads under water than this, the coastline is too broken to use. */
const MAX_FLOODED_SHARE = 0.1;

type Segment = [from: XY, to: XY];

/** Metres to the shore, positive at sea: OpenStreetMap draws it with the water on the right. */
function seawardDistance(segments: Segment[]): (point: XY) => number {
  const index = new Flatbush(segments.length);
  for (const [a, b] of segments) {
    index.add(Math.min(a.x, b.x), Math.min(a.y, b.y), Math.max(a.x, b.x), Math.max(a.y, b.y));
  }
  index.finish();

  return ({ x, y }) => {
    let [least, side] = [Infinity, 0];
    for (const id of index.neighbors(x, y, 6)) {
      const [a, b] = segments[id] as Segment;
      const [dx, dy] = [b.x - a.x, b.y - a.y];
      const length = Math.hypot(dx, dy);
      const along = Math.min(1, Math.max(0, ((x - a.x) * dx + (y - a.y) * dy) / length ** 2));
      const gap = Math.hypot(a.x + dx * along - x, a.y + dy * along - y);
      const across = ((x - a.x) * dy - (y - a.y) * dx) / length;
      // At a shared corner, the segment that faces the point most squarely knows its side.
      const isTie = Math.abs(gap - least) < 1e-6;
      if (isTie ? Math.abs(across) > Math.abs(side) : gap < least) [least, side] = [gap, across];
    }
    return least * Math.sign(side);
  };
}

/**
 * The rings of the sea within `box`. An extract cuts the coastline into loose pieces, so each
 * cell of a grid takes its side from the nearest piece, and the shore is traced on that grid.
 */
export function traceSea(coast: LatLng[][], box: Box, roads: readonly LatLng[]): LatLng[][] {
  const plane = new Plane(southWest(box));
  const segments = coast
    .flatMap((line) => [...stepsOf(line.map(plane.toXY))])
    .filter(([a, b]) => a.x !== b.x || a.y !== b.y);
  if (segments.length === 0) return [];

  const distance = seawardDistance(segments);
  const flooded = roads.filter((point) => distance(plane.toXY(point)) > 0);
  if (flooded.length > roads.length * MAX_FLOODED_SHARE) return [];

  const size = plane.toXY(northEast(box));
  const cell = Math.max(MIN_CELL_M, Math.max(size.x, size.y) / GRID_CELLS);
  const [columns, rows] = [Math.ceil(size.x / cell) + 1, Math.ceil(size.y / cell) + 1];
  const grid = Array.from({ length: columns * rows }, (_, index) =>
    distance({
      x: ((index % columns) + 0.5) * cell,
      y: (Math.floor(index / columns) + 0.5) * cell,
    }),
  );

  const isOnEdge = (index: number): boolean =>
    index < columns || index >= grid.length - columns || (index + 1) % columns < 2;
  const wetEdgeM = grid.filter((depth, index) => depth > 0 && isOnEdge(index)).length * cell;
  const beyond = wetEdgeM >= OPEN_EDGE_M ? OPEN_SEA_M : 0;
  const toMetres = (cells: number, edge: number): number =>
    cells * cell + (cells <= 0.5 ? -beyond : cells >= edge - 0.5 ? beyond : 0);
  return contours()
    .size([columns, rows])
    .contour(grid, 0)
    .coordinates.flat()
    .map((ring) =>
      ring.map(([x = 0, y = 0]) =>
        plane.toLatLng({ x: toMetres(x, columns), y: toMetres(y, rows) }),
      ),
    );
}
