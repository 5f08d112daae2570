import { z } from 'zod';
import type { LatLng } from '../geo.js';

export const BASE_MAP_VERSION = 1;
/** Map coordinates are whole numbers of this many parts to a degree: about a metre each. */
export const UNITS_PER_DEGREE = 100_000;

/** In drawing order, bottom first. */
export const AREA_KINDS = ['sea', 'campus', 'park', 'sand', 'water'] as const;
export const LINE_KINDS = [
  'stream',
  'runway',
  'rail',
  'lane',
  'street',
  'avenue',
  'highway',
] as const;
/** Most prominent first. */
export const LABEL_KINDS = ['town', 'district', 'landmark', 'place'] as const;

const pathSchema = z
  .array(z.int())
  .describe('lat, lng, lat, lng… in 1e-5 degrees; each pair after the first is a step.');

export const baseMapSchema = z.object({
  version: z.literal(BASE_MAP_VERSION),
  attribution: z.string(),
  bounds: pathSchema.describe('The south-west and north-east corners.'),
  areas: z.array(z.object({ kind: z.enum(AREA_KINDS), rings: z.array(pathSchema) })),
  lines: z.array(
    z.object({ kind: z.enum(LINE_KINDS), name: z.string().optional(), path: pathSchema }),
  ),
  labels: z.array(z.object({ kind: z.enum(LABEL_KINDS), name: z.string(), at: pathSchema })),
});

export type BaseMap = z.infer<typeof baseMapSchema>;
export type AreaKind = (typeof AREA_KINDS)[number];
export type LineKind = (typeof LINE_KINDS)[number];
export type LabelKind = (typeof LABEL_KINDS)[number];

export function encodePath(points: readonly LatLng[]): number[] {
  const path: number[] = [];
  let [lastLat, lastLng] = [0, 0];
  for (const point of points) {
    const lat = Math.round(point.lat * UNITS_PER_DEGREE);
    const lng = Math.round(point.lng * UNITS_PER_DEGREE);
    path.push(lat - lastLat, lng - lastLng);
    [lastLat, lastLng] = [lat, lng];
  }
  return path;
}

export function decodePath(path: ArrayLike<number>): LatLng[] {
  const points: LatLng[] = [];
  let [lat, lng] = [0, 0];
  for (let index = 0; index < path.length; index += 2) {
    lat += path[index] ?? 0;
    lng += path[index + 1] ?? 0;
    points.push({ lat: lat / UNITS_PER_DEGREE, lng: lng / UNITS_PER_DEGREE });
  }
  return points;
}
