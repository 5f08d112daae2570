import type { Channel } from '@dpr/domain/wire/trip';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { RideMap } from '@/components/map/RideMap';
import { tripPins } from '@/components/map/trip-pins';
import { MapScreen } from '@/components/MapScreen';
import { Notice } from '@/components/Notice';
import { errorMessage } from '@/lib/errors';
import { dismissRide, requestRide } from '@/lib/rides';
import { useIsOnline } from '@/stores/connection';
import { reopenTrip } from '@/stores/draft';
import { SheetTitle, TripCard, type RideProps } from './RideParts';

/** A ride that ended before it began: no driver was found, or it was cancelled. */
export function NoRide({ ride, channel }: RideProps & { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  const online = useIsOnline();
  const retry = useMutation({ mutationFn: () => requestRide(ride, channel) });
  const cancelled = ride.status === 'cancelled';
  const points = [ride.origin, ...ride.stops];

  function leave(): void {
    if (!cancelled) reopenTrip(ride);
    dismissRide(ride.id);
  }

  return (
    <MapScreen
      map={<RideMap frame={points} route={points} pins={tripPins(ride)} />}
      footer={
        <>
          {retry.isError && <Notice tone="danger" message={errorMessage(retry.error)} />}
          <Button
            label={t(cancelled ? 'ride.requestAgain' : 'common.retry')}
            disabled={!online}
            busy={retry.isPending}
            onPress={retry.mutate}
          />
          <Button
            variant="plain"
            label={t(cancelled ? 'common.close' : 'ride.changeTrip')}
            onPress={leave}
          />
        </>
      }
    >
      {cancelled ? (
        <SheetTitle
          title={t('ride.cancelled')}
          message={t(
            ride.cancelled_by === 'driver' ? 'ride.cancelledByDriver' : 'ride.cancelledMessage',
          )}
        />
      ) : (
        <SheetTitle title={t('ride.noDriver')} message={t('ride.noDriverMessage')} />
      )}
      <TripCard ride={ride} />
    </MapScreen>
  );
}
