import { meterSegments, parameter, parameters, unawaited } from '@dpr/db';
import type { Meter } from '@dpr/domain/meter';
import { sql } from 'drizzle-orm';
import type { RideChange } from '../rides/ride-change.js';

const openSegment = unawaited((db) =>
  db.insert(meterSegments).values(parameters('ride_id', 'started_at')),
);

const closeSegment = unawaited((db) =>
  db
    .update(meterSegments)
    .set({ ended_at: sql`greatest(started_at, ${parameter('ended_at')})` })
    .where(sql`ride_id = ${parameter('ride_id')} and ended_at is null`),
);

/** Keeps `meter_segments` in step with a meter that has gone from `before` to `after`. */
export function writeSegment({ db, ride, now }: RideChange, before: Meter, after: Meter): void {
  const running = after.phase === 'running';
  if (!ride.started_at || running === (before.phase === 'running')) return;
  const at = new Date(Math.min(ride.started_at.getTime() + after.elapsed_ms, now.getTime()));
  if (running) openSegment(db, { ride_id: ride.id, started_at: at });
  else closeSegment(db, { ride_id: ride.id, ended_at: at });
}
