import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingState } from '@/components/States';
import { passengerStage } from '@/lib/stage';
import { closeBuilder, useDraft } from '@/stores/draft';
import { useRide } from '@/stores/ride';
import { PaymentConfirmed } from '../payment/PaymentConfirmed';
import { PaymentScreen } from '../payment/PaymentScreen';
import { Rate } from '../Rate';
import { TripBuilder } from './builder/TripBuilder';
import { DriverArrived } from './DriverArrived';
import { DriverEnRoute } from './DriverEnRoute';
import { Home } from './Home';
import { InTrip } from './InTrip';
import { NoRide } from './NoRide';
import { Searching } from './Searching';

/** The passenger's one route: the screen follows from the ride. */
export function PassengerFlow(): ReactElement {
  const { t } = useTranslation();
  const state = useRide();
  const draftReady = useDraft((draft) => draft.ready);
  const planning = useDraft((draft) => draft.open);
  const { ride, ready } = state;
  const stage = passengerStage(state);

  if (!ready || !draftReady) return <LoadingState />;
  if (!ride || stage === 'home') {
    return planning ? <TripBuilder channel="mobile" onClose={closeBuilder} /> : <Home />;
  }
  switch (stage) {
    case 'searching':
      return <Searching ride={ride} />;
    case 'no_driver':
    case 'cancelled':
      return <NoRide key={ride.id} ride={ride} channel="mobile" />;
    case 'en_route':
      return <DriverEnRoute ride={ride} />;
    case 'arrived':
      return <DriverArrived ride={ride} message={t('ride.arrivedMessage')} />;
    case 'in_trip':
      return <InTrip ride={ride} />;
    case 'payment':
      return <PaymentScreen ride={ride} />;
    case 'confirmed':
      return <PaymentConfirmed ride={ride} />;
    case 'rate':
      return <Rate ride={ride} />;
  }
}
