import {
  BANDS_PER_DEGREE,
  driverStatus,
  offers,
  parameter,
  statement,
  vehicles,
  type Connection,
} from '@dpr/db';
import { EARTH_RADIUS_M, radians } from '@dpr/domain/geo';
import { sql, type SQL } from 'drizzle-orm';
import type { RideRow } from '../rides/ride-record.js';

const POSITION_LIFETIME_MS = 60_000;
const MAX_PICKUP_M = 10_000;
/** In a large fleet someone is usually close, and a small circle is far cheaper to search. */
const SEARCH_RADII_M = [600, 2500, MAX_PICKUP_M];
const METRES_PER_DEGREE = radians(EARTH_RADIUS_M);

const lat = sql`${parameter('lat')}::float8`;
const lng = sql`${parameter('lng')}::float8`;

const distance = sql<number>`2 * ${sql.raw(String(EARTH_RADIUS_M))}::float8 * asin(sqrt(least(1,
  sin(radians(lat - ${lat}) / 2) ^ 2 + cos(radians(lat)) * cos(radians(${lat})) * sin(radians(lng - ${lng}) / 2) ^ 2)))`;

// Scalar subqueries stay probes of an index, whatever the planner believes of the tables' sizes.
const has = (rows: SQL): SQL => sql`(select true from ${rows} limit 1) is not null`;

const isCandidate = sql`lat_band between ${parameter('south')} and ${parameter('north')}
  and abs(lng - ${lng}) not between ${parameter('lng_span')} and 360 - ${parameter('lng_span')}::float8
  and online and not busy and updated_at >= ${parameter('fresh_since')}
  and ${distance} <= ${parameter('radius')}
  and ${has(sql`${vehicles} where driver_id = driver_status.driver_id and active`)}
  and driver_id <> all(${parameter('asked')})`;

const holdsOffer = has(
  sql`${offers} where driver_id = driver_status.driver_id and status = 'pending'`,
);

// The lock orders this against the driver going offline or accepting another ride.
const selectNearestFree = statement((db) =>
  db
    .select({ driver_id: driverStatus.driver_id, distance })
    .from(driverStatus)
    .where(sql`${isCandidate} and not ${holdsOffer}`)
    .orderBy(distance)
    .limit(1)
    .for('no key update'),
);

const selectAny = statement((db) =>
  db.select({ driver_id: driverStatus.driver_id }).from(driverStatus).where(isCandidate).limit(1),
);

export interface Search {
  ride: Pick<RideRow, 'origin_lat' | 'origin_lng'>;
  /** Drivers who have had this ride's offer. */
  asked: string[];
  now: Date;
}

export interface Candidate {
  driver_id: string;
  distance: number;
}

function within(radius: number, { ride, asked, now }: Search): object {
  const latSpan = radius / METRES_PER_DEGREE;
  const furthestLat = Math.min(90, Math.abs(ride.origin_lat) + latSpan);
  return {
    lat: ride.origin_lat,
    lng: ride.origin_lng,
    south: Math.floor((ride.origin_lat - latSpan) * BANDS_PER_DEGREE),
    north: Math.floor((ride.origin_lat + latSpan) * BANDS_PER_DEGREE),
    lng_span: Math.min(360, latSpan / Math.cos(radians(furthestLat))),
    fresh_since: new Date(now.getTime() - POSITION_LIFETIME_MS),
    radius,
    asked,
  };
}

/** The nearest candidate who holds no other offer. */
export async function nearestFreeCandidate(
  db: Connection,
  search: Search,
): Promise<Candidate | undefined> {
  for (const radius of SEARCH_RADII_M) {
    const [candidate] = await selectNearestFree(db, within(radius, search));
    if (candidate) return candidate;
  }
  return undefined;
}

/** Counts those who are holding another ride's offer too. */
export async function anyCandidate(db: Connection, search: Search): Promise<boolean> {
  return (await selectAny(db, within(MAX_PICKUP_M, search))).length > 0;
}
