import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n';

export interface Notice {
  id: string;
  title: string;
  body: string;
}

const CHANNEL = 'rides';

export async function askForNotifications(): Promise<void> {
  // Android asks for the permission only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: i18n.t('status.notificationChannel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.requestPermissionsAsync();
}

/** Does nothing when notifications are denied: the news then waits in the app. */
export async function notify({ id, title, body }: Notice): Promise<void> {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}

export const withdrawNotification = (id: string): Promise<void> =>
  Notifications.dismissNotificationAsync(id);
