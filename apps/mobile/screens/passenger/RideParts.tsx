import type { Ride } from '@dpr/domain/wire/ride';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GuardedButton, type ButtonProps } from '@/components/Button';
import { Card } from '@/components/Card';
import { QuestionDialog } from '@/components/Dialog';
import { PersonCard } from '@/components/PersonCard';
import { StatusPill } from '@/components/StatusPill';
import { StopList } from '@/components/StopList';
import { Text } from '@/components/Text';
import { errorMessage } from '@/lib/errors';
import { cancelRide } from '@/lib/rides';
import { useClock } from '@/lib/use-clock';
import { useDriverPosition } from '@/stores/driver-position';
import { EstimateFigures } from './EstimateFigures';

export interface RideProps {
  ride: Ride;
}

const SEEN_LATELY_S = 30;

export function SheetTitle({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View className="gap-1">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {message ? (
        <Text variant="small" tone="muted">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

export function TripCard({ ride }: RideProps): ReactElement {
  return (
    <Card>
      <StopList origin={ride.origin} stops={ride.stops} />
    </Card>
  );
}

export function RideEstimate({ ride }: RideProps): ReactElement {
  return (
    <EstimateFigures
      distance={ride.est_distance_m}
      duration={ride.est_duration_s}
      fare={ride.est_fare}
      currency={ride.currency}
    />
  );
}

export function DriverCard({ ride }: RideProps): ReactElement | null {
  return ride.driver && <PersonCard person={ride.driver} vehicle={ride.vehicle} />;
}

/** The ride's status, or how old the car's position is once that is over half a minute. */
export function TrackingPill({ ride, label }: RideProps & { label: string }): ReactElement {
  const { t } = useTranslation();
  const position = useDriverPosition(ride.id);
  const now = useClock();
  const seconds = position ? Math.floor((now - position.seenAt) / 1000) : 0;
  return seconds > SEEN_LATELY_S ? (
    <StatusPill dot="star" label={t('ride.lastSeen', { seconds })} />
  ) : (
    <StatusPill label={label} />
  );
}

interface CancelRideProps extends RideProps, Pick<ButtonProps, 'variant'> {
  /** What cancelling means. The passenger's wording by default. */
  message?: string;
}

export function CancelRide({ ride, variant, message }: CancelRideProps): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const cancel = useMutation({ mutationFn: () => cancelRide(ride.id) });
  return (
    <>
      <GuardedButton variant={variant} label={t('ride.cancel')} onPress={() => setAsking(true)} />
      <QuestionDialog
        destructive
        visible={asking}
        title={t('ride.cancelTitle')}
        message={message ?? t(ride.driver ? 'ride.cancelMessage' : 'ride.cancelSearchMessage')}
        confirmLabel={t('ride.cancelConfirm')}
        cancelLabel={t('ride.keep')}
        busy={cancel.isPending}
        error={cancel.isError ? errorMessage(cancel.error) : undefined}
        onConfirm={cancel.mutate}
        onClose={() => {
          setAsking(false);
          cancel.reset();
        }}
      />
    </>
  );
}
