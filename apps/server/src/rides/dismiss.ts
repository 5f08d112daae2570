import { rides } from '@dpr/db';
import type { Role } from '@dpr/domain/wire/account';
import { eq } from 'drizzle-orm';
import type { RideChange } from './ride-change.js';
import { isUnfinishedFor } from './ride-queries.js';

/** The snapshot does not show who has dismissed a ride, so its version stays. */
export async function dismiss(change: RideChange, role: Role): Promise<void> {
  if (isUnfinishedFor(role, change.ride)) throw change.wrongState();
  await change.db
    .update(rides)
    .set({ [`${role}_dismissed`]: true })
    .where(eq(rides.id, change.ride.id));
}
