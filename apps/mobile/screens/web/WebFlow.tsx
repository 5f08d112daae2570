import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { LoadingState } from '@/components/States';
import { Text } from '@/components/Text';
import { useDraft } from '@/stores/draft';
import { useRide } from '@/stores/ride';
import { DriverArrived } from '../passenger/DriverArrived';
import { DriverEnRoute } from '../passenger/DriverEnRoute';
import { NoRide } from '../passenger/NoRide';
import { Searching } from '../passenger/Searching';

// Dragging stops brings the gesture and animation libraries, which the first page can do without.
const TripBuilder = lazy(async () => ({
  default: (await import('../passenger/builder/TripBuilder')).TripBuilder,
}));

/** The passenger's flow as far as the driver's arrival. */
export function WebFlow(): ReactElement {
  const { t } = useTranslation();
  const { ride, ready } = useRide();
  const draftReady = useDraft((draft) => draft.ready);

  if (!ready || !draftReady) return <LoadingState />;
  // A completed ride is passed over, not dismissed: the phone app still owes its confirmation.
  // After an unpaid one, the server's answer to Request says what is due.
  if (!ride || ride.status === 'completed' || ride.unpaid_at) {
    return (
      <Suspense fallback={<LoadingState />}>
        <TripBuilder channel="web" note={<CashNote />} />
      </Suspense>
    );
  }
  switch (ride.status) {
    case 'searching':
      return <Searching ride={ride} />;
    case 'no_driver':
    case 'cancelled':
      return <NoRide key={ride.id} ride={ride} channel="web" />;
    case 'accepted':
      return <DriverEnRoute ride={ride} />;
    default:
      return <DriverArrived ride={ride} message={t('web.arrivedMessage')} />;
  }
}

function CashNote(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 py-1">
      <Icon name="cash-outline" color="primary" />
      <Text variant="label">{t('web.payCash')}</Text>
    </View>
  );
}
