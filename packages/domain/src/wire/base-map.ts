import polyline from 'google-polyline';
import { z } from 'zod';
import type { LatLng } from '../geo.js';

export const BASE_MAP_VERSION = 1;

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

const pathSchema = z.string().describe('An encoded polyline, with five decimal places.');

export const baseMapSchema = z.object({
  version: z.literal(BASE_MAP_VERSION),
  attribution: z.string(),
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

export const encodePath = (points: readonly LatLng[]): string =>
  polyline.encode(points.map(({ lat, lng }) => [lat, lng]));

export const decodePath = (path: string): LatLng[] =>
  polyline.decode(path).map(([lat, lng]) => ({ lat, lng }));
