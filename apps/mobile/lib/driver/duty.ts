import { driverStatusSchema, type DriverStatus, type StatusChange } from '@dpr/domain/wire/driver';
import { useDuty } from '@/stores/duty';
import { accountId } from '@/stores/session';
import { get, request } from '../api';
import { currentFix } from '../gps';
import { cacheKey, readStored, writeCache } from '../storage';
import { askForBackground } from './tracker';

const NAME = 'duty';

export async function restoreDuty(account: string): Promise<void> {
  const status = await readStored(cacheKey(account, NAME), driverStatusSchema).catch(() => null);
  if (account === accountId() && !useDuty.getState().status) useDuty.setState({ status });
}

export async function refreshDuty(): Promise<void> {
  const before = useDuty.getState().status;
  const status = await get('/me/status', driverStatusSchema);
  // The switch was moved meanwhile, and its answer is the newer one.
  if (useDuty.getState().status === before) keep(status);
}

/** Rejects with an `ApiError`. What is wrong with location is returned, as the driver can mend it. */
export async function goOnline(): Promise<'online' | 'denied' | 'no_position'> {
  const fix = await currentFix().catch(() => undefined);
  if (fix === undefined) return 'no_position';
  if (fix === null) return 'denied';
  useDuty.setState({ fix, fixAt: Date.now() });
  await askForBackground();
  await changeStatus({ online: true, lat: fix.lat, lng: fix.lng });
  return 'online';
}

export const goOffline = (): Promise<void> => changeStatus({ online: false });

const changeStatus = async (data: StatusChange): Promise<void> =>
  keep(await request(driverStatusSchema, { method: 'PUT', url: '/me/status', data }));

function keep(status: DriverStatus): void {
  const account = accountId();
  useDuty.setState({ status });
  if (account) void writeCache(account, NAME, status);
}
