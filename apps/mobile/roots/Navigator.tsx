import type { Profile } from '@dpr/domain/wire/account';
import { createDrawerNavigator, type DrawerScreenProps } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { OpenMenuContext } from '@/components/MenuButton';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { DriverFlow } from '@/screens/driver/DriverFlow';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { RideDetails } from '@/screens/history/RideDetails';
import { PassengerFlow } from '@/screens/passenger/PassengerFlow';
import { useOffer } from '@/stores/offer';
import { useRide } from '@/stores/ride';
import { colors } from '@/theme/colors';
import { Menu } from './Menu';

type Routes = {
  Home: undefined;
  History: undefined;
  RideDetails: { rideId: string };
  Profile: undefined;
};

const Drawer = createDrawerNavigator<Routes>();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

export function Navigator({ profile }: { profile: Profile }): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Drawer.Navigator
        drawerContent={(props) => <Menu {...props} profile={profile} />}
        screenLayout={({ children, navigation }) => (
          <OpenMenuContext value={navigation.openDrawer}>{children}</OpenMenuContext>
        )}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          drawerStyle: { width: Math.min(320, width - 56) },
          overlayColor: colors.scrim,
          // An edge swipe would fight the map's pan, and get past screens that offer no menu.
          swipeEnabled: false,
        }}
      >
        <Drawer.Screen name="Home">
          {(props) => <HomeFlow {...props} profile={profile} />}
        </Drawer.Screen>
        <Drawer.Screen name="History">
          {({ navigation }) => (
            <HistoryScreen
              role={profile.role}
              onOpen={({ id }) => navigation.navigate('RideDetails', { rideId: id })}
            />
          )}
        </Drawer.Screen>
        <Drawer.Screen name="RideDetails">
          {({ navigation, route: { params } }) => (
            <RideDetails
              key={params.rideId}
              rideId={params.rideId}
              onBack={() => navigation.navigate('History')}
            />
          )}
        </Drawer.Screen>
        <Drawer.Screen name="Profile">{() => <ProfileScreen profile={profile} />}</Drawer.Screen>
      </Drawer.Navigator>
    </NavigationContainer>
  );
}

/** Shows whatever screen the ride calls for, and comes to the front when that changes. */
function HomeFlow({
  navigation,
  profile,
}: DrawerScreenProps<Routes, 'Home'> & { profile: Profile }): ReactElement {
  const status = useRide(({ ride }) => ride?.status);
  const offerId = useOffer(({ offer }) => offer?.id);
  useEffect(() => {
    if (!status && !offerId) return;
    navigation.navigate('Home');
    navigation.closeDrawer();
  }, [navigation, status, offerId]);

  return profile.role === 'driver' ? <DriverFlow /> : <PassengerFlow />;
}
