import type { Role } from '@dpr/domain/wire/account';
import type { Ride } from '@dpr/domain/wire/ride';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '@/components/Button';
import { MenuButton } from '@/components/MenuButton';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { EmptyState, ErrorState, LoadingState } from '@/components/States';
import { errorMessage } from '@/lib/errors';
import { useHistory } from '@/lib/history';
import { RideCard } from './RideCard';

interface HistoryScreenProps {
  role: Role;
  onOpen: (ride: Ride) => void;
}

export function HistoryScreen({ role, onOpen }: HistoryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { rides, stale, query } = useHistory();
  const { refetch, fetchNextPage } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const nothing = rides ? (
    <EmptyState
      icon="time-outline"
      title={t('history.empty')}
      message={t('history.emptyMessage')}
    />
  ) : query.isError ? (
    <ErrorState message={errorMessage(query.error)} onRetry={refetch} />
  ) : (
    <LoadingState />
  );

  return (
    <Page title={t(`history.title.${role}`)} left={<MenuButton />} scroll={false}>
      <FlatList
        data={rides}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RideCard ride={item} role={role} onPress={() => onOpen(item)} />}
        contentContainerClassName="grow gap-3 px-5 pb-5 pt-2"
        ListHeaderComponent={
          stale ? <Notice icon="cloud-offline" message={t('history.stale')} /> : null
        }
        ListEmptyComponent={nothing}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              variant="outline"
              label={t('history.more')}
              busy={query.isFetchingNextPage}
              onPress={fetchNextPage}
            />
          ) : null
        }
      />
    </Page>
  );
}
