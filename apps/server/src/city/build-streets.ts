import { distanceBetween, type LatLng } from '@dpr/domain/geo';
import { encodePath, type LineKind } from '@dpr/domain/wire/base-map';
import { nameKey } from '../places/words.js';
import type { Feature } from './feature.js';
import {
  addTo,
  boxAround,
  middleOf,
  nearestTo,
  northEast,
  Plane,
  pointKey,
  sampleAlong,
  southWest,
} from './geometry.js';
import type { StoredStreet } from './packed-city.js';
import { aliasesOf, cleanName, hasAddress, isRoad, lineKindOf } from './tags.js';

const COURSE_SPACING_M = 30;
/** Pieces of one name in touching cells of this size are one street; the rest are namesakes. */
const CELL_M = 500;
/** A divided avenue meets a side street twice, which is still one corner. */
const SAME_CORNER_M = 150;
export const STREET_RANK = 0.4;
const ROAD_RANKS: Partial<Record<LineKind, number>> = {
  highway: 0.6,
  avenue: 0.55,
  street: STREET_RANK,
};
const MINOR_RANK = 0.15;
/** A street of this length gets the whole of `LENGTH_RANK`. */
const LONG_STREET_M = 4000;
const LENGTH_RANK = 0.2;

interface Road {
  name: string;
  feature: Feature;
  points: LatLng[];
}

interface House {
  name: string;
  number: number;
  suffix: string;
  points: [LatLng];
}

type Piece = Road | House;
const isRoadPiece = (piece: Piece): piece is Road => 'feature' in piece;
const isHouse = (piece: Piece): piece is House => 'number' in piece;

/** One door may carry several numbers: "1319,1321", "12-14", "7 A". */
function housesOf({ tags, parts }: Feature): House[] {
  const name = cleanName(tags['addr:street']);
  const points: [LatLng] = [middleOf(parts.flat())];
  return (tags['addr:housenumber'] ?? '').split(/[,;-]/).flatMap((text) => {
    const [, digits, suffix = ''] =
      /^\s*(\d{1,6})(?!\d)\s*(\p{L}{1,3}(?!\p{L}))?/u.exec(text) ?? [];
    return digits ? [{ name, number: Number(digits), suffix, points }] : [];
  });
}

function piecesOf(feature: Feature): Piece[] {
  const { tags, shape, parts } = feature;
  if (shape === 'point' || !isRoad(tags)) return hasAddress(tags) ? housesOf(feature) : [];
  const points = parts.flatMap((line) => sampleAlong(line, COURSE_SPACING_M));
  return [{ name: cleanName(tags.name), feature, points }];
}

function splitNamesakes(pieces: Piece[], plane: Plane): Piece[][] {
  const ROW = 1e6;
  const cellsOf = ({ points }: Piece): number[] =>
    points.map(plane.toXY).map(({ x, y }) => Math.round(y / CELL_M) * ROW + Math.round(x / CELL_M));
  const cells = new Map<number, Piece[]>();
  for (const piece of pieces) for (const cell of new Set(cellsOf(piece))) addTo(cells, cell, piece);

  const unplaced = new Set(pieces);
  const streets: Piece[][] = [];
  for (const first of unplaced) {
    const street: Piece[] = [];
    const reached = new Set(cellsOf(first));
    for (const cell of reached) {
      for (const piece of cells.get(cell) ?? []) {
        if (!unplaced.delete(piece)) continue;
        street.push(piece);
        for (const own of cellsOf(piece)) reached.add(own);
      }
      for (const row of [cell - ROW, cell, cell + ROW]) {
        for (const near of [row - 1, row, row + 1]) if (cells.has(near)) reached.add(near);
      }
    }
    streets.push(street);
  }
  return streets;
}

interface Corner extends LatLng {
  crossing: number;
}

function findCorners(streets: Piece[][]): Map<number, Corner[]> {
  const corners = new Map<number, Corner[]>();
  const note = (street: number, crossing: number, point: LatLng): void => {
    const isKnown = corners
      .get(street)
      ?.some((old) => old.crossing === crossing && distanceBetween(old, point) < SAME_CORNER_M);
    if (!isKnown) addTo(corners, street, { ...point, crossing });
  };

  const passing = new Map<string, number[]>();
  streets.forEach((pieces, street) => {
    for (const point of pieces.filter(isRoadPiece).flatMap((road) => road.feature.parts.flat())) {
      const earlier = passing.get(pointKey(point)) ?? [];
      if (earlier.includes(street)) continue;
      for (const other of earlier) {
        note(street, other, point);
        note(other, street, point);
      }
      addTo(passing, pointKey(point), street);
    }
  });
  return corners;
}

function storeStreet(pieces: Piece[], corners: Corner[]): StoredStreet {
  const roads = pieces.filter(isRoadPiece);
  const doors = new Map(
    pieces.filter(isHouse).map((house) => [house.number + house.suffix, house]),
  );
  const houses = [...doors.values()].sort(
    (one, other) => one.number - other.number || one.suffix.localeCompare(other.suffix),
  );
  // The road's own spelling is better kept than that of its addresses.
  const source = roads.length > 0 ? roads : houses;
  const course = source.flatMap((piece): LatLng[] => piece.points);
  const classRank = roads.reduce(
    (best, { feature }) => Math.max(best, ROAD_RANKS[lineKindOf(feature.tags) ?? 'lane'] ?? 0),
    MINOR_RANK,
  );
  const lengthShare = Math.min(1, (course.length * COURSE_SPACING_M) / LONG_STREET_M);
  const middle = nearestTo(middleOf(course), course) ?? middleOf(course);
  const box = boxAround(pieces.flatMap((piece): LatLng[] => piece.points));
  const aliases = roads.flatMap(({ feature }) => aliasesOf(feature.tags));

  return {
    names: [...new Set([...source.slice(0, 1).map(({ name }) => name), ...aliases])],
    rank: Number((classRank + lengthShare * LENGTH_RANK).toFixed(2)),
    extent: encodePath([middle, southWest(box), northEast(box)]),
    course: encodePath(course),
    numberSteps: houses.map(({ number }, index) => number - (houses[index - 1]?.number ?? 0)),
    suffixes: Object.fromEntries(
      houses.flatMap(({ suffix }, index) => (suffix ? [[index, suffix]] : [])),
    ),
    houses: encodePath(houses.map(({ points }) => points[0])),
    crossings: corners.map(({ crossing }) => crossing),
    corners: encodePath(corners),
  };
}

export function buildStreets(features: readonly Feature[], center: LatLng): StoredStreet[] {
  const byName = new Map<string, Piece[]>();
  for (const feature of features) {
    for (const piece of piecesOf(feature)) {
      if (piece.name) addTo(byName, nameKey(piece.name), piece);
    }
  }
  const plane = new Plane(center);
  const streets = [...byName.values()].flatMap((pieces) => splitNamesakes(pieces, plane));
  const corners = findCorners(streets);
  return streets.map((pieces, index) => storeStreet(pieces, corners.get(index) ?? []));
}
