import { applyEntry, NEW_METER, readMeter, type Meter, type MeterReading } from '@dpr/domain/meter';
import { breakTrack } from '@dpr/domain/odometer';
import type { MeterEntry } from '@dpr/domain/wire/meter';
import type { RideRow } from '../rides/ride-record.js';

const CLOCK_GRACE_S = 5;
/** A gap in the log up to this long is taken for a tunnel or a sleeping receiver. */
const ORDINARY_GAP_S = 600;

function mostSecondsPassed(ride: RideRow, now: Date): number {
  const passed = (now.getTime() - (ride.accepted_at ?? now).getTime()) / 1000;
  return Math.max(0, Math.floor(passed)) + CLOCK_GRACE_S;
}

/** A gap longer than the whole ride is a clock set forward, and would let any jump pass as travel. */
export function meterAfter(ride: RideRow, entry: MeterEntry, now: Date): Meter {
  const before = ride.meter ?? NEW_METER;
  const after = applyEntry(before, entry);
  const gapS = (after.elapsed_ms - before.elapsed_ms) / 1000;
  if (gapS <= Math.max(ORDINARY_GAP_S, mostSecondsPassed(ride, now))) return after;
  return applyEntry({ ...before, odometer: breakTrack(before.odometer) }, entry);
}

/** Whatever a phone's clock says, no more is metered than the server saw pass since acceptance. */
export function cappedReading(ride: RideRow, meter: Meter, now: Date, at?: number): MeterReading {
  const { seconds, distance_m } = readMeter(meter, at);
  return { seconds: Math.min(seconds, mostSecondsPassed(ride, now)), distance_m };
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
