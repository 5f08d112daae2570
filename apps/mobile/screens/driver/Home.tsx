import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { RideMap } from '@/components/map/RideMap';
import { MapScreen } from '@/components/MapScreen';
import { Notice } from '@/components/Notice';
import { RefundNotices } from '@/components/payment/RefundNotices';
import { VehicleRow } from '@/components/PersonCard';
import { QueryError } from '@/components/QueryError';
import { Spinner } from '@/components/Spinner';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { goOffline, goOnline, locateCar, refreshDuty } from '@/lib/driver/duty';
import { errorMessage, isRefusal } from '@/lib/errors';
import { useServiceArea } from '@/lib/queries';
import { useIsOffline } from '@/stores/connection';
import { useDuty } from '@/stores/duty';
import { SheetTitle } from '../passenger/RideParts';
import { DutySwitch } from './DutySwitch';
import { LocationNotice } from './LocationNotice';
import type { Accepting } from './OfferSheet';
import { QueueNotices, WaitingNotice } from './QueueNotices';

export function Home({ accept }: { accept: Accepting }): ReactElement {
  const { t } = useTranslation();
  const { status, fix } = useDuty();
  const noSignal = useIsOffline();
  const city = useServiceArea().data?.center;
  const [asked, setAsked] = useState(0);
  useEffect(() => void locateCar(), [asked]);

  const online = status?.online ?? false;
  const change = useMutation({
    mutationFn: async (wanted: boolean) => (wanted ? goOnline() : goOffline()),
    onMutate: accept.reset,
  });

  const centre = fix ?? city;
  const duty = online ? 'online' : 'offline';
  const message = online && noSignal ? 'unreachable' : (`${duty}Message` as const);
  return (
    <MapScreen
      map={<RideMap frame={centre ? [centre] : []} frameKey={`${asked}:${!fix}`} car={fix} />}
      status={
        status && <StatusPill label={t(`driver.home.${duty}`)} dot={online ? 'success' : 'idle'} />
      }
      action={
        <IconButton
          variant="floating"
          icon="locate"
          label={t('builder.locate')}
          onPress={() => setAsked(asked + 1)}
        />
      }
    >
      {status ? (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <SheetTitle
              title={t(`driver.home.${duty}Title`)}
              message={t(`driver.home.${message}`)}
            />
          </View>
          <DutySwitch value={online} busy={change.isPending} onChange={change.mutate} />
        </View>
      ) : (
        <UnknownDuty />
      )}
      {change.isError && <Notice tone="danger" message={errorMessage(change.error)} />}
      {isRefusal(accept.error) && (
        <Notice title={t('driver.offer.lost')} message={accept.error.message} />
      )}
      <LocationNotice tracking={online} />
      <RefundNotices />
      <QueueNotices />
      <WaitingNotice />
      {status?.vehicle ? (
        <Card>
          <VehicleRow vehicle={status.vehicle} />
        </Card>
      ) : (
        status && (
          <Notice
            tone="warning"
            title={t('driver.home.noVehicle')}
            message={t('driver.home.noVehicleMessage')}
          />
        )
      )}
    </MapScreen>
  );
}

/** A driver may still be online from another phone, so "offline" is not assumed. */
function UnknownDuty(): ReactElement {
  const { t } = useTranslation();
  const duty = useQuery({ queryKey: ['duty'], queryFn: refreshDuty });
  return duty.isError && !duty.isFetching ? (
    <QueryError query={duty} />
  ) : (
    <View className="min-h-14 flex-row items-center justify-center gap-3">
      <Spinner />
      <Text tone="muted">{t('driver.home.checking')}</Text>
    </View>
  );
}
