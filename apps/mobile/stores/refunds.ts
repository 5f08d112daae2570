import { rideSchema, type Ride } from '@dpr/domain/wire/ride';
import { z } from 'zod';
import { create } from 'zustand';
import { isZero } from '@dpr/domain/money';
import { accountId } from './session';
import { get } from '@/lib/api';
import { cacheKey, readStored, writeCache } from '@/lib/storage';

const NAME = 'refunds';
const ridesSchema = z.array(rideSchema);

/** The user's rides on which cash is still to be handed back, dismissed or not. */
export const useRefunds = create<{ rides: Ride[] }>(() => ({ rides: [] }));

export const owesRefund = (ride: Ride): ride is Ride & { refund_due: string } =>
  ride.refund_due !== null && !isZero(ride.refund_due);

let newestCall = 0;

export async function restoreRefunds(account: string): Promise<void> {
  const call = newestCall;
  const rides = await readStored(cacheKey(account, NAME), ridesSchema).catch(() => null);
  if (rides && call === newestCall && account === accountId()) useRefunds.setState({ rides });
}

export async function refreshRefunds(): Promise<void> {
  const call = ++newestCall;
  const rides = await get('/me/refunds', ridesSchema);
  if (call === newestCall) keep(rides);
}

/** Takes any snapshot of any ride, and follows it up if it starts or ends a refund. */
export function noteRefund(ride: Ride): void {
  const { rides } = useRefunds.getState();
  const held = rides.find(({ id }) => id === ride.id);
  if (held ? held.version >= ride.version : !owesRefund(ride)) return;
  keep([...(owesRefund(ride) ? [ride] : []), ...rides.filter((other) => other !== held)]);
  refreshRefunds().catch(() => undefined);
}

function keep(rides: Ride[]): void {
  const account = accountId();
  useRefunds.setState({ rides });
  if (account) void writeCache(account, NAME, rides);
}
