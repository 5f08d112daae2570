import { driverStatusSchema, type DriverStatus, type StatusChange } from '@dpr/domain/wire/driver';
import { useDuty } from '@/stores/duty';
import { accountId } from '@/stores/session';
import { get, request } from '../api';
import { currentFix } from '../gps';
import type { GpsFix } from '../gps-fix';
import { cacheKey, readStored, writeCache } from '../storage';
import { askForBackground } from './tracker';

const NAME = 'duty';

export async function restoreDuty(account: string): Promise<void> {
  const status = await readStored(cacheKey(account, NAME), driverStatusSchema).catch(() => null);
  if (account === accountId() && !useDuty.getState().status) useDuty.setState({ status });
}

export async function refreshDuty(): Promise<DriverStatus> {
  const before = useDuty.getState().status;
  const status = await get('/me/status', driverStatusSchema);
  // The switch was moved meanwhile, and its answer is the newer one.
  if (useDuty.getState().status === before) keep(status);
  return status;
}

/** Finds the car once, for the map and for going online. Null when location is refused or silent. */
export async function locateCar(): Promise<GpsFix | null> {
  const fix = await currentFix().catch(() => undefined);
  if (fix) useDuty.setState({ fix, fixAt: Date.now() });
  useDuty.setState({ locateFailure: fix ? null : fix === null ? 'denied' : 'no_position' });
  return fix ?? null;
}

/** Rejects with an `ApiError`. With no position the driver stays offline, and Home says why. */
export async function goOnline(): Promise<void> {
  const fix = await locateCar();
  if (!fix) return;
  await askForBackground();
  await changeStatus({ online: true, lat: fix.lat, lng: fix.lng });
}

export const goOffline = (): Promise<void> => changeStatus({ online: false });

const changeStatus = async (data: StatusChange): Promise<void> =>
  keep(await request(driverStatusSchema, { method: 'PUT', url: '/me/status', data }));

function keep(status: DriverStatus): void {
  const account = accountId();
  useDuty.setState({ status });
  if (account) void writeCache(account, NAME, status);
}
