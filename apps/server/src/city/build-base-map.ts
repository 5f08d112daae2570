import type { LatLng } from '@dpr/domain/geo';
import {
  type AreaKind,
  BASE_MAP_VERSION,
  type BaseMap,
  encodePath,
  type LabelKind,
  type LineKind,
} from '@dpr/domain/wire/base-map';
import type { Feature } from './feature.js';
import { addTo, type Box, boxAround, diagonalOf, joinLines, simplifyLine } from './geometry.js';
import type { StoredPlace } from './packed-city.js';
import { traceSea } from './sea.js';
import { areaKindOf, cleanName, isCoastline, isRoad, lineKindOf } from './tags.js';

const TOLERANCE_M = 1.5;
const MIN_AREA_DIAGONAL_M = 45;
const THROUGH_ROADS: LineKind[] = ['street', 'avenue', 'highway'];
const AIRPORT_RANK = 0.8;
const LANDMARK_RANK = 0.7;
const PLACE_RANK = 0.35;

const pack = (line: LatLng[]): string => encodePath(simplifyLine(line, TOLERANCE_M));

function isDrawn({ tags, shape }: Feature, kind: LineKind): boolean {
  if (shape === 'point' || tags.area === 'yes') return false;
  if (tags.tunnel === 'yes' && !THROUGH_ROADS.includes(kind)) return false;
  if (kind === 'rail') return !tags.service;
  // Pavements, driveways and parking aisles would double the map's size and only clutter it.
  return (
    kind !== 'lane' || tags.name !== undefined || (tags.highway === 'service' && !tags.service)
  );
}

function buildLines(features: readonly Feature[]): BaseMap['lines'] {
  const groups = new Map<string, LatLng[][]>();
  for (const feature of features) {
    const kind = lineKindOf(feature.tags);
    if (!kind || !isDrawn(feature, kind)) continue;
    const name = isRoad(feature.tags) ? cleanName(feature.tags.name) : '';
    for (const part of feature.parts) addTo(groups, `${kind}\n${name}`, part);
  }
  return [...groups].flatMap(([key, parts]) => {
    const [kind, name] = key.split('\n') as [LineKind, string];
    return joinLines(parts).map((line) => ({ kind, name: name || undefined, path: pack(line) }));
  });
}

function buildAreas(features: readonly Feature[], box: Box): BaseMap['areas'] {
  const area = (kind: AreaKind, rings: LatLng[][]): BaseMap['areas'] => {
    const visible = rings.filter((ring) => diagonalOf(boxAround(ring)) >= MIN_AREA_DIAGONAL_M);
    return visible.length > 0 ? [{ kind, rings: visible.map(pack) }] : [];
  };
  const coast = features.filter(({ tags }) => isCoastline(tags)).flatMap(({ parts }) => parts);
  const roads = features
    .filter(({ tags }) => isRoad(tags))
    .flatMap(({ parts }) => parts[0]?.slice(0, 1) ?? []);
  return [
    ...area('sea', traceSea(coast, box, roads)),
    ...features.flatMap(({ tags, shape, parts }) => {
      const kind = areaKindOf(tags);
      return kind && shape === 'area' ? area(kind, parts) : [];
    }),
  ];
}

function labelKindOf({ area, rank, standsAlone }: StoredPlace): LabelKind | undefined {
  if (area) return area;
  // A city's airport is as large as a district, and is looked for from as far away.
  if (standsAlone && rank >= AIRPORT_RANK) return 'district';
  if (rank >= LANDMARK_RANK) return 'landmark';
  return rank >= PLACE_RANK ? 'place' : undefined;
}

export function buildBaseMap(
  features: readonly Feature[],
  places: readonly StoredPlace[],
  box: Box,
): BaseMap {
  return {
    version: BASE_MAP_VERSION,
    attribution: '© OpenStreetMap contributors',
    areas: buildAreas(features, box),
    lines: buildLines(features),
    labels: places.flatMap((place) => {
      const kind = labelKindOf(place);
      return kind ? [{ kind, name: place.names[0] ?? '', at: encodePath([place]) }] : [];
    }),
  };
}
