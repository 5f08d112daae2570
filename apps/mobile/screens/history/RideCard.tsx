import { formatMoney, NO_MONEY } from '@dpr/domain/money';
import type { Role } from '@dpr/domain/wire/account';
import type { Ride } from '@dpr/domain/wire/ride';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Divider } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { StopList } from '@/components/StopList';
import { Text } from '@/components/Text';
import { formatTimestamp, formatDuration } from '@/lib/format';

interface RideCardProps {
  ride: Ride;
  role: Role;
  onPress: () => void;
}

export function RideCard({ ride, role, onPress }: RideCardProps): ReactElement {
  const { t } = useTranslation();
  const other = role === 'driver' ? ride.passenger : ride.driver;
  const onTheWay = ride.stops.length - 1;
  return (
    <Pressable
      role="button"
      testID="past-ride"
      onPress={onPress}
      className="gap-3 rounded-card border border-line p-4 active:bg-surface"
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="small" tone="muted">
          {formatTimestamp(ride.started_at ?? ride.requested_at)}
        </Text>
        {onTheWay > 0 && (
          <Text variant="small" tone="muted">
            {t('history.stopsOnTheWay', { count: onTheWay })}
          </Text>
        )}
      </View>
      <StopList compact origin={ride.origin} stops={ride.stops.slice(-1)} />
      <Divider />
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {other?.name}
          </Text>
          <Text variant="small" tone="muted">
            {formatDuration(ride.metered_seconds)}
          </Text>
        </View>
        <Text variant="action" tabular>
          {formatMoney(ride.final_fare ?? NO_MONEY, ride.currency)}
        </Text>
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
    </Pressable>
  );
}
