import { profiles, ratings } from '@dpr/db';
import type { Rating } from '@dpr/domain/wire/trip';
import { Injectable } from '@nestjs/common';
import { and, avg, count, eq, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../common/endpoint.js';
import { Refusal } from '../common/refusal.js';
import { dismiss } from '../rides/dismiss.js';
import { RideStore } from '../rides/ride-store.js';

@Injectable()
export class RatingsService {
  constructor(private readonly store: RideStore) {}

  async rate(caller: Caller, ride_id: string, { stars, reason }: Rating): Promise<void> {
    await this.store.change(ride_id, caller, async (change) => {
      const { db, ride, now } = change;
      const to_id = caller.role === 'driver' ? ride.passenger_id : ride.driver_id;
      if (ride.final_fare === null || to_id === null) throw change.wrongState();
      await dismiss(change, caller.role);

      const [given] = await db
        .select()
        .from(ratings)
        .where(and(eq(ratings.from_id, caller.id), eq(ratings.ride_id, ride_id)));
      if (given?.stars === stars) return;
      if (given) throw new Refusal('already_rated', 'You have already rated this ride.');

      // Locked first, so that two ratings of one person each see the other in the average.
      const rated = eq(profiles.id, to_id);
      await db.select({ id: profiles.id }).from(profiles).where(rated).for('no key update');
      await db
        .insert(ratings)
        .values({ ride_id, from_id: caller.id, to_id, stars, reason, created_at: now });
      const received = (figure: SQL): SQL =>
        sql`(select ${figure} from ${ratings} where ${eq(ratings.to_id, to_id)})`;
      await db
        .update(profiles)
        .set({ rating_avg: received(avg(ratings.stars)), rating_count: received(count()) })
        .where(rated);
    });
  }
}
