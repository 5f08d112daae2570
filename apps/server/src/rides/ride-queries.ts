import { Database, driverStatus, parameter, rides, statement, type Connection } from '@dpr/db';
import { isFinished, occupiesDriver } from '@dpr/domain/ride-states';
import type { Role } from '@dpr/domain/wire/account';
import type { HistoryPage, Ride } from '@dpr/domain/wire/ride';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import type { Caller } from '../common/endpoint.js';
import { rideRecord, type RideRecord } from './ride-record.js';
import { loadRide, type Actor } from './ride-store.js';
import { toRide } from './ride-view.js';

type Person = Pick<Caller, 'id' | 'role'>;

const PAGE_SIZE = 20;

const forEachRole = <Value>(make: (role: Role) => Value): Record<Role, Value> => ({
  passenger: make('passenger'),
  driver: make('driver'),
});

// Each side has one unfinished ride at most, and it is always their latest.
const selectLatest = {
  passenger: statement((db) =>
    db
      .select(rideRecord)
      .from(rides)
      .where(eq(rides.passenger_id, parameter('id')))
      .orderBy(desc(rides.number))
      .limit(1),
  ),
  driver: statement((db) =>
    db
      .select(rideRecord)
      .from(rides)
      .where(
        sql`id = (select last_ride_id from ${driverStatus} where driver_id = ${parameter('id')})`,
      ),
  ),
};

const selectHistory = forEachRole((role) =>
  statement((db) =>
    db
      .select(rideRecord)
      .from(rides)
      .where(
        and(
          eq(rides[`${role}_id`], parameter('id')),
          sql`status = 'completed'`,
          lt(rides.number, parameter('before')),
        ),
      )
      .orderBy(desc(rides.number))
      .limit(PAGE_SIZE + 1),
  ),
);

const selectOwingRefund = forEachRole((role) =>
  statement((db) =>
    db
      .select(rideRecord)
      .from(rides)
      .where(and(eq(rides[`${role}_id`], parameter('id')), sql`refund_due > 0`))
      .orderBy(rides.number),
  ),
);

/** An unpaid ride is over for its driver, and not for its passenger. */
export const isUnfinishedFor = (
  role: Role,
  ride: Pick<RideRecord | Ride, 'status' | 'unpaid_at'>,
): boolean => (role === 'driver' ? occupiesDriver(ride) : !isFinished(ride.status));

@Injectable()
export class RideQueries {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async find(actor: Actor, id: string): Promise<Ride> {
    return this.view(await this.database.use((db) => loadRide(db, id, actor)));
  }

  /** The unfinished ride, or else the latest one until it is dismissed. */
  async current(db: Connection, person: Person): Promise<Ride | null> {
    const ride = (await selectLatest[person.role](db, person))[0]?.ride;
    if (!ride) return null;
    return isUnfinishedFor(person.role, ride) || !ride[`${person.role}_dismissed`]
      ? this.view(ride)
      : null;
  }

  async unfinished(db: Connection, person: Person): Promise<Ride | null> {
    const ride = await this.current(db, person);
    return ride && isUnfinishedFor(person.role, ride) ? ride : null;
  }

  async owingRefund(db: Connection, person: Person): Promise<Ride[]> {
    return (await selectOwingRefund[person.role](db, person)).map(({ ride }) => this.view(ride));
  }

  refunds(person: Person): Promise<Ride[]> {
    return this.database.use((db) => this.owingRefund(db, person));
  }

  async history({ id, role }: Person, cursor: string | undefined): Promise<HistoryPage> {
    const before = cursor || Number.MAX_SAFE_INTEGER;
    const found = await this.database.use((db) => selectHistory[role](db, { id, before }));
    const page = found.slice(0, PAGE_SIZE);
    return {
      rides: page.map(({ ride }) => this.view(ride)),
      next_cursor: found.length > PAGE_SIZE ? String(page.at(-1)?.ride.number) : null,
    };
  }

  private view(ride: RideRecord): Ride {
    return toRide(ride, new Date(this.clock.now()));
  }
}
