import { distanceBetween } from '@dpr/domain/geo';
import type { Meter } from '@dpr/domain/meter';
import { TRACKED_STATUSES } from '@dpr/domain/ride-states';
import type { MeterEntry } from '@dpr/domain/wire/meter';
import type { Ride } from '@dpr/domain/wire/ride';
import { useDuty } from '@/stores/duty';
import { addCommand, replaceCommand, useQueue } from '@/stores/queue';
import { useRide } from '@/stores/ride';
import type { GpsFix } from '../gps-fix';
import { waitingFor } from '../queue/format';
import { sendQueue } from '../queue/sender';
import { fixClockOffset } from './meter-clock';
import { meterOf } from './progress';

type Button = 'play' | 'pause' | 'end';

const FIX_EVERY_MS = 5000;
const FIX_EVERY_M = 10;
const FRESH_FIX_MS = 3000;
const ENTRIES_PER_COMMAND = 200;

const ALLOWED_IN: Record<Button, readonly Meter['phase'][]> = {
  play: ['idle', 'paused'],
  pause: ['running'],
  end: ['running', 'paused'],
};

let lastLogged: { fix: GpsFix; at: number } | null = null;

export function pressMeter(type: Button): void {
  const trip = currentTrip();
  if (!trip || !ALLOWED_IN[type].includes(trip.meter.phase)) return;
  const now = Date.now();
  const { fix, fixAt } = useDuty.getState();
  // A segment begins and ends where the car is, not at the nearest fix that was logged.
  const where = fix && Math.abs(now - fixAt) <= FRESH_FIX_MS ? placeOf(fix) : {};
  lastLogged = null;
  append(trip.ride, [{ type, at: now + fixClockOffset(trip.ride), ...where }]);
  void sendQueue();
}

/**
 * Logs one delivery of fixes, oldest first. A fix's own stamp may be GPS time or stale, so it only
 * tells how long before the newest of the delivery that fix was taken.
 */
export function logFixes(fixes: readonly GpsFix[]): void {
  const trip = currentTrip();
  const newest = fixes.at(-1);
  if (!newest || trip?.meter.phase !== 'running') return;
  const now = Date.now() + fixClockOffset(trip.ride);
  const logReaches = Math.min(now, trip.meter.clock ?? now);

  const entries: Omit<MeterEntry, 'seq'>[] = [];
  for (const fix of fixes) {
    const at = Math.round(now - (newest.timestamp - fix.timestamp));
    // One delivered late may have been taken before Play, or during a pause.
    if (at < logReaches || !isDue(fix, at)) continue;
    lastLogged = { fix, at };
    entries.push({ type: 'fix', at, ...placeOf(fix) });
  }
  if (entries.length > 0) append(trip.ride, entries);
}

const isDue = (fix: GpsFix, at: number): boolean =>
  !lastLogged ||
  Math.abs(at - lastLogged.at) >= FIX_EVERY_MS ||
  distanceBetween(lastLogged.fix, fix) >= FIX_EVERY_M;

const placeOf = ({ lat, lng, accuracy_m }: GpsFix): Partial<MeterEntry> => ({
  lat,
  lng,
  accuracy_m,
});

function currentTrip(): { ride: Ride; meter: Meter } | null {
  const { ride } = useRide.getState();
  const { ready, commands } = useQueue.getState();
  if (!ready || !ride || !TRACKED_STATUSES.includes(ride.status)) return null;
  return { ride, meter: meterOf(ride, commands) };
}

function append(ride: Ride, unnumbered: Omit<MeterEntry, 'seq'>[]): void {
  const { commands } = useQueue.getState();
  const last = waitingFor(commands, ride.id).at(-1);
  const log = last?.action.type === 'meter' ? last.action : null;
  const seq = Math.max(meterOf(ride, commands).seq, log?.entries.at(-1)?.seq ?? 0);
  const entries = unnumbered.map((entry, index) => ({ ...entry, seq: seq + index + 1 }));

  if (last && log && log.entries.length < ENTRIES_PER_COMMAND) {
    replaceCommand({ ...last, action: { ...log, entries: [...log.entries, ...entries] } });
  } else {
    addCommand(ride, { type: 'meter', clock_offset: fixClockOffset(ride), entries });
  }
}
