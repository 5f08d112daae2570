import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { LatLng } from './geo.js';
import type { Geozone } from './wire/area.js';

/** A point on the border is inside, and with no geozone nothing is outside. */
export function isOutsideZone(point: LatLng, geozone: Geozone | null): boolean {
  return geozone !== null && !booleanPointInPolygon([point.lng, point.lat], geozone);
}
