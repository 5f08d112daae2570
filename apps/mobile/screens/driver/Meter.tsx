import { formatMoney } from '@dpr/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GuardedButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { RideMap } from '@/components/map/RideMap';
import { tripPins } from '@/components/map/trip-pins';
import { MapScreen } from '@/components/MapScreen';
import { PersonCard } from '@/components/PersonCard';
import { StatusPill } from '@/components/StatusPill';
import { StopList } from '@/components/StopList';
import { Text, type TextProps } from '@/components/Text';
import { clockOffset } from '@/lib/driver/meter-clock';
import { pressMeter } from '@/lib/driver/meter-log';
import { figuresOf, meterOf } from '@/lib/driver/progress';
import { formatClock, formatDistance } from '@/lib/format';
import { useClock } from '@/lib/use-clock';
import { useIsOffline } from '@/stores/connection';
import { useDuty } from '@/stores/duty';
import { useQueue } from '@/stores/queue';
import { CancelRide, SheetTitle, type RideProps } from '../passenger/RideParts';
import { LocationNotice } from './LocationNotice';
import { QueueNotices } from './QueueNotices';

/** Finer than a second, so that the clock never skips or repeats one. */
const TICK_MS = 250;

const PILLS = {
  idle: { label: 'driver.pickup.waiting', dot: 'accent' },
  running: { label: 'driver.meter.running', dot: 'success' },
  paused: { label: 'driver.meter.paused', dot: 'star' },
  ended: { label: 'driver.meter.paused', dot: 'star' },
} as const;

/** From the arrival to the end of the trip. Nothing here waits for the network. */
export function Meter({ ride }: RideProps): ReactElement {
  const { t } = useTranslation();
  const car = useDuty((duty) => duty.fix);
  const phase = useQueue(({ commands }) => meterOf(ride, commands).phase);
  const untold = useIsOffline() && ride.arrived_at === null;
  const running = phase === 'running';
  const route = [ride.origin, ...ride.stops];

  return (
    <MapScreen
      map={
        <RideMap
          frame={car ? [...route, car] : route}
          route={route}
          pins={tripPins(ride)}
          car={car}
        />
      }
      status={<StatusPill label={t(PILLS[phase].label)} dot={PILLS[phase].dot} />}
      footer={
        <>
          <GuardedButton
            icon={running ? 'pause' : 'play'}
            label={t(running ? 'driver.meter.pause' : 'driver.meter.play')}
            onPress={() => pressMeter(running ? 'pause' : 'play')}
          />
          {phase === 'idle' ? (
            <CancelRide
              ride={ride}
              variant="plain-danger"
              message={t('driver.pickup.cancelMessage')}
            />
          ) : (
            <GuardedButton
              variant="outline"
              label={t('driver.meter.end')}
              onPress={() => pressMeter('end')}
            />
          )}
        </>
      }
    >
      {phase === 'idle' ? (
        <>
          <SheetTitle
            title={t('driver.pickup.boarding')}
            message={t(untold ? 'driver.pickup.untold' : 'driver.pickup.told', {
              name: ride.passenger.name,
            })}
          />
          <PersonCard person={ride.passenger} />
        </>
      ) : (
        <Face ride={ride} paused={!running} />
      )}
      <LocationNotice onRide />
      <QueueNotices />
      <Card>
        <StopList compact origin={ride.origin} stops={ride.stops} />
      </Card>
    </MapScreen>
  );
}

function Face({ ride, paused }: RideProps & { paused: boolean }): ReactElement {
  const { t } = useTranslation();
  const commands = useQueue((queue) => queue.commands);
  const { fare, seconds, distance_m } = figuresOf(
    ride,
    commands,
    useClock(TICK_MS) + clockOffset(ride),
  );
  return (
    <View className="gap-2">
      <Dial
        testID="meter-fare"
        variant="figure"
        tone={paused ? 'muted' : 'primary'}
        label={t(paused ? 'driver.meter.farePaused' : 'driver.meter.fare')}
      >
        {formatMoney(fare.total, fare.currency)}
      </Dial>
      <View className="flex-row">
        <Dial testID="meter-time" variant="title" label={t('driver.meter.time')}>
          {formatClock(seconds)}
        </Dial>
        <View className="w-px bg-line" />
        <Dial testID="meter-distance" variant="title" label={t('driver.meter.distance')}>
          {formatDistance(distance_m, 2)}
        </Dial>
      </View>
    </View>
  );
}

function Dial({ label, ...figure }: TextProps & { label: string }): ReactElement {
  return (
    <View accessible className={`items-center ${figure.variant === 'figure' ? '' : 'flex-1'}`}>
      <Text variant="caps" tone="muted">
        {label}
      </Text>
      <Text tabular numberOfLines={1} adjustsFontSizeToFit {...figure} />
    </View>
  );
}
