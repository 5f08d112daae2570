import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RideMap } from '@/components/map/RideMap';
import { originPin } from '@/components/map/trip-pins';
import { MapScreen } from '@/components/MapScreen';
import { useDriverPosition } from '@/stores/driver-position';
import { CancelRide, DriverCard, SheetTitle, TrackingPill, type RideProps } from './RideParts';

/** It has no menu and no way on. The web app also stays here while the trip is under way. */
export function DriverArrived({ ride, message }: RideProps & { message: string }): ReactElement {
  const { t } = useTranslation();
  const waiting = ride.status === 'driver_arrived';
  const position = useDriverPosition(ride.id);
  const car = waiting ? position : null;
  return (
    <MapScreen
      left={null}
      map={
        <RideMap
          frame={car ? [car, ride.origin] : [ride.origin]}
          pins={[originPin(ride.origin)]}
          car={car}
        />
      }
      status={waiting && <TrackingPill ride={ride} label={t('ride.atPickup')} />}
      footer={waiting && <CancelRide ride={ride} variant="plain-danger" />}
    >
      <SheetTitle title={t('ride.arrived')} message={message} />
      <DriverCard ride={ride} />
    </MapScreen>
  );
}
