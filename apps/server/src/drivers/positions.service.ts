import { setTimeout as delay } from 'node:timers/promises';
import { Database, driverStatus, parameter, rides, statement } from '@dpr/db';
import { TRACKED_STATUSES } from '@dpr/domain/ride-states';
import type { Position } from '@dpr/domain/wire/driver';
import type { DriverLocation } from '@dpr/domain/wire/events';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { Events, rideRoom } from '../realtime/events.js';

const WRITE_INTERVAL_MS = 100;

const isTracked = inArray(rides.status, [...TRACKED_STATUSES]);

const writePositions = statement((db) => {
  const moved = db.$with('moved').as(
    db
      .update(driverStatus)
      .set({
        lat: sql`fix.lat`,
        lng: sql`fix.lng`,
        heading: sql`fix.heading`,
        updated_at: parameter('now'),
      })
      .from(
        sql`unnest(${parameter('ids')}::uuid[], ${parameter('lats')}::float8[], ${parameter('lngs')}::float8[],
          ${parameter('headings')}::float8[]) as fix (id, lat, lng, heading)`,
      )
      // Where an off-duty driver goes is not ours to keep.
      .where(sql`driver_id = fix.id and (online or busy)`)
      .returning({
        busy: driverStatus.busy,
        ride_id: driverStatus.last_ride_id,
        lat: driverStatus.lat,
        lng: driverStatus.lng,
        heading: driverStatus.heading,
      }),
  );
  return db
    .with(moved)
    .select({
      ride_id: sql<string>`last_ride_id`,
      lat: moved.lat,
      lng: moved.lng,
      heading: moved.heading,
    })
    .from(moved)
    .where(sql`busy and (select ${isTracked} from ${rides} where id = last_ride_id)`);
});

const selectLastKnown = statement((db) =>
  db
    .select({
      lat: driverStatus.lat,
      lng: driverStatus.lng,
      heading: driverStatus.heading,
      at: driverStatus.updated_at,
    })
    .from(rides)
    .innerJoin(driverStatus, eq(driverStatus.driver_id, rides.driver_id))
    .where(and(eq(rides.id, parameter('id')), isTracked)),
);

/** Gathers the fleet's positions into one write at a time, and passes each on to its ride. */
@Injectable()
export class PositionsService {
  private gathering: { positions: Map<string, Position>; written: Promise<undefined> } | undefined;
  private nextTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: Events,
  ) {}

  /** Resolves once the position is stored, so dispatch is sure to see it. */
  report(driverId: string, position: Position): Promise<undefined> {
    if (!this.gathering) {
      const positions = new Map<string, Position>();
      const written = this.nextTurn.then(() => this.write(positions));
      const rest = (): Promise<void> => delay(WRITE_INTERVAL_MS);
      this.nextTurn = written.then(rest, rest);
      this.gathering = { positions, written };
    }
    this.gathering.positions.set(driverId, position);
    return this.gathering.written;
  }

  async lastKnown(ride_id: string): Promise<DriverLocation | undefined> {
    const [found] = await this.database.use((db) => selectLastKnown(db, { id: ride_id }));
    if (!found) return undefined;
    const age_ms = Math.max(0, this.clock.now() - found.at.getTime());
    return { ...found, ride_id, at: found.at.toISOString(), age_ms };
  }

  private async write(positions: Map<string, Position>): Promise<undefined> {
    this.gathering = undefined;
    const now = new Date(this.clock.now());
    const fixes = [...positions.values()];
    const batch = {
      now,
      ids: [...positions.keys()],
      lats: fixes.map((fix) => fix.lat),
      lngs: fixes.map((fix) => fix.lng),
      headings: fixes.map(({ heading }) => (heading == null || heading < 0 ? null : heading)),
    };
    const onRides = await this.database.transaction((db) => writePositions(db, batch));
    for (const location of onRides) {
      this.events.emit(rideRoom(location.ride_id), 'driver.location', {
        ...location,
        at: now.toISOString(),
        age_ms: 0,
      });
    }
  }
}
