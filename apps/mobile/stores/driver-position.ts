import type { DriverLocation } from '@dpr/domain/wire/events';
import { create } from 'zustand';

export interface DriverPosition extends DriverLocation {
  /** When the driver reported it, on this phone's clock. */
  seenAt: number;
}

const usePosition = create<{ position: DriverPosition | null }>(() => ({ position: null }));

export function receiveDriverPosition(location: DriverLocation): void {
  const held = usePosition.getState().position;
  if (held?.ride_id === location.ride_id && location.at < held.at) return;
  usePosition.setState({ position: { ...location, seenAt: Date.now() - location.age_ms } });
}

/** Where the passenger's car was last seen. */
export const useDriverPosition = (rideId: string): DriverPosition | null =>
  usePosition(({ position }) => (position?.ride_id === rideId ? position : null));
