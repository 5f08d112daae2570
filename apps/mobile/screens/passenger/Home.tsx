import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { RideMap } from '@/components/map/RideMap';
import { MapScreen } from '@/components/MapScreen';
import { RefundNotices } from '@/components/payment/RefundNotices';
import { Text } from '@/components/Text';
import { useServiceArea } from '@/lib/queries';
import { openBuilder } from '@/stores/draft';
import { locate, useLocation } from '@/stores/location';
import { LocationNotice } from './LocationNotice';

export function Home(): ReactElement {
  const { t } = useTranslation();
  const point = useLocation((location) => location.point);
  const city = useServiceArea().data?.center;
  const [asked, setAsked] = useState(0);
  useEffect(() => void locate(), [asked]);

  const centre = point ?? city;
  return (
    <MapScreen
      map={
        <RideMap
          frame={centre ? [centre] : []}
          frameKey={`${asked}:${point?.lat}:${point?.lng}`}
          pins={point ? [{ id: 'here', kind: 'position', point, title: t('common.position') }] : []}
        />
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
      <Pressable
        role="button"
        onPress={openBuilder}
        className="min-h-field flex-row items-center gap-3 rounded-card border border-line bg-surface px-4 active:bg-line"
      >
        <Icon name="search" size={22} color="primary" />
        <Text variant="action" className="flex-1">
          {t('builder.whereTo')}
        </Text>
        <Icon name="arrow-forward" color="muted" />
      </Pressable>
      <LocationNotice />
      <RefundNotices />
    </MapScreen>
  );
}
