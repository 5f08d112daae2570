import { distanceBetween } from '@dpr/domain/geo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { RideMap } from '@/components/map/RideMap';
import { originPin } from '@/components/map/trip-pins';
import { MapScreen } from '@/components/MapScreen';
import { RefundNotices } from '@/components/payment/RefundNotices';
import { PersonCard } from '@/components/PersonCard';
import { StatusPill } from '@/components/StatusPill';
import { formatDistance } from '@/lib/format';
import { enqueue } from '@/lib/queue/sender';
import { useDuty } from '@/stores/duty';
import { CancelRide, SheetTitle, type RideProps } from '../passenger/RideParts';
import { LocationNotice } from './LocationNotice';
import { QueueNotices } from './QueueNotices';

export function ToPickup({ ride }: RideProps): ReactElement {
  const { t } = useTranslation();
  const car = useDuty((duty) => duty.fix);
  const route = car ? [car, ride.origin] : [ride.origin];
  const distance = car && formatDistance(distanceBetween(car, ride.origin));
  return (
    <MapScreen
      map={
        <RideMap
          frame={route}
          frameKey={route.length}
          route={route}
          pins={[originPin(ride.origin)]}
          car={car}
        />
      }
      status={<StatusPill label={t('driver.pickup.status')} />}
      footer={
        <>
          <Button
            label={t('driver.pickup.arrived')}
            onPress={() => enqueue(ride, { type: 'arrived' })}
          />
          <CancelRide
            ride={ride}
            variant="plain-danger"
            message={t('driver.pickup.cancelMessage')}
          />
        </>
      }
    >
      <SheetTitle
        title={ride.origin.label}
        message={distance ? t('driver.pickup.away', { distance }) : undefined}
      />
      <PersonCard person={ride.passenger} />
      <LocationNotice onRide />
      <RefundNotices />
      <QueueNotices />
    </MapScreen>
  );
}
