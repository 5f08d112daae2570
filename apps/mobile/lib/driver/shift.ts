import { TRACKED_STATUSES } from '@dpr/domain/ride-states';
import { OFF_DUTY, useDuty } from '@/stores/duty';
import { closeOffer, receiveOffer, useOffer } from '@/stores/offer';
import { useRide } from '@/stores/ride';
import { onForeground } from '../app-state';
import type { AppSocket } from '../socket';
import './background-task';
import { goOffline } from './duty';
import { takeFixes } from './position';
import { startTracking, stopTracking } from './tracker';

function needsTracking(): boolean | undefined {
  const { ride } = useRide.getState();
  if (ride && TRACKED_STATUSES.includes(ride.status)) return true;
  return useDuty.getState().status?.online;
}

// One change at a time, or a slow start could outlive the stop that followed it.
let changes: Promise<void> = Promise.resolve();

function track(on: boolean): void {
  changes = changes
    .then(async () => {
      if (!on) return stopTracking();
      const access = await startTracking((fixes) => void takeFixes(fixes));
      useDuty.setState({ access, locateFailure: access === 'denied' ? access : null });
      if (access === 'denied' && useDuty.getState().status?.online) await goOffline();
    })
    .catch(() => undefined);
}

/** Hears offers, and follows the car while the driver is online or on a ride. */
export function startShift(socket: AppSocket): () => void {
  socket.on('offer.new', receiveOffer);
  socket.on('offer.expired', ({ offer_id }) => closeOffer(offer_id));

  let tracking: boolean | undefined;
  function follow(): void {
    const needed = needsTracking();
    if (needed === undefined || needed === tracking) return;
    tracking = needed;
    track(needed);
  }
  const stops = [
    useDuty.subscribe(follow),
    useRide.subscribe(follow),
    // The driver may be back from changing the permission in Settings.
    onForeground(() => tracking && track(true)),
  ];
  follow();

  return () => {
    for (const stop of stops) stop();
    track(false);
    useDuty.setState(OFF_DUTY);
    useOffer.setState({ offer: null });
  };
}
