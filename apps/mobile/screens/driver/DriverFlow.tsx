import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { LoadingState } from '@/components/States';
import { acceptOffer } from '@/lib/driver/offers';
import { driverStage } from '@/lib/driver/progress';
import { useOffer } from '@/stores/offer';
import { useQueue } from '@/stores/queue';
import { useRide } from '@/stores/ride';
import { Rate } from '../Rate';
import { Cancelled } from './Cancelled';
import { Collect } from './Collect';
import { Home } from './Home';
import { Meter } from './Meter';
import { OfferSheet } from './OfferSheet';
import { ToPickup } from './ToPickup';

/** The driver's one route: the screen follows from the ride and the commands still queued. */
export function DriverFlow(): ReactElement {
  const state = useRide();
  const queue = useQueue();
  const offer = useOffer((held) => held.offer);
  const accept = useMutation({ mutationFn: acceptOffer });
  if (!state.ready || !queue.ready) return <LoadingState />;

  const { ride } = state;
  const stage = driverStage(state, queue.commands);
  // The server frees a driver once the fare is paid, so an offer may come before they have left.
  if (offer) {
    return (
      <OfferSheet
        key={offer.id}
        offer={offer}
        accept={accept}
        lastRidePaid={stage === 'collect' && ride?.status === 'completed'}
      />
    );
  }
  if (!ride || stage === 'home') return <Home accept={accept} />;
  switch (stage) {
    case 'to_pickup':
      return <ToPickup ride={ride} />;
    case 'at_pickup':
    case 'meter':
      return <Meter ride={ride} />;
    case 'collect':
      return <Collect ride={ride} />;
    case 'rate':
      return <Rate ride={ride} />;
    case 'cancelled':
      return <Cancelled ride={ride} />;
  }
}
