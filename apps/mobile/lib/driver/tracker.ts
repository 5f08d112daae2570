import * as Location from 'expo-location';
import { i18n } from '@/i18n';
import type { LocationAccess } from '@/stores/duty';
import { toFix, type GpsFix } from '../gps-fix';

export const TRACKING_TASK = 'driver-position';

// iOS ignores `timeInterval`, and a distance filter would silence a parked car.
const EVERY_SECOND: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

let watch: Location.LocationSubscription | null = null;

export async function askForBackground(): Promise<void> {
  await Location.requestBackgroundPermissionsAsync().catch(() => undefined);
}

/**
 * Follows the car as far as the driver allows. With background access the fixes go to the task in
 * `background-task.ts`, and otherwise to `onFixes`. Calling it again takes up a changed permission.
 */
export async function startTracking(onFixes: (fixes: GpsFix[]) => void): Promise<LocationAccess> {
  // A replacement phone lands in mid-ride without ever having been asked.
  const foreground = await Location.getForegroundPermissionsAsync();
  const { granted } =
    foreground.status === Location.PermissionStatus.UNDETERMINED
      ? await Location.requestForegroundPermissionsAsync()
      : foreground;
  if (!granted) {
    await stopTracking();
    return 'denied';
  }
  if (await startTask().catch(() => false)) {
    stopWatch();
    return 'always';
  }
  await stopTask();
  watch ??= await Location.watchPositionAsync(EVERY_SECOND, (at) => onFixes([toFix(at)]));
  return 'while_open';
}

export async function stopTracking(): Promise<void> {
  stopWatch();
  await stopTask();
}

async function startTask(): Promise<boolean> {
  if (!(await Location.getBackgroundPermissionsAsync()).granted) return false;
  await Location.startLocationUpdatesAsync(TRACKING_TASK, {
    ...EVERY_SECOND,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('driver.tracking.title'),
      notificationBody: i18n.t('driver.tracking.body'),
    },
  });
  return true;
}

async function stopTask(): Promise<void> {
  // Without background access, even asking whether the task runs is refused.
  const started = await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK).catch(() => false);
  if (started) await Location.stopLocationUpdatesAsync(TRACKING_TASK);
}

function stopWatch(): void {
  watch?.remove();
  watch = null;
}
