import { distanceBetween, type LatLng } from '@dpr/domain/geo';
import { isOutsideZone } from '@dpr/domain/geozone';
import type { Geozone } from '@dpr/domain/wire/area';
import type { Trip } from '@dpr/domain/wire/trip';
import { i18n } from '@/i18n';
import {
  changeWaypoint,
  findWaypoint,
  ORIGIN_KEY,
  useDraft,
  type Draft,
  type Waypoint,
} from '@/stores/draft';
import { locate } from '@/stores/location';
import { placesNear } from './queries';

/** A pin moved less than this is a finer position for the same place, and keeps its name. */
const SAME_PLACE_M = 150;

/** The user's own choice, or else the polygon's suggestion. */
export const countsAsOutside = ({ place, zoneChoice }: Waypoint, zone: Geozone | null): boolean =>
  zoneChoice ?? (place !== null && isOutsideZone(place, zone));

/** Null until the origin and every stop have coordinates. */
export function tripOf({ origin, stops }: Draft, zone: Geozone | null): Trip | null {
  const placed = stops.flatMap((stop) =>
    stop.place ? [{ ...stop.place, outside_zone: countsAsOutside(stop, zone) }] : [],
  );
  return origin.place && placed.length === stops.length
    ? { origin: origin.place, stops: placed }
    : null;
}

export function movePin(key: string, point: LatLng): void {
  const { place, namedAt } = findWaypoint(useDraft.getState(), key) ?? {};
  if (place && namedAt && distanceBetween(namedAt, point) < SAME_PLACE_M) {
    changeWaypoint(key, { place: { ...place, ...point }, fromGps: false });
  } else {
    void dropPin(key, point, false);
  }
}

/** Resolves to whether the position was found. An origin set in the meantime is left alone. */
export async function startFromHere(): Promise<boolean> {
  const before = useDraft.getState().origin;
  const point = await locate();
  if (point && useDraft.getState().origin === before) void dropPin(ORIGIN_KEY, point, true);
  return point !== null;
}

/** The pin goes by its coordinates until the nearest address is known. */
async function dropPin(key: string, point: LatLng, fromGps: boolean): Promise<void> {
  const label = i18n.t('builder.pinned', { lat: point.lat.toFixed(5), lng: point.lng.toFixed(5) });
  const place = { ...point, label };
  changeWaypoint(key, { place, namedAt: null, fromGps });
  const [nearest] = await placesNear(point).catch(() => []);
  if (nearest && findWaypoint(useDraft.getState(), key)?.place === place) {
    changeWaypoint(key, { place: { ...point, label: nearest.label } });
  }
}
