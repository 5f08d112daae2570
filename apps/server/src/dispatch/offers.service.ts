import {
  Database,
  driverStatus,
  lookup,
  offers,
  parameter,
  profiles,
  rides,
  statement,
  vehicles,
  violates,
  type Lookup,
} from '@dpr/db';
import type { Offer } from '@dpr/domain/wire/driver';
import type { Ride } from '@dpr/domain/wire/ride';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import { Refusal } from '../common/refusal.js';
import { acceptedText } from '../messages/texts.js';
import { Routing } from '../pricing/routing.js';
import { Events, userRoom } from '../realtime/events.js';
import type { RideChange } from '../rides/ride-change.js';
import { loadRide, RideStore } from '../rides/ride-store.js';
import { DispatchService } from './dispatch.service.js';
import { toOffer, type OfferRow } from './offer-view.js';

const selectOwnOffer = statement((db) =>
  db
    .select({
      ride_id: offers.ride_id,
      origin: { lat: rides.origin_lat, lng: rides.origin_lng },
      position: { lat: driverStatus.lat, lng: driverStatus.lng },
      driver: { name: profiles.name, rating_avg: profiles.rating_avg },
      vehicle: {
        id: vehicles.id,
        unit_number: vehicles.unit_number,
        make: vehicles.make,
        model: vehicles.model,
        plate: vehicles.plate,
      },
    })
    .from(offers)
    .innerJoin(rides, eq(rides.id, offers.ride_id))
    .innerJoin(profiles, eq(profiles.id, offers.driver_id))
    .innerJoin(driverStatus, eq(driverStatus.driver_id, offers.driver_id))
    .leftJoin(vehicles, and(eq(vehicles.driver_id, offers.driver_id), sql`active`))
    .where(and(eq(offers.id, parameter('id')), eq(offers.driver_id, parameter('driver_id')))),
);

const selectPending = statement((db) =>
  db
    .select()
    .from(offers)
    .where(sql`driver_id = any(${parameter('keys')}) and status = 'pending'`),
);

const answerOffer = statement((db) =>
  db
    .update(offers)
    .set({ status: parameter('status') })
    .where(
      sql`id = ${parameter('id')} and status = 'pending' and expires_at > ${parameter('now')}`,
    ),
);

type OwnOffer = Awaited<ReturnType<typeof selectOwnOffer>>[number];

const unavailable = (): Refusal =>
  new Refusal('offer_unavailable', 'This offer is no longer available.');

/** A driver's answers to offers. Each is given under the ride's lock, so one accept wins. */
@Injectable()
export class OffersService {
  private readonly pendingFor: Lookup<OfferRow>;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly store: RideStore,
    private readonly dispatch: DispatchService,
    private readonly routing: Routing,
  ) {
    this.pendingFor = lookup(database, selectPending, 'driver_id');
  }

  async pending(driverId: string): Promise<Offer | null> {
    const offer = await this.unanswered(driverId);
    if (!offer) return null;
    const ride = await this.database.use((db) => loadRide(db, offer.ride_id, 'server'));
    return toOffer(offer, ride, this.clock.now());
  }

  async accept(driver_id: string, id: string): Promise<Ride> {
    const { ride_id, origin, position, driver, vehicle } = await this.ownOffer(driver_id, id);
    const { duration_s } = await this.routing.route([position, origin]);
    try {
      return await this.store.change(ride_id, 'server', async (change) => {
        const { db, ride, now } = change;
        if (ride.driver_id === driver_id && ride.status !== 'cancelled') return;
        if (ride.status !== 'searching' || !vehicle) throw unavailable();
        if (!(await answerOffer(db, { id, status: 'accepted', now })).rowCount) throw unavailable();
        const { id: vehicle_id, ...shown } = vehicle;
        change.moveTo('accepted', {
          driver_id,
          driver,
          vehicle_id,
          vehicle: shown,
          accepted_at: now,
          pickup_eta_s: duration_s,
        });
        change.tell('passenger', acceptedText(ride));
      });
    } catch (error) {
      throw violates(error, 'rides_one_active_per_driver') ? unavailable() : error;
    }
  }

  async reject(driverId: string, id: string): Promise<undefined> {
    const { ride_id } = await this.ownOffer(driverId, id);
    await this.store.change(ride_id, 'server', async (change) => {
      if (change.ride.driver_id === driverId) throw unavailable();
      await this.passOn(change, id);
    });
  }

  /** For a driver who leaves without answering. */
  async rejectPending(driver_id: string): Promise<void> {
    const offer = await this.unanswered(driver_id);
    if (!offer) return;
    await this.store.change(offer.ride_id, 'server', (change) => this.passOn(change, offer.id));
    this.events.emit(userRoom(driver_id), 'offer.expired', { offer_id: offer.id });
  }

  private async unanswered(driverId: string): Promise<OfferRow | undefined> {
    const offer = await this.pendingFor(driverId);
    return offer && offer.expires_at.getTime() > this.clock.now() ? offer : undefined;
  }

  private async passOn(change: RideChange, id: string): Promise<void> {
    await answerOffer(change.db, { id, status: 'rejected', now: change.now });
    await this.dispatch.advance(change);
  }

  private async ownOffer(driver_id: string, id: string): Promise<OwnOffer> {
    const [offer] = await this.database.use((db) => selectOwnOffer(db, { id, driver_id }));
    if (!offer) throw new Refusal('not_found', 'There is no such offer.');
    return offer;
  }
}
