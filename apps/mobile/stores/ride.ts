import { isFinished, occupiesDriver } from '@dpr/domain/ride-states';
import { rideSchema, type Ride } from '@dpr/domain/wire/ride';
import { z } from 'zod';
import { create } from 'zustand';
import { cacheKey, readStored, writeCache } from '@/lib/storage';
import { accountId } from './session';

const storedSchema = z.object({
  ride: rideSchema.nullable(),
  /** The phone's clock when `ride` arrived, from which its running figures count on. */
  receivedAt: z.number(),
  /** The ride whose ending the user has read, and may now rate. */
  continuedId: z.string().nullable(),
  /** Rides that the user has left, whether or not the server has heard so yet. */
  dismissedIds: z.array(z.string()),
});

type RideState = z.infer<typeof storedSchema> & {
  /** False until the stored snapshot or the server has said where the user is. */
  ready: boolean;
};

const DISMISSALS_KEPT = 20;
const NO_RIDE: RideState = {
  ready: false,
  ride: null,
  receivedAt: 0,
  continuedId: null,
  dismissedIds: [],
};

export const useRide = create<RideState>(() => NO_RIDE);

/** The highest version seen of each ride, held or not. */
const versions = new Map<string, number>();
let saved: Promise<void> = Promise.resolve();

/** Resolves once the snapshot now held is on disk. */
export const rideSaved = (): Promise<void> => saved;

export async function restoreRide(account: string): Promise<void> {
  const stored = await readStored(cacheKey(account, 'ride'), storedSchema).catch(() => null);
  if (!stored || account !== accountId() || useRide.getState().ready) return;
  if (stored.ride) noteVersion(stored.ride);
  useRide.setState({ ...stored, ready: true });
}

export function resetRide(): void {
  versions.clear();
  useRide.setState(NO_RIDE);
}

/** Whether the ride still needs the signed-in user. */
export const isUnderWay = (ride: Ride): boolean =>
  ride.driver_id === accountId() ? occupiesDriver(ride) : !isFinished(ride.status);

/**
 * Takes a snapshot from an event or from a command's answer. News of an earlier ride, such as a
 * refund or a late payment, never displaces the one on screen.
 */
export function receiveRide(ride: Ride): void {
  const held = useRide.getState().ride;
  if (!noteVersion(ride)) return;
  if (ride.id === held?.id || (isUnderWay(ride) && !(held && beganBefore(ride, held)))) hold(ride);
}

/** Takes a ride that is known to be the user's current one, even if it has already ended. */
export function adoptRide(ride: Ride): void {
  const { dismissedIds } = useRide.getState();
  if (!isUnderWay(ride) && dismissedIds.includes(ride.id)) return;
  if (noteVersion(ride)) hold(ride);
}

export const clearRide = (): void => change({ ride: null });

export const continueToRating = (rideId: string | null): void => change({ continuedId: rideId });

export function forgetRide(rideId: string): void {
  const { ride, dismissedIds } = useRide.getState();
  change({
    ride: ride?.id === rideId ? null : ride,
    dismissedIds: [...new Set([...dismissedIds, rideId])].slice(-DISMISSALS_KEPT),
  });
}

const hold = (ride: Ride): void => change({ ride, receivedAt: Date.now() });

const began = (ride: Ride): number => Date.parse(ride.accepted_at ?? ride.requested_at);

const beganBefore = (ride: Ride, other: Ride): boolean => began(ride) < began(other);

function noteVersion({ id, version }: Ride): boolean {
  if (version < (versions.get(id) ?? 0)) return false;
  versions.set(id, version);
  return true;
}

function change(changes: Partial<RideState>): void {
  const account = accountId();
  if (!account) return;
  useRide.setState({ ...changes, ready: true });
  saved = writeCache(account, 'ride', useRide.getState());
}
