import { calculateFare } from '@dpr/domain/fare';
import { applyEntries, NEW_METER, readMeter } from '@dpr/domain/meter';
import type { MeterEntry } from '@dpr/domain/wire/meter';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ENGINES } from './support/engines.js';
import { north, rideUntil, sendMeter } from './support/rides.js';
import { useWorld } from './support/world.js';

const HOUR_MS = 3_600_000;

const steps = fc.array(
  fc.record({
    type: fc.constantFrom(...(['fix', 'fix', 'fix', 'fix', 'pause', 'play'] as const)),
    ms: fc.integer({ min: 500, max: 30_000 }),
    speed: fc.integer({ min: 0, max: 50 }),
    accuracy_m: fc.constantFrom(3, 5, 15, 80, null),
  }),
  { minLength: 5, maxLength: 60, size: 'max' },
);

/** Each starts near what was acknowledged: before it for a repeat, after it for an early batch. */
const batches = fc.array(
  fc.record({ offset: fc.integer({ min: -8, max: 3 }), size: fc.integer({ min: 1, max: 20 }) }),
  { maxLength: 10 },
);

describe.each(ENGINES)('the meter on %s', (engine) => {
  const world = useWorld(engine);

  test('any batching of a log gives the fare that the phone showed', async () => {
    await world.server.operate('tariff set', { minimumFare: '0' });
    const skews = fc.integer({ min: -HOUR_MS, max: HOUR_MS });
    const property = fc.asyncProperty(steps, batches, skews, async (drive, sends, skew) => {
      const { driver, ride } = await rideUntil(world, 'driver_arrived');
      const phoneNow = () => world.clock.now() + skew;
      const log: MeterEntry[] = [{ seq: 1, type: 'play', at: phoneNow() }];
      let metres = 0;
      for (const { type, ms, speed, accuracy_m } of drive) {
        world.clock.advance(ms);
        metres += (speed * ms) / 1000;
        log.push({ seq: log.length + 1, type, at: phoneNow(), ...north(metres), accuracy_m });
      }
      log.push({ seq: log.length + 1, type: 'end', at: phoneNow() });
      const reading = readMeter(applyEntries(NEW_METER, log));
      const fare = calculateFare(ride.tariff, { ...reading, stops: ride.stops });

      const send = (entries: MeterEntry[]) => sendMeter(driver, ride.id, phoneNow(), entries);
      let acked = 0;
      for (const { offset, size } of sends) {
        world.clock.advance(7000);
        const from = Math.max(0, acked + offset);
        const batch = log.slice(from, from + size);
        const [receipt] = await Promise.all([send(batch), send(batch)]);
        if (from <= acked) acked = Math.max(acked, from + batch.length);
        expect(receipt.acked_seq).toBe(acked);
      }
      expect((await send(log.slice(acked))).ride).toMatchObject({
        metered_seconds: reading.seconds,
        metered_distance_m: reading.distance_m,
        final_fare: fare.total,
        fare,
      });
    });
    await fc.assert(property, { seed: 2, numRuns: 25 });
  });

  test('a phone clock set forward is held to the time that really passed', async () => {
    const { driver, ride } = await rideUntil(world, 'in_progress');
    world.clock.advance(60_000);
    const at = world.clock.now() + 5 * HOUR_MS;
    const receipt = await sendMeter(driver, ride.id, at, [{ seq: 2, type: 'end', at }]);
    expect(receipt.ride.metered_seconds).toBe(65);
  });

  test('a phone clock set forward does not turn a wild fix into travel', async () => {
    const distanceAfter = async (reallyPassedMs: number) => {
      const { driver, ride } = await rideUntil(world, 'in_progress');
      const [start, at] = [world.clock.now(), world.clock.now() + HOUR_MS];
      world.clock.advance(reallyPassedMs);
      const receipt = await sendMeter(driver, ride.id, at, [
        { seq: 2, type: 'fix', at: start, ...north(0) },
        { seq: 3, type: 'fix', at: start + 30_000, ...north(400) },
        { seq: 4, type: 'end', at, ...north(90_000) },
      ]);
      return receipt.ride.metered_distance_m;
    };
    expect(await distanceAfter(60_000)).toBe(400);
    expect(await distanceAfter(HOUR_MS)).toBe(90_000);
  });

  test('it cannot start before the driver has arrived', async () => {
    const { driver, path } = await rideUntil(world, 'accepted');
    const at = world.clock.now();
    const batch = { sent_at: at, entries: [{ seq: 1, type: 'play', at }] };
    expect(await driver.outcome('POST', `${path}/meter`, batch)).toBe('409 wrong_state');
    expect((await driver.get(path)).meter_seq).toBe(0);
  });

  test('entries after the end, and a new tariff, leave the fare alone', async () => {
    const { driver, ride } = await rideUntil(world, 'in_progress');
    await world.server.operate('tariff set', { perMinute: '99' });
    world.clock.advance(HOUR_MS);
    const at = world.clock.now();
    const receipt = await sendMeter(driver, ride.id, at, [
      { seq: 2, type: 'end', at: at - 50 * 60_000 },
      { seq: 3, type: 'play', at: at - 60_000 },
      { seq: 4, type: 'end', at },
    ]);
    expect(receipt).toMatchObject({ acked_seq: 4, ride: { final_fare: '120.00' } });
  });
});
