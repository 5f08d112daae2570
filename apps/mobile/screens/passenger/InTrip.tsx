import { calculateFare } from '@dpr/domain/fare';
import { formatMoney } from '@dpr/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figures } from '@/components/Figures';
import { RideMap } from '@/components/map/RideMap';
import { tripPins } from '@/components/map/trip-pins';
import { MapScreen } from '@/components/MapScreen';
import { Text } from '@/components/Text';
import { formatClock, formatDistance } from '@/lib/format';
import { useClock } from '@/lib/use-clock';
import { useDriverPosition } from '@/stores/driver-position';
import { useRide } from '@/stores/ride';
import { TrackingPill, TripCard, type RideProps } from './RideParts';

export function InTrip({ ride }: RideProps): ReactElement {
  const { t } = useTranslation();
  const car = useDriverPosition(ride.id);
  const route = [ride.origin, ...ride.stops];
  return (
    <MapScreen
      map={
        <RideMap
          frame={car ? [car, ...route] : route}
          route={route}
          pins={tripPins(ride)}
          car={car}
        />
      }
      status={
        <TrackingPill ride={ride} label={t(ride.meter_running ? 'trip.inTrip' : 'trip.paused')} />
      }
    >
      <RunningMeter ride={ride} />
      <TripCard ride={ride} />
    </MapScreen>
  );
}

/** Counts on from the last snapshot, so the figures move between the driver's reports. */
function RunningMeter({ ride }: RideProps): ReactElement {
  const { t } = useTranslation();
  const receivedAt = useRide((state) => state.receivedAt);
  const sinceSnapshot = Math.max(0, useClock() - receivedAt);
  const seconds =
    ride.metered_seconds + (ride.meter_running ? Math.floor(sinceSnapshot / 1000) : 0);
  const fare = calculateFare(ride.tariff, {
    distance_m: ride.metered_distance_m,
    seconds,
    stops: ride.stops,
  });
  return (
    <>
      <View>
        <Text variant="caps" tone="muted">
          {t('trip.runningFare')}
        </Text>
        <Text variant="display" tone="primary" tabular testID="running-fare">
          {formatMoney(fare.total, fare.currency)}
        </Text>
      </View>
      <Figures
        items={[
          { label: t('trip.meteredTime'), value: formatClock(seconds), testID: 'metered-time' },
          { label: t('ride.distance'), value: formatDistance(ride.metered_distance_m, 2) },
          { label: t('ride.estimatedFare'), value: formatMoney(ride.est_fare, ride.currency) },
        ]}
      />
    </>
  );
}
