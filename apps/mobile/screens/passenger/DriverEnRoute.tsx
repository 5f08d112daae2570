import type { LatLng } from '@dpr/domain/geo';
import { routeSchema } from '@dpr/domain/wire/area';
import type { Ride } from '@dpr/domain/wire/ride';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RideMap } from '@/components/map/RideMap';
import { originPin } from '@/components/map/trip-pins';
import { MapScreen } from '@/components/MapScreen';
import { get } from '@/lib/api';
import { formatEta } from '@/lib/format';
import { useDriverPosition } from '@/stores/driver-position';
import {
  CancelRide,
  DriverCard,
  RideEstimate,
  SheetTitle,
  TrackingPill,
  type RideProps,
} from './RideParts';

export function DriverEnRoute({ ride }: RideProps): ReactElement {
  const { t } = useTranslation();
  const car = useDriverPosition(ride.id);
  const eta = usePickupEta(ride, car);
  const points = car ? [car, ride.origin] : [ride.origin];
  return (
    <MapScreen
      map={<RideMap frame={points} route={points} pins={[originPin(ride.origin)]} car={car} />}
      status={<TrackingPill ride={ride} label={t('ride.enRoute')} />}
      footer={<CancelRide ride={ride} variant="plain-danger" />}
    >
      <SheetTitle
        title={t('ride.arrivingIn', { eta: formatEta(eta) })}
        message={ride.origin.label}
      />
      <DriverCard ride={ride} />
      <RideEstimate ride={ride} />
    </MapScreen>
  );
}

/** Asked again each time the car has moved about a block. */
function usePickupEta({ origin, pickup_eta_s }: Ride, car: LatLng | null): number {
  const points = car && `${car.lat.toFixed(3)},${car.lng.toFixed(3)};${origin.lat},${origin.lng}`;
  const route = useQuery({
    queryKey: ['route', points],
    queryFn: points ? () => get('/route', routeSchema, { points }) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return route.data?.duration_s ?? pickup_eta_s ?? 0;
}
