import {
  Database,
  parameter,
  parameters,
  profiles,
  rides,
  statement,
  stops,
  unawaited,
  type Connection,
} from '@dpr/db';
import type { CurrentRide, Ride } from '@dpr/domain/wire/ride';
import type { NewRide } from '@dpr/domain/wire/trip';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { signedOut } from '../auth/sessions.service.js';
import { Clock } from '../common/clock.js';
import type { Caller } from '../common/endpoint.js';
import { Refusal } from '../common/refusal.js';
import { cancelledText } from '../messages/texts.js';
import { EstimatesService } from '../pricing/estimates.service.js';
import { RideChange } from '../rides/ride-change.js';
import { RideQueries } from '../rides/ride-queries.js';
import { loadRide, RideStore } from '../rides/ride-store.js';
import { unfinishedRefusal } from '../rides/unfinished.js';
import { DispatchService } from './dispatch.service.js';
import { OffersService } from './offers.service.js';

// The lock puts one passenger's requests, and the deletion of their account, in single file.
const lockPassenger = statement((db) =>
  db
    .select({ id: profiles.id })
    .from(profiles)
    .where(sql`id = ${parameter('id')} and deleted_at is null`)
    .for('no key update'),
);

const insertRide = statement((db) =>
  db
    .insert(rides)
    .values({
      status: 'searching',
      ...parameters('id', 'channel', 'passenger_id', 'origin_lat', 'origin_lng', 'origin_label'),
      ...parameters('tariff', 'est_distance_m', 'est_duration_s', 'est_fare', 'requested_at'),
    })
    .onConflictDoNothing(),
);

const insertStops = unawaited((db) =>
  db.insert(stops).select(
    sql`select gen_random_uuid(), ${parameter('id')}::uuid, seq, lat, lng, label, outside_zone
      from json_populate_recordset(null::${stops}, ${parameter('stops')})`,
  ),
);

/** The start of a ride and its early end. */
@Injectable()
export class RequestsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly store: RideStore,
    private readonly queries: RideQueries,
    private readonly estimates: EstimatesService,
    private readonly dispatch: DispatchService,
    private readonly offers: OffersService,
  ) {}

  async request(passenger: Caller, request: NewRide): Promise<Ride> {
    const { id, channel, origin } = request;
    const { estimate, tariff } = await this.estimates.quote(request);
    return this.store.commit(async (db) => {
      if ((await lockPassenger(db, passenger)).length === 0) throw signedOut();
      const now = new Date(this.clock.now());
      const { rowCount } = await insertRide(db, {
        id,
        channel,
        tariff,
        passenger_id: passenger.id,
        origin_lat: origin.lat,
        origin_lng: origin.lng,
        origin_label: origin.label,
        est_distance_m: estimate.distance_m,
        est_duration_s: estimate.duration_s,
        est_fare: estimate.fare.total,
        requested_at: now,
      });
      if (!rowCount) await this.requireRepeat(db, passenger, id);
      else
        insertStops(db, {
          id,
          stops: JSON.stringify(request.stops.map((stop, index) => ({ ...stop, seq: index + 1 }))),
        });

      const change = new RideChange(db, await loadRide(db, id, passenger), now);
      if (rowCount) {
        change.announce();
        await this.dispatch.offerToNext(change, []);
      }
      return change;
    });
  }

  async current(caller: Caller): Promise<CurrentRide> {
    // The offer is read first: if it is accepted meanwhile, the ride shows it.
    const offer = caller.role === 'driver' ? await this.offers.pending(caller.id) : null;
    return { ride: await this.database.use((db) => this.queries.current(db, caller)), offer };
  }

  cancel(caller: Caller, id: string, reason: string | null): Promise<Ride> {
    return this.store.change(id, caller, async (change) => {
      if (change.ride.status === 'cancelled') return;
      change.moveTo('cancelled', { cancelled_by: caller.role, cancel_reason: reason });
      change.tell(caller.role === 'driver' ? 'passenger' : 'driver', cancelledText(caller.role));
      await this.dispatch.withdrawOffer(change);
    });
  }

  /** The insert met a row already there. That is fine only if it is this same request. */
  private async requireRepeat(db: Connection, passenger: Caller, id: string): Promise<void> {
    const [existing] = await db
      .select({ owner: rides.passenger_id })
      .from(rides)
      .where(eq(rides.id, id));
    if (existing?.owner === passenger.id) return;
    if (existing) throw new Refusal('id_taken', 'That id belongs to another ride. Make a new one.');
    const unfinished = await this.queries.unfinished(db, passenger);
    throw unfinished
      ? unfinishedRefusal(unfinished, 'passenger', 'request another ride')
      : new Refusal('ride_unfinished', 'Your last ride was just ending. Try again.');
  }
}
