import type { Vehicle } from '@dpr/domain/wire/driver';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Card, Divider } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

export function AverageRating({ average }: { average: number | null }): ReactElement {
  const { t } = useTranslation();
  const rating = average?.toFixed(1);
  return (
    <View
      accessible
      role="img"
      aria-label={rating ? t('common.rated', { rating }) : t('common.unrated')}
      className="flex-row items-center gap-1"
    >
      <Icon name="star" size={15} color={rating ? 'star' : 'idle'} />
      <Text variant="small" tone="muted">
        {rating ?? t('common.unrated')}
      </Text>
    </View>
  );
}

/** Make, model and vehicle number, with the plate as a badge. */
export function VehicleRow({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const { make, model, plate, unit_number } = vehicle;
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="strong">{`${make} ${model}`}</Text>
        {unit_number ? (
          <Text variant="small" tone="muted">
            {t('common.unit', { number: unit_number })}
          </Text>
        ) : null}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('common.plate', { plate })}
        className="max-w-[55%] rounded-lg border-[1.5px] border-primary bg-white px-2.5 py-1.5"
      >
        <Text variant="action" tone="primary">
          {plate}
        </Text>
      </View>
    </View>
  );
}

interface PersonCardProps {
  person: { name: string; rating_avg: number | null };
  vehicle?: Vehicle | null;
}

export function PersonCard({ person, vehicle }: PersonCardProps): ReactElement {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar name={person.name} />
        <View className="flex-1 items-start">
          <Text variant="action" numberOfLines={2} className="max-w-full">
            {person.name}
          </Text>
          <AverageRating average={person.rating_avg} />
        </View>
      </View>
      {vehicle && (
        <>
          <Divider />
          <VehicleRow vehicle={vehicle} />
        </>
      )}
    </Card>
  );
}
