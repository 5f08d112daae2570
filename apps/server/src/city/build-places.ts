import { distanceBetween, type LatLng } from '@dpr/domain/geo';
import { decodePath } from '@dpr/domain/wire/base-map';
import Flatbush from 'flatbush';
import { nameKey } from '../places/words.js';
import { STREET_RANK } from './build-streets.js';
import type { Feature, Tags } from './feature.js';
import { addTo, boxAround, boxHolds, middleOf, Plane } from './geometry.js';
import type { StoredPlace, StoredStreet } from './packed-city.js';
import { aliasesOf, cleanName, isDistrict, isRoad, isTown, placeRankOf } from './tags.js';

const NEAR_STREET_M = 120;
/** Two places of one name within this distance are one place mapped twice. */
const SAME_PLACE_M = 150;
const SAME_AIRPORT_M = 3000;

type StreetFinder = (point: LatLng) => string | undefined;

function streetFinder(streets: readonly StoredStreet[], plane: Plane): StreetFinder {
  const drivable = streets.filter(({ rank }) => rank >= STREET_RANK);
  const samples = drivable.flatMap(({ names, course }) =>
    decodePath(course).map((point) => ({ name: names[0], ...plane.toXY(point) })),
  );
  if (samples.length === 0) return () => undefined;
  const index = new Flatbush(samples.length);
  for (const { x, y } of samples) index.add(x, y);
  index.finish();
  return (point) => {
    const { x, y } = plane.toXY(point);
    return samples[index.neighbors(x, y, 1, NEAR_STREET_M)[0] ?? -1]?.name;
  };
}

function addressOf(tags: Tags): string | undefined {
  const number = tags['addr:housenumber']?.split(/[,;]/)[0] ?? '';
  return tags['addr:street'] && cleanName(`${tags['addr:street']} ${number}`);
}

/** A taxi goes to an airport's terminal, not to the middle of its runways. */
function entranceOf({ tags, parts }: Feature, terminals: readonly Feature[]): LatLng {
  if (tags.aeroway !== 'aerodrome') return middleOf(parts.flat());
  const grounds = boxAround(parts.flat());
  const doors = terminals.map((terminal) => middleOf(terminal.parts.flat()));
  return doors.find((door) => boxHolds(grounds, door)) ?? middleOf(parts.flat());
}

/** Best ranked first. */
export function buildPlaces(
  features: readonly Feature[],
  streets: readonly StoredStreet[],
  center: LatLng,
): StoredPlace[] {
  const nearestStreet = streetFinder(streets, new Plane(center));
  const terminals = features.filter(({ tags }) => tags.aeroway === 'terminal');
  const ranked = features
    .flatMap((feature) => {
      const rank = isRoad(feature.tags) ? undefined : placeRankOf(feature.tags);
      const name = cleanName(feature.tags.name);
      return rank === undefined || !name ? [] : [{ feature, name, rank }];
    })
    .sort((one, other) => other.rank - one.rank);

  const taken = new Map<string, (LatLng & { reach: number })[]>();
  return ranked.flatMap(({ feature, name, rank }): StoredPlace[] => {
    const { tags } = feature;
    const point = entranceOf(feature, terminals);
    const key = nameKey(name);
    if (taken.get(key)?.some((twin) => distanceBetween(twin, point) < twin.reach)) return [];
    const reach = tags.aeroway === 'aerodrome' ? SAME_AIRPORT_M : SAME_PLACE_M;
    addTo(taken, key, { ...point, reach });

    const area = isTown(tags) ? 'town' : isDistrict(tags) ? 'district' : undefined;
    const isLarge = tags.place !== undefined || tags.aeroway !== undefined;
    return [
      {
        names: [name, ...aliasesOf(tags)],
        lat: Number(point.lat.toFixed(5)),
        lng: Number(point.lng.toFixed(5)),
        rank: Number(rank.toFixed(2)),
        address: isLarge ? undefined : addressOf(tags) || nearestStreet(point),
        area,
        standsAlone: area === 'town' || tags.aeroway !== undefined || undefined,
      },
    ];
  });
}
