import { randomUUID } from 'node:crypto';
import { Database, offers, parameter, parameters, rides, statement } from '@dpr/db';
import { OFFER_LIFETIME_MS } from '@dpr/domain/limits';
import { Injectable } from '@nestjs/common';
import { eq, sql } from 'drizzle-orm';
import { Background } from '../common/background.js';
import { Clock } from '../common/clock.js';
import { Events, userRoom } from '../realtime/events.js';
import type { RideChange } from '../rides/ride-change.js';
import { RideStore } from '../rides/ride-store.js';
import { anyCandidate, nearestFreeCandidate } from './candidates.js';
import { toOffer } from './offer-view.js';

const MAX_OFFERS = 5;
/** How long after the request a ride still waits for drivers who hold other offers. */
const MAX_WAIT_MS = 100_000;

const selectOffers = statement((db) =>
  db
    .select()
    .from(offers)
    .where(eq(offers.ride_id, parameter('id'))),
);

const insertOffer = statement((db) =>
  db
    .insert(offers)
    .values(parameters('id', 'ride_id', 'driver_id', 'pickup_distance_m', 'sent_at', 'expires_at'))
    .onConflictDoNothing({ target: offers.driver_id, where: sql`status = 'pending'` }),
);

const expirePending = statement((db) =>
  db
    .update(offers)
    .set({ status: 'expired' })
    .where(sql`ride_id = ${parameter('id')} and status = 'pending'`)
    .returning({ id: offers.id, driver_id: offers.driver_id }),
);

const selectStalled = statement((db) =>
  db
    .select({ id: rides.id })
    .from(rides)
    .where(
      sql`status = 'searching' and (select expires_at > ${parameter('now')}
        from ${offers} where ride_id = rides.id and status = 'pending') is not true`,
    )
    .orderBy(rides.number),
);

/** Moves a search along. All of its state is in rows, so any server can take the next step. */
@Injectable()
export class DispatchService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly store: RideStore,
    private readonly background: Background,
  ) {}

  /** Takes up every search whose offer has run out, or that is waiting for a driver to be free. */
  async resumeStalled(): Promise<void> {
    const stalled = await this.database.use((db) =>
      selectStalled(db, { now: new Date(this.clock.now()) }),
    );
    for (const { id } of stalled) {
      await this.background.attempt('continue a search', () =>
        this.store.change(id, 'server', (change) => this.advance(change)),
      );
    }
  }

  async advance(change: RideChange): Promise<void> {
    if (change.ride.status !== 'searching') return;
    const made = await selectOffers(change.db, change.ride);
    const pending = made.find((offer) => offer.status === 'pending');
    if (pending && pending.expires_at > change.now) return;
    if (pending) await this.withdrawOffer(change);
    await this.offerToNext(
      change,
      made.map((offer) => offer.driver_id),
    );
  }

  async withdrawOffer(change: RideChange): Promise<void> {
    for (const { id, driver_id } of await expirePending(change.db, change.ride)) {
      change.afterCommit(() =>
        this.events.emit(userRoom(driver_id), 'offer.expired', { offer_id: id }),
      );
    }
  }

  async offerToNext(change: RideChange, asked: string[]): Promise<void> {
    if (asked.length >= MAX_OFFERS) return change.moveTo('no_driver');
    const { db, ride, now } = change;
    const search = { ride, asked, now };

    for (let next; (next = await nearestFreeCandidate(db, search));) {
      const offer = {
        id: randomUUID(),
        ride_id: ride.id,
        driver_id: next.driver_id,
        pickup_distance_m: Math.round(next.distance),
        sent_at: now,
        expires_at: new Date(now.getTime() + OFFER_LIFETIME_MS),
      };
      // No row means that another ride reached this driver first.
      if (!(await insertOffer(db, offer)).rowCount) continue;
      return change.afterCommit(() =>
        this.events.emit(
          userRoom(offer.driver_id),
          'offer.new',
          toOffer(offer, ride, this.clock.now()),
        ),
      );
    }

    const mayWait = now.getTime() - ride.requested_at.getTime() < MAX_WAIT_MS;
    if (!mayWait || !(await anyCandidate(db, search))) change.moveTo('no_driver');
  }
}
