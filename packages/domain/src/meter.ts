import { addFix, breakTrack, metresTravelled, NEW_ODOMETER, type Odometer } from './odometer.js';
import type { MeterEntry } from './wire/meter.js';

/** All that the log says so far. Phone and server fold the same entries into the same state. */
export interface Meter {
  seq: number;
  phase: 'idle' | 'running' | 'paused' | 'ended';
  /** The phone's clock at the newest entry. */
  clock: number | null;
  /** Where `clock` stood when it last leapt back, so that a leap forward again is not charged. */
  clock_before_reset: number | null;
  /** Time with a segment open, up to `clock`. */
  metered_ms: number;
  /** Time since the first Play, pauses included, up to `clock`. */
  elapsed_ms: number;
  odometer: Odometer;
}

export interface MeterReading {
  seconds: number;
  distance_m: number;
}

export const NEW_METER: Meter = {
  seq: 0,
  phase: 'idle',
  clock: null,
  clock_before_reset: null,
  metered_ms: 0,
  elapsed_ms: 0,
  odometer: NEW_ODOMETER,
};

/** An entry less far behind than this was merely stamped late; beyond it, the clock was reset. */
const CLOCK_RESET_MS = 60_000;

/** Takes the entry numbered `meter.seq + 1`. Entries after `end` are counted and ignored. */
export function applyEntry(meter: Meter, entry: MeterEntry): Meter {
  const next = { ...advanceClock(meter, entry.at), seq: entry.seq };
  if (next.phase === 'ended') return next;
  if (entry.type === 'play') next.phase = 'running';
  if (next.phase !== 'running' && next.phase !== 'paused') return next;

  // A fix stamped before the entry ahead of it may show where the car was during a pause.
  const isStale = entry.type === 'fix' && meter.clock !== null && entry.at < meter.clock;
  if (next.phase === 'running' && !isStale && entry.lat != null && entry.lng != null) {
    const { lat, lng, accuracy_m = null } = entry;
    next.odometer = addFix(next.odometer, { lat, lng, accuracy_m, at: next.elapsed_ms });
  }
  if (entry.type === 'pause') return stop(next, 'paused');
  return entry.type === 'end' ? stop(next, 'ended') : next;
}

/** Applies the entries that continue the log. Known ones, and any after a gap, are left out. */
export function applyEntries(meter: Meter, entries: readonly MeterEntry[]): Meter {
  return continuation(meter.seq, entries).reduce(applyEntry, meter);
}

export function continuation(seq: number, entries: readonly MeterEntry[]): MeterEntry[] {
  const run: MeterEntry[] = [];
  for (const entry of [...entries].sort((a, b) => a.seq - b.seq)) {
    if (entry.seq === seq + run.length + 1) run.push(entry);
  }
  return run;
}

/** Ends a trip at its last entry, for a phone that will never send `end`. */
export const endMeter = (meter: Meter): Meter => stop(meter, 'ended');

/** With `at`, on the phone's clock, an open segment is counted up to that moment. */
export function readMeter(meter: Meter, at?: number): MeterReading {
  const { metered_ms } = at === undefined ? meter : advanceClock(meter, at);
  return {
    seconds: Math.round(metered_ms / 1000),
    distance_m: Math.round(metresTravelled(meter.odometer)),
  };
}

const stop = (meter: Meter, phase: 'paused' | 'ended'): Meter => ({
  ...meter,
  phase,
  odometer: breakTrack(meter.odometer),
});

function advanceClock(meter: Meter, at: number): Meter {
  if (meter.phase === 'ended') return meter;
  if (meter.phase === 'idle' || meter.clock === null) return { ...meter, clock: at };
  const { clock, clock_before_reset: before } = meter;
  if (at < clock - CLOCK_RESET_MS) return { ...meter, clock: at, clock_before_reset: clock };

  // A cached fix with an old stamp looks like a reset, until the next entry leaps back again.
  const isBack = before !== null && at > clock + CLOCK_RESET_MS && at > before - CLOCK_RESET_MS;
  const since = isBack ? Math.max(clock, before) : clock;
  const step = Math.max(0, at - since);
  return {
    ...meter,
    clock: since + step,
    elapsed_ms: meter.elapsed_ms + step,
    metered_ms: meter.metered_ms + (meter.phase === 'running' ? step : 0),
  };
}
