import type { AreaKind, LineKind } from '@dpr/domain/wire/base-map';
import type { Tags } from './feature.js';

/** Lists `key=value` pairs; a bare key stands for any value. */
function tagged(pairs: string): (tags: Tags) => boolean {
  const wanted = pairs
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split('=') as [string, string?])
    .map(([key, values]) => ({ key, values: values?.split('|') }));
  return (tags) =>
    wanted.some(({ key, values }) => {
      const value = tags[key];
      return value !== undefined && (values?.includes(value) ?? true);
    });
}

function classifier<T>(rules: [T, string][]): (tags: Tags) => T | undefined {
  const tests = rules.map(([result, pairs]) => ({ result, matches: tagged(pairs) }));
  return (tags) => tests.find(({ matches }) => matches(tags))?.result;
}

export const lineKindOf = classifier<LineKind>([
  ['highway', 'highway=motorway|trunk|primary'],
  ['avenue', 'highway=secondary|tertiary|motorway_link|trunk_link|primary_link'],
  ['street', 'highway=residential|unclassified|living_street|road|secondary_link|tertiary_link'],
  ['lane', 'highway=service|pedestrian|track|footway|path|steps'],
  ['rail', 'railway=rail'],
  ['runway', 'aeroway=runway'],
  ['stream', 'waterway=river|stream|canal'],
]);

export const areaKindOf = classifier<AreaKind>([
  ['water', 'natural=water waterway=riverbank|dock landuse=reservoir|basin'],
  ['sand', 'natural=beach|sand'],
  [
    'park',
    `leisure=park|garden|golf_course|pitch|recreation_ground|stadium natural=wood|grassland|wetland
     landuse=grass|forest|recreation_ground|cemetery|meadow|village_green`,
  ],
  ['campus', 'aeroway=aerodrome amenity=hospital|university shop=mall landuse=industrial|port'],
]);

/** How likely a place is to be the one meant, from 0 to 1. */
const baseRankOf = classifier<number>([
  [0.9, 'place=city|town'],
  [0.8, 'place=suburb|borough|quarter|village'],
  [0.7, 'aeroway=aerodrome amenity=bus_station|ferry_terminal railway=station shop=mall'],
  [0.6, 'aeroway=terminal amenity=hospital leisure=stadium place=square natural=beach'],
  [
    0.5,
    `amenity=university|theatre|townhall|marketplace|conference_centre leisure=park
     tourism=museum|attraction|zoo|theme_park place=neighbourhood`,
  ],
  [0.35, 'tourism=hotel|hostel historic place=hamlet|locality|island landuse=recreation_ground'],
  [
    0,
    `amenity=parking|parking_entrance|bicycle_rental|bicycle_parking|atm|taxi|vending_machine
     highway=bus_stop railway=tram_stop|halt|subway_entrance public_transport`,
  ],
  [0.2, 'amenity shop tourism leisure office craft healthcare building landuse man_made club'],
]);

export function placeRankOf(tags: Tags): number | undefined {
  const rank = baseRankOf(tags);
  if (!rank) return rank;
  const famous = tags.wikidata ?? tags.wikipedia;
  return Math.min(1, rank + (famous ? 0.2 : 0) + (tags.iata ? 0.1 : 0));
}

export const isTown = tagged('place=city|town');
export const isDistrict = tagged('place=suburb|borough|quarter|village');
export const isCoastline = tagged('natural=coastline');

export const isRoad = (tags: Tags): boolean =>
  tags.highway !== undefined && lineKindOf(tags) !== undefined;

export const hasAddress = (tags: Tags): boolean =>
  tags['addr:housenumber'] !== undefined && tags['addr:street'] !== undefined;

export const isUseful = (tags: Tags): boolean =>
  hasAddress(tags) ||
  isCoastline(tags) ||
  (lineKindOf(tags) ?? areaKindOf(tags)) !== undefined ||
  (tags.name !== undefined && baseRankOf(tags) !== undefined);

/** Three of these still fit in one label. */
const MAX_NAME_CHARACTERS = 90;
const MAX_ALIASES = 6;
const OTHER_NAME = /^(?:(?:alt|short|official|int|loc|old)_name|name:[a-z]{2})$/;

/** One line of bounded length, or '' for nothing worth showing. */
export function cleanName(text = ''): string {
  const line = text.replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ').trim();
  const name = line.slice(0, MAX_NAME_CHARACTERS).replace(/\p{Cs}/u, '');
  return /[\p{L}\p{N}]/u.test(name) ? name.trim() : '';
}

export function aliasesOf(tags: Tags): string[] {
  const keys = Object.keys(tags).filter((key) => OTHER_NAME.test(key));
  const isTranslation = (key: string): number => Number(key.includes(':') && key !== 'name:en');
  const names = keys
    .sort((one, other) => isTranslation(one) - isTranslation(other))
    .flatMap((key) => tags[key]?.split(';') ?? [])
    .map((name) => cleanName(name))
    .filter((name) => name !== '' && name !== tags.name);
  return [...new Set(names)].slice(0, MAX_ALIASES);
}
