import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RideMap } from '@/components/map/RideMap';
import { originPin } from '@/components/map/trip-pins';
import { MapScreen } from '@/components/MapScreen';
import { StatusPill } from '@/components/StatusPill';
import { CancelRide, RideEstimate, SheetTitle, TripCard, type RideProps } from './RideParts';

export function Searching({ ride }: RideProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MapScreen
      map={<RideMap frame={[ride.origin]} pins={[{ ...originPin(ride.origin), pulsing: true }]} />}
      status={<StatusPill busy label={t('ride.searching')} />}
      footer={<CancelRide ride={ride} variant="outline" />}
    >
      <SheetTitle title={t('ride.searchingTitle')} message={t('ride.searchingMessage')} />
      <TripCard ride={ride} />
      <RideEstimate ride={ride} />
    </MapScreen>
  );
}
