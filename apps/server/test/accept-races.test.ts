import { setImmediate as tick } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import type { Client } from './support/client.js';
import { ENGINES } from './support/engines.js';
import { goOnline, north, offerOf, requestRide } from './support/rides.js';
import { useWorld } from './support/world.js';

// A ride and a driver each have one open offer at most, so two accepts can only meet at an expiry.
describe.each(ENGINES)('racing accepts on %s', { timeout: 400_000 }, (engine) => {
  const world = useWorld(engine);
  // The embedded engine has one connection, and so far fewer interleavings.
  const ROUNDS = engine === 'postgres' ? 200 : 10;

  const accept = async (driver: Client, offer_id: string) => {
    const reply = await driver.emit('offer.accept', { offer_id });
    if (!reply.ok) expect(reply.code).toBe('offer_unavailable');
    return reply.ok ? [{ id: reply.ride.id, driver_id: driver.id }] : [];
  };

  /** The held offer expires while its accept is on the way, and `next` takes what comes of that. */
  async function race(round: number, holder: Client, next: Client) {
    const held = (await offerOf(holder))!;
    const expireAndAccept = async () => {
      for (let turns = (round % 20) ** 2; turns > 0; turns--) await tick();
      await world.skip(20_000);
      await world.skip(0);
      const offer = await offerOf(next);
      return offer ? accept(next, offer.id) : [];
    };
    const winners = (await Promise.all([accept(holder, held.id), expireAndAccept()])).flat();
    expect(winners).toHaveLength(1);
    const stored = await world.sql('select id, driver_id from rides where driver_id = any($1)', [
      [holder.id, next.id],
    ]);
    expect(stored).toEqual(winners);
    await world.clearStreets();
  }

  test(`two drivers racing for one ride give one winner, ${ROUNDS} times`, async () => {
    for (let round = 0; round < ROUNDS; round++) {
      const [passenger, first, second] = await Promise.all([
        world.passenger(),
        world.driver(),
        world.driver(),
      ]);
      await Promise.all([goOnline(first, north(100)), goOnline(second, north(200))]);
      await requestRide(passenger);
      await race(round, first, second);
    }
  });

  test(`one driver racing for two rides wins one, ${ROUNDS} times`, async () => {
    for (let round = 0; round < ROUNDS; round++) {
      const [driver, ...passengers] = await Promise.all([
        world.driver(),
        world.passenger(),
        world.passenger(),
      ]);
      await goOnline(driver);
      await Promise.all(passengers.map((passenger) => requestRide(passenger)));
      await race(round, driver, driver);
    }
  });
});
