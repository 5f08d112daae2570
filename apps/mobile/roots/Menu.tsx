import type { Profile } from '@dpr/domain/wire/account';
import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '@/components/Avatar';
import { Divider } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { AverageRating } from '@/components/PersonCard';
import { Text } from '@/components/Text';
import { SignOutRow } from '@/screens/account/SignOutRow';

export function Menu({
  state,
  navigation,
  profile,
}: DrawerContentComponentProps & { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const closed = useDrawerStatus() === 'closed';
  const rows = [
    { route: 'Home', icon: 'home-outline', label: t('common.home') },
    { route: 'History', icon: 'time-outline', label: t(`history.title.${profile.role}`) },
    { route: 'Profile', icon: 'person-outline', label: t('account.profile') },
  ] as const;

  return (
    <View
      role="navigation"
      aria-hidden={closed}
      className={`flex-1 ${closed ? 'web:invisible' : ''}`}
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <ScrollView contentContainerClassName="gap-3 p-3">
        <View className="items-end">
          <IconButton icon="close" label={t('common.close')} onPress={navigation.closeDrawer} />
        </View>
        <View className="flex-row items-center gap-3.5 px-3 pb-2">
          <Avatar name={profile.name} size={56} />
          <View className="flex-1 gap-0.5">
            <Text variant="action" numberOfLines={2}>
              {profile.name}
            </Text>
            <AverageRating average={profile.rating_avg} />
          </View>
        </View>
        <Divider />
        <View>
          {rows.map(({ route, icon, label }) => (
            <ListRow
              key={route}
              icon={icon}
              label={label}
              selected={state.routeNames[state.index] === route}
              onPress={() => {
                navigation.navigate(route);
                navigation.closeDrawer();
              }}
            />
          ))}
        </View>
        <Divider />
        <SignOutRow />
      </ScrollView>
    </View>
  );
}
