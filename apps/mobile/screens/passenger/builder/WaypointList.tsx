import { MAX_STOPS } from '@dpr/domain/limits';
import type { Geozone } from '@dpr/domain/wire/area';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { addStop, moveStop, useDraft } from '@/stores/draft';
import { LocationNotice } from '../LocationNotice';
import { OriginRow, StopRow } from './WaypointRows';

const CONTENT = { paddingHorizontal: 20 };

export function WaypointList({ zone }: { zone: Geozone | null }): ReactElement {
  const { t } = useTranslation();
  const { origin, stops } = useDraft();
  const full = stops.length >= MAX_STOPS;

  return (
    <>
      <View className="flex-row items-center justify-between gap-2 pb-1 pl-5 pr-1">
        <Text role="heading" variant="heading" className="shrink">
          {t('builder.title')}
        </Text>
        <Button
          variant="plain"
          icon="add"
          label={t('builder.addStop')}
          disabled={full}
          onPress={addStop}
        />
      </View>
      <ReorderableList
        data={stops}
        keyExtractor={({ key }) => key}
        renderItem={({ item, index }) => (
          <StopRow stop={item} index={index} count={stops.length} zone={zone} />
        )}
        onReorder={({ from, to }) => moveStop(from, to)}
        extraData={zone}
        contentContainerStyle={CONTENT}
        ListHeaderComponent={
          <View className="gap-2">
            {!origin.place && <LocationNotice />}
            <OriginRow origin={origin} />
          </View>
        }
        ListFooterComponent={
          <View className="gap-2 pb-2">
            <View className="h-2 rounded-b-card bg-surface" />
            {full && (
              <Text variant="small" tone="muted">
                {t('builder.stopLimit', { count: MAX_STOPS })}
              </Text>
            )}
          </View>
        }
      />
    </>
  );
}
