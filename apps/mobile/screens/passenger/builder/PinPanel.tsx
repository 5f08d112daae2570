import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { stopEditing, type Waypoint } from '@/stores/draft';

export function PinPanel({ waypoint, name }: { waypoint: Waypoint; name: string }): ReactElement {
  const { t } = useTranslation();
  const { place } = waypoint;
  return (
    <>
      <View className="gap-1">
        <Text variant="caps" tone="muted">
          {name}
        </Text>
        {/* One line, because a taller sheet would move the map under the user's finger. */}
        <Text role="heading" variant="action" numberOfLines={1}>
          {place?.label ?? t('builder.noPin')}
        </Text>
        <Text variant="small" tone="muted">
          {t('builder.pinHelp')}
        </Text>
      </View>
      <Button label={t('builder.done')} disabled={!place} onPress={stopEditing} />
    </>
  );
}
