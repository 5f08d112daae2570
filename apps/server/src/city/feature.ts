import type { LatLng } from '@dpr/domain/geo';

export type Tags = Record<string, string>;

/** One OpenStreetMap object, from whichever file format. */
export interface Feature {
  tags: Tags;
  shape: 'point' | 'line' | 'area';
  /** One point, the pieces of a line, or the rings of an area. None is empty. */
  parts: LatLng[][];
}
