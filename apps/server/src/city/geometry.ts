import { distanceBetween, EARTH_RADIUS_M, type LatLng, radians } from '@dpr/domain/geo';
import simplify from 'simplify-js';

export const METRES_PER_DEGREE = radians(1) * EARTH_RADIUS_M;

export interface Box {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface XY {
  x: number;
  y: number;
}

/** Metres east and north of an origin: true enough across one city. */
export class Plane {
  private readonly metresPerLng: number;

  constructor(private readonly origin: LatLng) {
    this.metresPerLng = METRES_PER_DEGREE * Math.cos(radians(origin.lat));
  }

  toXY = ({ lat, lng }: LatLng): XY => ({
    x: (lng - this.origin.lng) * this.metresPerLng,
    y: (lat - this.origin.lat) * METRES_PER_DEGREE,
  });

  toLatLng = ({ x, y }: XY): LatLng => ({
    lat: this.origin.lat + y / METRES_PER_DEGREE,
    lng: this.origin.lng + x / this.metresPerLng,
  });
}

export function boxAround(points: Iterable<LatLng>): Box {
  const box = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lng } of points) {
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
    box.west = Math.min(box.west, lng);
    box.east = Math.max(box.east, lng);
  }
  return box;
}

export const southWest = (box: Box): LatLng => ({ lat: box.south, lng: box.west });
export const northEast = (box: Box): LatLng => ({ lat: box.north, lng: box.east });
export const diagonalOf = (box: Box): number => distanceBetween(southWest(box), northEast(box));

export const boxHolds = (box: Box, { lat, lng }: LatLng, marginDegrees = 0): boolean =>
  Math.max(box.south - lat, lat - box.north, box.west - lng, lng - box.east) <= marginDegrees;

export function middleOf(points: Iterable<LatLng>): LatLng {
  const box = boxAround(points);
  return { lat: (box.south + box.north) / 2, lng: (box.west + box.east) / 2 };
}

export function nearestTo<T extends LatLng>(point: LatLng, among: Iterable<T>): T | undefined {
  const lngScale = Math.cos(radians(point.lat));
  let nearest: T | undefined;
  let least = Infinity;
  for (const other of among) {
    const gap = (other.lat - point.lat) ** 2 + ((other.lng - point.lng) * lngScale) ** 2;
    if (gap < least) [nearest, least] = [other, gap];
  }
  return nearest;
}

export function* stepsOf<T>(line: readonly T[]): Generator<[from: T, to: T]> {
  let from: T | undefined;
  for (const to of line) {
    if (from !== undefined) yield [from, to];
    from = to;
  }
}

/** Points spread along a line, the first of them half a spacing from its start. */
export function sampleAlong(line: readonly LatLng[], spacingM: number): LatLng[] {
  const samples: LatLng[] = [];
  let ahead = spacingM / 2;
  for (const [from, to] of stepsOf(line)) {
    const length = distanceBetween(from, to);
    for (; ahead < length; ahead += spacingM) {
      const share = ahead / length;
      samples.push({
        lat: from.lat + (to.lat - from.lat) * share,
        lng: from.lng + (to.lng - from.lng) * share,
      });
    }
    ahead -= length;
  }
  return samples.length > 0 ? samples : [middleOf(line)];
}

export function simplifyLine(line: readonly LatLng[], toleranceM: number): LatLng[] {
  const plane = new Plane(middleOf(line));
  return simplify(line.map(plane.toXY), toleranceM, true).map(plane.toLatLng);
}

export const pointKey = ({ lat, lng }: LatLng): string =>
  `${Math.round(lat * 1e6)},${Math.round(lng * 1e6)}`;

export function addTo<K, V>(groups: Map<K, V[]>, key: K, value: V): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** Joins lines that meet end to end, in either direction. */
export function joinLines(lines: readonly LatLng[][]): LatLng[][] {
  const endKey = (line: LatLng[], end: 0 | -1): string => pointKey(line.at(end) as LatLng);
  const meeting = new Map<string, LatLng[][]>();
  for (const line of lines) {
    addTo(meeting, endKey(line, 0), line);
    addTo(meeting, endKey(line, -1), line);
  }

  const unused = new Set(lines);
  const extend = (chain: LatLng[]): LatLng[] => {
    for (;;) {
      const end = endKey(chain, -1);
      const next = meeting.get(end)?.find((line) => unused.has(line));
      if (!next || end === endKey(chain, 0)) return chain;
      unused.delete(next);
      chain.push(...(endKey(next, 0) === end ? next : next.toReversed()).slice(1));
    }
  };

  const chains: LatLng[][] = [];
  for (const line of unused) {
    unused.delete(line);
    chains.push(extend(extend([...line]).reverse()).reverse());
  }
  return chains;
}
