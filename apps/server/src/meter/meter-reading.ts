import { readMeter, type Meter, type MeterReading } from '@dpr/domain/meter';
import type { RideRow } from '../rides/ride-record.js';

const CLOCK_GRACE_S = 5;

/** Whatever a phone's clock says, no more is metered than the server saw pass since acceptance. */
export function cappedReading(ride: RideRow, meter: Meter, now: Date, at?: number): MeterReading {
  const { seconds, distance_m } = readMeter(meter, at);
  const passed = (now.getTime() - (ride.accepted_at ?? now).getTime()) / 1000;
  return {
    seconds: Math.min(seconds, Math.max(0, Math.floor(passed)) + CLOCK_GRACE_S),
    distance_m,
  };
}

/** What the clock that stamps the log reads now, going by the last batch. */
export function phoneClock(
  { meter_sent_at, meter_heard_at }: RideRow,
  now: Date,
): number | undefined {
  if (meter_sent_at === null || meter_heard_at === null) return undefined;
  return meter_sent_at + now.getTime() - meter_heard_at.getTime();
}

export function currentReading(ride: RideRow, now: Date): MeterReading {
  return ride.status === 'in_progress' && ride.meter
    ? cappedReading(ride, ride.meter, now, phoneClock(ride, now))
    : { seconds: ride.metered_seconds, distance_m: ride.metered_distance_m };
}
