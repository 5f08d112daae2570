import type { Geozone } from '@dpr/domain/wire/area';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { onKeys } from '@/components/on-keys';
import { Rail, stopName } from '@/components/StopList';
import { Text } from '@/components/Text';
import { Toggle } from '@/components/Toggle';
import { countsAsOutside } from '@/lib/draft-trip';
import { changeWaypoint, edit, moveStop, removeStop, type Waypoint } from '@/stores/draft';
import { useLocation } from '@/stores/location';

export function OriginRow({ origin }: { origin: Waypoint }): ReactElement {
  const { t } = useTranslation();
  const locating = useLocation(({ status }) => status === 'locating');
  return (
    <View className="flex-row gap-3 rounded-t-card bg-surface pl-4 pr-1">
      <Rail kind="origin" last={false} />
      <View className="flex-1 pt-1">
        <PlaceLine
          waypoint={origin}
          name={t('common.origin')}
          prompt={t(locating ? 'builder.locating' : 'builder.chooseOrigin')}
        />
      </View>
    </View>
  );
}

interface StopRowProps {
  stop: Waypoint;
  index: number;
  count: number;
  zone: Geozone | null;
}

export function StopRow({ stop, index, count, zone }: StopRowProps): ReactElement {
  const { t } = useTranslation();
  const name = stopName(index, count);
  const last = index === count - 1;
  return (
    <View testID="stop" className="bg-surface pl-4 pr-1">
      <View className="flex-row gap-3">
        <Rail kind="stop" last={last} />
        <View className="flex-1 border-t border-line">
          <PlaceLine
            waypoint={stop}
            name={name}
            prompt={t(count === 1 ? 'builder.whereTo' : 'builder.chooseStop')}
          />
        </View>
      </View>
      <View className="flex-row items-center">
        <View className={`ml-[5px] mr-[17px] w-0.5 self-stretch ${last ? '' : 'bg-idle'}`} />
        <View className="flex-1 items-start">
          {stop.place && (
            <Toggle
              label={t('common.outsideZone')}
              name={t('builder.outsideZoneOf', { name })}
              value={countsAsOutside(stop, zone)}
              onChange={(zoneChoice) => changeWaypoint(stop.key, { zoneChoice })}
            />
          )}
        </View>
        {count > 1 && (
          <>
            <IconButton
              variant="bare"
              icon="trash-outline"
              label={t('builder.remove', { name })}
              onPress={() => removeStop(stop.key)}
            />
            <ReorderHandle name={name} index={index} />
          </>
        )}
      </View>
    </View>
  );
}

interface PlaceLineProps {
  waypoint: Waypoint;
  name: string;
  prompt: string;
}

function PlaceLine({ waypoint: { key, place }, name, prompt }: PlaceLineProps): ReactElement {
  const { t } = useTranslation();
  const label = place?.label ?? prompt;
  return (
    <View className="flex-row items-center">
      <Pressable
        role="button"
        aria-label={`${name}: ${label}`}
        onPress={() => edit(key, 'search')}
        className="min-h-14 flex-1 justify-center py-2 active:opacity-60"
      >
        <Text variant="caps" tone="muted">
          {name}
        </Text>
        <Text variant="strong" tone={place ? 'ink' : 'accent'} numberOfLines={2}>
          {label}
        </Text>
      </Pressable>
      {place && (
        <IconButton
          variant="bare"
          icon="location-outline"
          label={t('builder.adjustPin', { name })}
          onPress={() => edit(key, 'pin')}
        />
      )}
    </View>
  );
}

/** Dragged by finger or mouse, stepped by arrow keys or by a screen reader's actions. */
function ReorderHandle({ name, index }: { name: string; index: number }): ReactElement {
  const { t } = useTranslation();
  const drag = useReorderableDrag();
  const up = (): void => moveStop(index, index - 1);
  const down = (): void => moveStop(index, index + 1);
  return (
    <Pressable
      role="button"
      aria-label={`${t('builder.reorder', { name })}. ${t('builder.reorderHelp')}`}
      accessibilityActions={[
        { name: 'up', label: t('builder.moveUp') },
        { name: 'down', label: t('builder.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => (nativeEvent.actionName === 'up' ? up() : down())}
      onPointerDown={drag}
      onTouchStart={drag}
      className="h-11 w-11 items-center justify-center active:opacity-60 web:cursor-grab web:touch-none"
      {...onKeys({ ArrowUp: up, ArrowDown: down })}
    >
      <Icon name="reorder-three" size={26} color="muted" />
    </Pressable>
  );
}
