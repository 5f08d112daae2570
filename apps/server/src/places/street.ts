import type { LatLng } from '@dpr/domain/geo';
import { decodePath } from '@dpr/domain/wire/base-map';
import { type Box, boxAround, boxHolds, nearestTo } from '../city/geometry.js';
import type { StoredStreet } from '../city/packed-city.js';

export interface House extends LatLng {
  number: number;
  suffix: string;
}

/** The other side of the street is worse than a few doors along this one. */
const OTHER_SIDE_NUMBERS = 6;

/** Keeps its many points packed, and unpacks them only when asked. */
export class Street {
  readonly name: string;
  readonly rank: number;
  /** A point on the street, near its middle. */
  readonly middle: LatLng;
  readonly crossings: readonly number[];
  private readonly box: Box;
  private readonly suffixes: Record<number, string>;
  private readonly numbers: Int32Array;
  private readonly paths: Pick<StoredStreet, 'course' | 'houses' | 'corners'>;

  constructor(stored: StoredStreet) {
    this.name = stored.names[0] ?? '';
    this.rank = stored.rank;
    this.crossings = stored.crossings;
    this.suffixes = stored.suffixes;
    let number = 0;
    this.numbers = new Int32Array(stored.numberSteps.map((step) => (number += step)));
    this.paths = { course: stored.course, houses: stored.houses, corners: stored.corners };
    const extent = decodePath(stored.extent);
    this.middle = extent[0] as LatLng;
    this.box = boxAround(extent);
  }

  isAround(point: LatLng, marginDegrees: number): boolean {
    return boxHolds(this.box, point, marginDegrees);
  }

  pointNear(point: LatLng): LatLng {
    return nearestTo(point, decodePath(this.paths.course)) ?? this.middle;
  }

  corner(index: number): LatLng {
    return decodePath(this.paths.corners)[index] ?? this.middle;
  }

  house(index: number): House {
    const point = decodePath(this.paths.houses)[index] ?? this.middle;
    return { ...point, number: this.numbers[index] ?? 0, suffix: this.suffixes[index] ?? '' };
  }

  houseNear(point: LatLng): House | undefined {
    const doors = decodePath(this.paths.houses);
    const door = nearestTo(point, doors);
    return door && this.house(doors.indexOf(door));
  }

  /** The house with this number, or else the one closest to it in number. */
  findNumber(wanted: number, suffix = ''): { index: number; gap: number } | undefined {
    let [index, least] = [-1, Infinity];
    for (let at = 0; at < this.numbers.length; at++) {
      const gap = Math.abs((this.numbers[at] ?? 0) - wanted);
      const isExact = gap === 0 && this.suffixes[at]?.toLowerCase() === suffix;
      const cost = isExact ? -1 : gap + (gap % 2) * OTHER_SIDE_NUMBERS;
      if (cost < least) [index, least] = [at, cost];
    }
    return index < 0 ? undefined : { index, gap: Math.abs((this.numbers[index] ?? 0) - wanted) };
  }
}
