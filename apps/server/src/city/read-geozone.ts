import { readFile } from 'node:fs/promises';
import type { LatLng } from '@dpr/domain/geo';
import type { Geozone } from '@dpr/domain/wire/area';
import { z } from 'zod';
import { checkFile, CityFileError } from './file-error.js';
import { boxAround, boxHolds } from './geometry.js';

/** Every app downloads the geozone. */
export const MAX_GEOZONE_FILE_MB = 2;
/** A zone within this many degrees of the city's centre belongs to that city. */
const NEAR_DEGREES = 1;
const MAX_NESTING = 10;

const ringSchema = z
  .array(z.array(z.number('a coordinate must be a number')).min(2, 'a position is [lng, lat]'))
  .min(4, 'a ring needs at least four positions')
  .refine((ring) => String(ring[0]) === String(ring.at(-1)), 'a ring must end where it starts');
const polygonSchema = z.array(ringSchema).min(1, 'a polygon needs a ring');
type Polygon = z.infer<typeof polygonSchema>;

const objectSchema = z.object({
  type: z.string(),
  features: z.array(z.unknown()).optional(),
  geometries: z.array(z.unknown()).optional(),
  geometry: z.unknown().optional(),
  coordinates: z.unknown().optional(),
});

function parseCoordinates<T>(schema: z.ZodType<T>, coordinates: unknown): T {
  const { data, error } = schema.safeParse(coordinates);
  if (!error) return data;
  const [issue] = error.issues;
  const where = issue?.path.map((step) => `[${String(step)}]`).join('');
  throw new CityFileError(`A polygon is malformed at coordinates${where}: ${issue?.message}.`);
}

/** Points and lines, such as the pins of a drawing tool, are passed over. */
function polygonsIn(value: unknown, depth = 1): Polygon[] {
  if (depth > MAX_NESTING)
    throw new CityFileError(`The features are nested more than ${MAX_NESTING} deep.`);
  const object = objectSchema.safeParse(value).data;
  if (!object) return [];
  if (object.type === 'Polygon') return [parseCoordinates(polygonSchema, object.coordinates)];
  if (object.type === 'MultiPolygon') {
    return parseCoordinates(z.array(polygonSchema), object.coordinates);
  }
  return (object.features ?? object.geometries ?? [object.geometry]).flatMap((part) =>
    polygonsIn(part, depth + 1),
  );
}

function checkPositions(polygons: Polygon[], center?: LatLng): void {
  const points = polygons.flat(2).map(([lng = 0, lat = 0]) => ({ lat, lng }));
  const projected = points.find(({ lat, lng }) => Math.abs(lat) > 180 || Math.abs(lng) > 180);
  if (projected) {
    throw new CityFileError(
      `The position [${projected.lng}, ${projected.lat}] is not in degrees. ` +
        'Export the zone in WGS 84 (EPSG:4326).',
    );
  }
  const box = boxAround(points);
  const fitsOnlySwapped =
    center &&
    !boxHolds(box, center, NEAR_DEGREES) &&
    boxHolds(box, { lat: center.lng, lng: center.lat }, NEAR_DEGREES);
  if (fitsOnlySwapped || box.south < -90 || box.north > 90) {
    throw new CityFileError('The coordinates look swapped. GeoJSON writes [longitude, latitude].');
  }
}

function parseJson(file: string, bytes: Buffer): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch (error) {
    const cause = (error as Error).message.replace(/[\p{Cc}\uFFFD]/gu, '?');
    throw new CityFileError(`${file} is not GeoJSON in UTF-8, or is cut off: ${cause}`);
  }
}

/** Given the city's `center`, it also notices swapped coordinates that are still in range. */
export async function readGeozone(file: string, center?: LatLng): Promise<Geozone> {
  await checkFile(file, MAX_GEOZONE_FILE_MB, 'Simplify the outline, for example with mapshaper.');
  const polygons = polygonsIn(parseJson(file, await readFile(file)));
  const [first] = polygons;
  if (!first) {
    throw new CityFileError(
      `${file} holds no polygon. Give a GeoJSON Polygon or MultiPolygon, or features of them.`,
    );
  }
  checkPositions(polygons, center);
  return polygons.length === 1
    ? { type: 'Polygon', coordinates: first }
    : { type: 'MultiPolygon', coordinates: polygons };
}
