import type { LatLng } from '@dpr/domain/geo';

/** A city ready to store, as plain JSON. */
export interface PackedCity {
  center: LatLng;
  /** Base64 of a gzipped `GazetteerFile`. */
  gazetteer: string;
  /** Base64 of a gzipped `BaseMap`. */
  baseMap: string;
  counts: { streets: number; addresses: number; places: number };
}

export const GAZETTEER_VERSION = 1;

/** Points as `encodePath` writes them. */
type Path = string;

export interface StoredStreet {
  /** The name to show, then other names that find it. */
  names: string[];
  /** How likely it is to be the one meant, from 0 to 1. */
  rank: number;
  /** A point on the street near its middle, then the two corners of the box that holds it all. */
  extent: Path;
  /** Points spread along the street. */
  course: Path;
  /** House numbers in rising order, each as its step from the one before. */
  numberSteps: number[];
  /** What follows a number ("bis", "A"), by the house's index. */
  suffixes: Record<number, string>;
  houses: Path;
  /** The index of the street met at each of `corners`. */
  crossings: number[];
  corners: Path;
}

export interface StoredPlace extends LatLng {
  names: string[];
  rank: number;
  /** Street and number, or the nearest street. */
  address?: string;
  /** Set when the place lends its name to the addresses around it. */
  area?: 'town' | 'district';
  /** Set when the place lies in no district, as a town or an airport does not. */
  standsAlone?: true;
}

/** Operators' databases hold this format: raise the version on any change, and read the old. */
export interface GazetteerFile {
  version: typeof GAZETTEER_VERSION;
  streets: StoredStreet[];
  places: StoredPlace[];
}
