import { openQueue } from '@/stores/queue';
import { restoreRide } from '@/stores/ride';
import { restoreDuty } from './duty';
import { restoreMeterClock } from './meter-clock';

/** The queue comes last: its being ready is what lets the meter be shown and written to. */
export async function restoreDriver(account: string): Promise<void> {
  await Promise.all([restoreRide(account), restoreMeterClock(account), restoreDuty(account)]);
  await openQueue(account);
}
