import { gzipSync } from 'node:zlib';
import type { LatLng } from '@dpr/domain/geo';
import { buildBaseMap } from './build-base-map.js';
import { buildPlaces } from './build-places.js';
import { buildStreets } from './build-streets.js';
import type { Feature } from './feature.js';
import { CityFileError } from './file-error.js';
import { type Box, boxAround, diagonalOf, nearestTo } from './geometry.js';
import { GAZETTEER_VERSION, type GazetteerFile, type PackedCity } from './packed-city.js';
import { cleanName, isRoad } from './tags.js';

const MAX_DIAGONAL_KM = 250;
/** About 500 m, which keeps the shore beside the outermost road on the map. */
const MARGIN_DEGREES = 0.005;
export const CUT_ADVICE = 'Cut out one city first, for example with `osmium extract --bbox`.';

const pack = (value: object): string =>
  gzipSync(JSON.stringify(value), { level: 9 }).toString('base64');

const median = (values: number[]): number =>
  values.sort((one, other) => one - other)[values.length >> 1] ?? 0;

/** The most populous city or town that the data names, or else the heart of its streets. */
function findCenter(features: readonly Feature[], roadPoints: LatLng[]): LatLng {
  const heart = {
    lat: median(roadPoints.map(({ lat }) => lat)),
    lng: median(roadPoints.map(({ lng }) => lng)),
  };
  const population = ({ tags }: Feature): number => Number(tags.population) || 0;
  const marked = (kind: string): LatLng | undefined =>
    features
      .filter(({ tags, shape }) => tags.place === kind && shape === 'point')
      .sort((one, other) => population(other) - population(one))[0]?.parts[0]?.[0];
  const center = marked('city') ?? marked('town') ?? heart;
  const { lat, lng } = nearestTo(center, roadPoints) ?? center;
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

function findBox(roadPoints: LatLng[]): Box {
  const box = boxAround(roadPoints);
  const km = Math.round(diagonalOf(box) / 1000);
  if (km > MAX_DIAGONAL_KM) {
    throw new CityFileError(
      `The streets span ${km} km, and the limit is ${MAX_DIAGONAL_KM} km. ${CUT_ADVICE}`,
    );
  }
  return {
    south: box.south - MARGIN_DEGREES,
    west: box.west - MARGIN_DEGREES,
    north: box.north + MARGIN_DEGREES,
    east: box.east + MARGIN_DEGREES,
  };
}

/** The one pipeline behind the bundled city and every imported one. */
export function buildCity(
  features: readonly Feature[],
  onProgress: (line: string) => void,
): PackedCity {
  const roadPoints = features
    .filter(({ tags, shape }) => shape !== 'point' && isRoad(tags) && cleanName(tags.name))
    .flatMap(({ parts }) => parts.flat());
  if (roadPoints.length === 0) {
    throw new CityFileError('The file holds no named streets. Check the area that it was cut to.');
  }
  const box = findBox(roadPoints);
  const center = findCenter(features, roadPoints);

  onProgress('Indexing streets, addresses and corners');
  const streets = buildStreets(features, center);
  onProgress('Indexing places');
  const places = buildPlaces(features, streets, center);
  onProgress('Drawing the base map');
  const baseMap = buildBaseMap(features, places, box);

  const gazetteer: GazetteerFile = { version: GAZETTEER_VERSION, streets, places };
  const addresses = streets.reduce((sum, street) => sum + street.numberSteps.length, 0);
  return {
    center,
    gazetteer: pack(gazetteer),
    baseMap: pack(baseMap),
    counts: { streets: streets.length, addresses, places: places.length },
  };
}
