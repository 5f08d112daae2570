import type { RideStatus } from '@dpr/domain/ride-states';
import type { Ride } from '@dpr/domain/wire/ride';

const PASSENGER_STAGES = {
  searching: 'searching',
  no_driver: 'no_driver',
  accepted: 'en_route',
  driver_arrived: 'arrived',
  in_progress: 'in_trip',
  awaiting_payment: 'payment',
  completed: 'confirmed',
  cancelled: 'cancelled',
} as const satisfies Record<RideStatus, string>;

export type PassengerStage = (typeof PASSENGER_STAGES)[RideStatus] | 'home' | 'rate';

/** The passenger's screen. Use as `useRide(passengerStage)`. */
export function passengerStage(state: {
  ride: Ride | null;
  continuedId: string | null;
}): PassengerStage {
  const { ride, continuedId } = state;
  if (!ride) return 'home';
  if (ride.status === 'completed' && ride.id === continuedId) return 'rate';
  return PASSENGER_STAGES[ride.status];
}
