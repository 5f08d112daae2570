import { TRACKED_STATUSES } from '@dpr/domain/ride-states';
import { positionReplySchema, type Position } from '@dpr/domain/wire/driver';
import { useConnection } from '@/stores/connection';
import { useDuty } from '@/stores/duty';
import { expectOffer } from '@/stores/offer';
import { queueSaved } from '@/stores/queue';
import { useRide } from '@/stores/ride';
import { post } from '../api';
import { isMinimised } from '../app-state';
import type { GpsFix } from '../gps-fix';
import { refreshMessages } from '../messages';
import { sendQueue } from '../queue/sender';
import { refreshRide } from '../rides';
import { emit } from '../socket';
import { logFixes } from './meter-log';

// A little under 5 and 10 s, because fixes come about once a second and never exactly.
const REPORT_ON_RIDE_MS = 4500;
const REPORT_IDLE_MS = 9500;

let reportedAt = 0;

/** Everything that follows from the car's position. Driven by fixes, because timers sleep. */
export async function takeFixes(delivery: readonly GpsFix[]): Promise<void> {
  const fixes = [...delivery].sort((a, b) => a.timestamp - b.timestamp);
  const fix = fixes.at(-1);
  if (!fix) return;
  const now = Date.now();
  useDuty.setState({ fix, fixAt: now });
  logFixes(fixes);

  const status = useRide.getState().ride?.status;
  const onRide = status !== undefined && TRACKED_STATUSES.includes(status);
  // While minimised, the report is also how an offer gets here, and an offer lasts 20 s.
  const interval = onRide || isMinimised() ? REPORT_ON_RIDE_MS : REPORT_IDLE_MS;
  if (Math.abs(now - reportedAt) < interval) return queueSaved();
  reportedAt = now;
  await Promise.allSettled([report(fix), sendQueue()]);
}

async function report({ lat, lng, heading }: GpsFix): Promise<void> {
  const position: Position = { lat, lng, heading };
  if (!isMinimised() && useConnection.getState().status === 'online') {
    await emit('driver.location', position);
    return;
  }
  const takeOffer = expectOffer();
  takeOffer((await post('/me/location', positionReplySchema, position)).offer);

  // A sleeping socket would leave the driver heading for a ride that has been cancelled.
  const status = useRide.getState().ride?.status;
  if (status !== 'accepted' && status !== 'driver_arrived') return;
  await refreshRide();
  if (useRide.getState().ride?.status === 'cancelled') await refreshMessages();
}
