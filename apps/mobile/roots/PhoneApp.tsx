import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { startPhone } from '@/lib/start-phone';
import { Entrance } from '@/screens/account/Entrance';
import { Frame } from './Frame';
import { Navigator } from './Navigator';

export function PhoneApp(): ReactElement {
  useEffect(startPhone, []);
  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <Frame entrance={<Entrance />} app={(profile) => <Navigator profile={profile} />} />
    </GestureHandlerRootView>
  );
}
