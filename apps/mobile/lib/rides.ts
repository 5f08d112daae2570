import type { Offer } from '@dpr/domain/wire/driver';
import { currentRideSchema, rideSchema } from '@dpr/domain/wire/ride';
import type { Channel, Trip } from '@dpr/domain/wire/trip';
import { adoptRide, clearRide, forgetRide, isUnderWay, receiveRide, useRide } from '@/stores/ride';
import { emptySchema, get, post } from './api';
import { hasCode } from './errors';
import { newId } from './id';

/** Asks the server where the user is. Returns the offer that a driver has pending. */
export async function refreshRide(): Promise<Offer | null> {
  const heldBefore = useRide.getState().ride?.id;
  const { ride, offer } = await get('/rides/current', currentRideSchema);
  const { ride: held, dismissedIds } = useRide.getState();

  if (held?.id !== heldBefore) {
    // The user moved to another ride meanwhile, so this answer may be the older news.
    if (ride) receiveRide(ride);
  } else if (!ride) {
    clearRide();
  } else if (dismissedIds.includes(ride.id) && !isUnderWay(ride)) {
    dismissRide(ride.id);
  } else {
    adoptRide(ride);
  }
  return offer;
}

let unanswered: { id: string; trip: string } | null = null;

/** Trying the same trip again after a lost answer reuses its id, so it makes one ride. */
export async function requestRide({ origin, stops }: Trip, channel: Channel): Promise<void> {
  const trip = JSON.stringify([origin, stops]);
  const id = unanswered?.trip === trip ? unanswered.id : newId();
  unanswered = { id, trip };
  try {
    const ride = await post('/rides', rideSchema, { id, channel, origin, stops });
    unanswered = null;
    // The lost answer's ride came and went, so this tap asks for a new one.
    if (useRide.getState().dismissedIds.includes(id)) return await requestRide(ride, channel);
    adoptRide(ride);
  } catch (error) {
    if (!hasCode(error, 'no_answer')) unanswered = null;
    if (hasCode(error, 'ride_unfinished')) await refreshRide().catch(() => null);
    throw error;
  }
}

/** Whoever cancels knows how the ride ended, and goes straight Home. */
export async function cancelRide(rideId: string, reason?: string): Promise<void> {
  receiveRide(await post(`/rides/${rideId}/cancel`, rideSchema, { reason }));
  dismissRide(rideId);
}

/** Leaves an ended ride at once. If the server does not hear, the next refresh tells it again. */
export function dismissRide(rideId: string): void {
  forgetRide(rideId);
  post(`/rides/${rideId}/dismiss`, emptySchema).catch(() => undefined);
}
