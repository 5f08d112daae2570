import type { Place } from '@dpr/domain/wire/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { i18n } from '@/i18n';
import { Text } from './Text';

/** "Destination" for the last stop, "Stop 2" for one on the way. */
export const stopName = (index: number, count: number): string =>
  index === count - 1 ? i18n.t('common.destination') : i18n.t('common.stop', { number: index + 1 });

interface RailProps {
  kind: 'origin' | 'stop';
  last: boolean;
}

/** One row's stretch of the line that joins a trip: a dot for the origin, a square for a stop. */
export function Rail({ kind, last }: RailProps): ReactElement {
  const isOrigin = kind === 'origin';
  return (
    <View className="w-3 items-center self-stretch">
      <View className={`w-0.5 flex-1 ${isOrigin ? '' : 'bg-idle'}`} />
      <View
        className={`my-1 h-2.5 w-2.5 ${isOrigin ? 'rounded-full bg-accent' : 'rounded-sm bg-danger'}`}
      />
      <View className={`w-0.5 flex-1 ${last ? '' : 'bg-idle'}`} />
    </View>
  );
}

interface StopListProps {
  origin: Place;
  stops: readonly (Place & { outside_zone?: boolean })[];
  /** One line a place, with no captions. */
  compact?: boolean;
}

export function StopList({ origin, stops, compact = false }: StopListProps): ReactElement {
  const { t } = useTranslation();
  const rows = [
    { label: origin.label, caption: t('common.origin') },
    ...stops.map(({ label, outside_zone }, index) => {
      const name = stopName(index, stops.length);
      return { label, caption: outside_zone ? `${name} · ${t('common.outsideZone')}` : name };
    }),
  ];
  return (
    <View className="-my-1.5">
      {rows.map(({ label, caption }, index) => (
        <View key={index} className="flex-row gap-3">
          <Rail kind={index === 0 ? 'origin' : 'stop'} last={index === stops.length} />
          <View className="flex-1 py-1.5">
            {!compact && (
              <Text variant="caps" tone="muted">
                {caption}
              </Text>
            )}
            <Text variant="label" numberOfLines={compact ? 1 : 3}>
              {label}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
