import {
  Database,
  driverStatus,
  meterEntries,
  profiles,
  ratings,
  rides,
  stops,
  vehicles,
  type Connection,
} from '@dpr/db';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import type { Caller } from '../common/endpoint.js';
import { Refusal } from '../common/refusal.js';
import { DriversService } from '../drivers/drivers.service.js';
import { Events, userRoom } from '../realtime/events.js';
import { RideQueries } from '../rides/ride-queries.js';
import { unfinishedRefusal } from '../rides/unfinished.js';
import { SessionsService } from './sessions.service.js';

const REMOVED_ADDRESS = 'Address removed';

/** Anonymises an account. Its rides keep their amounts. */
@Injectable()
export class DeletionService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly rides: RideQueries,
    private readonly drivers: DriversService,
    private readonly sessions: SessionsService,
    private readonly events: Events,
  ) {}

  async delete(caller: Caller): Promise<void> {
    await this.database.transaction(async (db) => {
      // A ride that names this profile needs a lock that this one excludes.
      await db
        .select({ id: profiles.id })
        .from(profiles)
        .where(eq(profiles.id, caller.id))
        .for('update');
      await this.requireNothingOpen(db, caller);
      await this.erasePerson(db, caller);
      if (caller.role === 'passenger') await this.eraseJourneys(db, caller.id);
      else await this.retireDriver(db, caller.id);
      await this.sessions.closeAll(db, caller.id);
    });
    this.events.disconnect(userRoom(caller.id));
    if (caller.role === 'driver') await this.drivers.goOffline(caller.id);
  }

  private async requireNothingOpen(db: Connection, caller: Caller): Promise<void> {
    const unfinished = await this.rides.unfinished(db, caller);
    if (unfinished) throw unfinishedRefusal(unfinished, caller.role, 'delete your account');
    const [owing] = await this.rides.owingRefund(db, caller);
    if (owing) {
      throw new Refusal(
        'ride_unfinished',
        `Cash from ride ${owing.reference} has still to be handed back. Settle that before you delete your account.`,
      );
    }
  }

  private async erasePerson(db: Connection, { id, role }: Caller): Promise<void> {
    await db
      .update(profiles)
      .set({
        name: `Former ${role}`,
        phone: '',
        email: null,
        password_hash: null,
        push_token: null,
        deleted_at: new Date(this.clock.now()),
      })
      .where(eq(profiles.id, id));
    await db.update(ratings).set({ reason: null }).where(eq(ratings.from_id, id));
    await db
      .update(rides)
      .set({ cancel_reason: null })
      .where(and(eq(rides[`${role}_id`], id), eq(rides.cancelled_by, role)));
  }

  private async eraseJourneys(db: Connection, passengerId: string): Promise<void> {
    const own = eq(rides.passenger_id, passengerId);
    const ownIds = db.select({ id: rides.id }).from(rides).where(own);
    await db
      .update(rides)
      .set({
        origin_lat: 0,
        origin_lng: 0,
        origin_label: REMOVED_ADDRESS,
        meter: null,
        version: sql`version + 1`,
      })
      .where(own);
    await db
      .update(stops)
      .set({ lat: 0, lng: 0, label: REMOVED_ADDRESS })
      .where(inArray(stops.ride_id, ownIds));
    await db
      .update(meterEntries)
      .set({ lat: null, lng: null })
      .where(inArray(meterEntries.ride_id, ownIds));
  }

  private async retireDriver(db: Connection, driverId: string): Promise<void> {
    await db.update(vehicles).set({ active: false }).where(eq(vehicles.driver_id, driverId));
    await db.delete(driverStatus).where(eq(driverStatus.driver_id, driverId));
  }
}
