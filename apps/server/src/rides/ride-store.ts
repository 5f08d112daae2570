import { Database, parameter, rides, statement, unawaited, type Connection } from '@dpr/db';
import type { Ride } from '@dpr/domain/wire/ride';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../common/clock.js';
import type { Caller } from '../common/endpoint.js';
import { Log } from '../common/log.js';
import { Refusal } from '../common/refusal.js';
import { MessagesService } from '../messages/messages.service.js';
import { Events, userRoom } from '../realtime/events.js';
import { RideChange } from './ride-change.js';
import { rideRecord, type RideRecord } from './ride-record.js';
import { toRide } from './ride-view.js';
import { writeChange } from './ride-writes.js';

/** `server` stands for deadlines, the card provider and the operator. */
export type Actor = Pick<Caller, 'id' | 'role'> | 'server';

const lockRide = unawaited((db) =>
  db
    .select({ id: rides.id })
    .from(rides)
    .where(eq(rides.id, parameter('id')))
    .for('no key update'),
);

const selectRide = statement((db) =>
  db
    .select(rideRecord)
    .from(rides)
    .where(eq(rides.id, parameter('id'))),
);

/** A ride that is someone else's looks the same as one that does not exist. */
export async function loadRide(db: Connection, id: string, actor: Actor): Promise<RideRecord> {
  const ride = (await selectRide(db, { id }))[0]?.ride;
  if (!ride || (actor !== 'server' && ride[`${actor.role}_id`] !== actor.id)) {
    throw new Refusal('not_found', 'There is no such ride.');
  }
  return ride;
}

/** The one way to change a ride: lock it, apply the change, commit, and only then tell anyone. */
@Injectable()
export class RideStore {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly log: Log,
    private readonly events: Events,
    private readonly messages: MessagesService,
  ) {}

  change(
    id: string,
    actor: Actor,
    apply: (change: RideChange) => void | Promise<void>,
  ): Promise<Ride> {
    return this.commit(async (db) => {
      // Read after the lock, in a statement of its own, to see what the last holder wrote.
      lockRide(db, { id });
      const change = new RideChange(db, await loadRide(db, id, actor), new Date(this.clock.now()));
      await apply(change);
      return change;
    });
  }

  /** `prepare` has the ride to itself because it has locked it, or has just inserted it. */
  async commit(prepare: (db: Connection) => Promise<RideChange>): Promise<Ride> {
    const change = await this.database.transaction(async (db) => {
      const prepared = await prepare(db);
      writeChange(prepared);
      return prepared;
    });
    for (const effect of change.effects) effect();
    const ride = toRide(change.ride, change.now);
    if (change.isNews) this.announce(ride);
    for (const message of change.messages) this.messages.deliver(message, ride);
    if (change.hasFinishedRide) {
      const { id, reference, status, final_fare } = ride;
      this.log.info('Ride finished', { ride_id: id, reference, status, final_fare });
    }
    return ride;
  }

  announce(ride: Ride): void {
    const sides = ride.driver_id ? [ride.passenger_id, ride.driver_id] : [ride.passenger_id];
    this.events.emit(sides.map(userRoom), 'ride.status', ride);
  }
}
