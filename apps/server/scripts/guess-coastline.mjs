// The Montevideo tiles have no coastline, so one is drawn a little outside all that is mapped.
import { contours } from 'd3-contour';
import Flatbush from 'flatbush';
import { boxAround, northEast, Plane, sampleAlong, southWest } from '../dist/city/geometry.js';

const CELL_M = 25;
/** Gaps narrower than twice this are land; the harbour is wider. */
const BRIDGED_M = 260;
/** How far the shore lies beyond the last road or beach. */
const SHORE_M = 30;
const MARGIN_M = 1500;
/** North of this lies farmland, however few its roads. The bay ends at -34.868. */
const INLAND_LAT = -34.86;

/** Footpaths are left out: they run along the breakwaters, which would close the harbour. */
const isOnLand = ({ tags }) =>
  tags.place !== 'islet' &&
  (tags.highway
    ? !['footway', 'path'].includes(tags.highway) && !tags.man_made
    : (tags.landuse ?? tags.leisure ?? tags.natural ?? tags.building));

function distanceTo(points) {
  const index = new Flatbush(points.length);
  for (const { x, y } of points) index.add(x, y);
  index.finish();
  return ({ x, y }, limit) => {
    const nearest = points[index.neighbors(x, y, 1, limit)[0]];
    return nearest ? Math.hypot(nearest.x - x, nearest.y - y) : limit;
  };
}

export function guessCoastline(features) {
  const marks = features
    .filter((feature) => feature.shape !== 'point' && isOnLand(feature))
    .flatMap(({ parts }) => parts.flatMap((line) => [...line, ...sampleAlong(line, CELL_M)]));
  const box = boxAround(marks);
  const plane = new Plane(southWest(box));
  const size = plane.toXY(northEast(box));
  const [columns, rows] = [size.x, size.y].map((side) => Math.ceil((side + 2 * MARGIN_M) / CELL_M));
  const toXY = (column, row) => ({ x: column * CELL_M - MARGIN_M, y: row * CELL_M - MARGIN_M });
  const middleOf = (cell) => toXY((cell % columns) + 0.5, Math.floor(cell / columns) + 0.5);

  // Flood from the south with a ball too wide to pass between roads...
  const toLand = distanceTo(marks.map(plane.toXY));
  const flooded = new Set([0]);
  const rim = [];
  for (const cell of flooded) {
    const middle = middleOf(cell);
    if (toLand(middle, BRIDGED_M) < BRIDGED_M || isInland(plane.toLatLng(middle))) {
      rim.push(middle);
      continue;
    }
    if (cell % columns > 0) flooded.add(cell - 1);
    if (cell % columns < columns - 1) flooded.add(cell + 1);
    if (cell >= columns) flooded.add(cell - columns);
    flooded.add(cell + columns);
  }

  // ...and the sea is all that the ball touched.
  const toRim = distanceTo(rim);
  const depths = Array.from({ length: columns * rows }, (_, cell) =>
    flooded.has(cell) ? 0 : toRim(middleOf(cell), BRIDGED_M),
  );
  return contours()
    .size([columns, rows])
    .contour(depths, BRIDGED_M - SHORE_M)
    .coordinates.flat()
    .map((ring) => ({
      tags: { natural: 'coastline' },
      shape: 'line',
      parts: [ring.map(([column, row]) => plane.toLatLng(toXY(column, row))).reverse()],
    }));
}

function isInland({ lat }) {
  return lat > INLAND_LAT;
}
