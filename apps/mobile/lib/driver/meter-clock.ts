import type { Ride } from '@dpr/domain/wire/ride';
import { z } from 'zod';
import { useRide } from '@/stores/ride';
import { accountId } from '@/stores/session';
import { cacheKey, readStored, writeCache } from '../storage';

const NAME = 'meter-clock';
const clockSchema = z.object({ rideId: z.string(), offset: z.number() });

let fixed: z.infer<typeof clockSchema> | null = null;

export async function restoreMeterClock(account: string): Promise<void> {
  fixed ??= await readStored(cacheKey(account, NAME), clockSchema).catch(() => null);
}

/**
 * What to add to this phone's clock to stamp the ride's log. It is 0 on the phone that began the
 * log. A replacement phone takes up the first one's clock, however wrong either is.
 */
export function clockOffset(ride: Ride): number {
  if (fixed?.rideId === ride.id) return fixed.offset;
  if (ride.meter_seq === 0 || ride.meter_clock === null) return 0;
  return Math.round(ride.meter_clock - useRide.getState().receivedAt);
}

/** From its first entry on, a phone keeps one offset, so that network delay never enters a fare. */
export function fixClockOffset(ride: Ride): number {
  const account = accountId();
  if (account && fixed?.rideId !== ride.id) {
    fixed = { rideId: ride.id, offset: clockOffset(ride) };
    void writeCache(account, NAME, fixed);
  }
  return clockOffset(ride);
}
