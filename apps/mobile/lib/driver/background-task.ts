import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { useQueue } from '@/stores/queue';
import { restoreSession, useSession } from '@/stores/session';
import { toFix } from '../gps-fix';
import { takeFixes } from './position';
import { restoreDriver } from './restore';
import { stopTracking, TRACKING_TASK } from './tracker';

// The system may start the app for this task alone, with nothing restored and no screen.
defineTask<{ locations: LocationObject[] }>(TRACKING_TASK, async ({ data, error }) => {
  if (error) return;
  if (useSession.getState().status === 'loading') await restoreSession();
  const { profile } = useSession.getState();
  if (profile?.role !== 'driver') return stopTracking();
  if (!useQueue.getState().ready) await restoreDriver(profile.id);
  await takeFixes(data.locations.map(toFix));
});
