import { describe, expect, test } from 'vitest';
import type { Client } from './support/client.js';
import { ENGINES } from './support/engines.js';
import {
  acceptOffer,
  current,
  goOffline,
  goOnline,
  north,
  offerOf,
  ORIGIN,
  requestRide,
  rideUntil,
  TRIP,
} from './support/rides.js';
import { useWorld } from './support/world.js';

describe.each(ENGINES)('dispatch on %s', (engine) => {
  const world = useWorld(engine);

  async function driverAt(metres: number) {
    const driver = await world.driver();
    await goOnline(driver, north(metres));
    return driver;
  }
  const newRide = async (changes = {}) => requestRide(await world.passenger(), changes);
  const statusOf = async (user: Client) => (await current(user)).ride?.status;
  const UNAVAILABLE = { ok: false, code: 'offer_unavailable' };

  test('reaches 10 km and no further', async () => {
    await driverAt(10_010);
    expect((await newRide()).status).toBe('no_driver');
    const driver = await driverAt(9990);
    const ride = await newRide();
    expect((await offerOf(driver))?.ride_id).toBe(ride.id);
  });

  test('finds a driver across the 180th meridian', async () => {
    const driver = await world.driver();
    await goOnline(driver, { lat: -16.8, lng: 179.999 });
    const origin = { ...ORIGIN, lat: -16.8, lng: -179.999 };
    await newRide({ origin, stops: [{ ...origin, lat: -16.81 }] });
    expect((await offerOf(driver))?.pickup_distance_m).toBe(213);
  });

  test('passes over drivers who are silent for 60 s, offline, busy or without a vehicle', async () => {
    await driverAt(10);
    world.clock.advance(60_001);
    await goOnline((await rideUntil(world, 'accepted')).driver, north(20));
    await goOffline(await driverAt(30));
    const { id } = await driverAt(40);
    await world.sql('update vehicles set active = false where driver_id = $1', [id]);
    const eligible = await driverAt(5000);

    const ride = await newRide();
    expect((await offerOf(eligible))?.ride_id).toBe(ride.id);
  });

  test('asks the five nearest in order, then gives up', async () => {
    const drivers = await Promise.all([100, 590, 610, 2400, 2600, 9000].map(driverAt));
    const passenger = await world.passenger();
    await requestRide(passenger);
    for (const driver of drivers.slice(0, 5)) {
      const offer_id = (await offerOf(driver))?.id;
      expect(await driver.emit('offer.reject', { offer_id })).toEqual({ ok: true });
    }
    expect(await statusOf(passenger)).toBe('no_driver');
    expect(await offerOf(drivers[5]!)).toBeNull();
  });

  test('moves on when a driver goes offline with the offer open', async () => {
    const [first, second] = [await driverAt(100), await driverAt(200)];
    const ride = await newRide();
    await goOffline(first);
    expect((await offerOf(second))?.ride_id).toBe(ride.id);
  });

  test('waits for a driver who is holding another offer', async () => {
    const driver = await driverAt(100);
    await newRide();
    const waiting = await newRide();
    expect(waiting.status).toBe('searching');
    await driver.emit('offer.reject', { offer_id: (await offerOf(driver))?.id });
    await world.skip(0);
    expect((await offerOf(driver))?.ride_id).toBe(waiting.id);
  });

  test('an accept after expiry loses, even before the expiry was acted on', async () => {
    const [late, next] = [await driverAt(100), await driverAt(200)];
    await newRide();
    const offer_id = (await offerOf(late))?.id;
    world.clock.advance(20_000);
    expect(await late.emit('offer.accept', { offer_id })).toMatchObject(UNAVAILABLE);
    await world.skip(0);
    expect(await late.emit('offer.accept', { offer_id })).toMatchObject(UNAVAILABLE);
    expect((await acceptOffer(next)).driver_id).toBe(next.id);
  });

  test('an accept after cancellation loses', async () => {
    const { passenger, driver, path } = await rideUntil(world, 'searching');
    const offer_id = (await offerOf(driver))?.id;
    await passenger.post(`${path}/cancel`);
    expect(await driver.waitFor('offer.expired')).toEqual({ offer_id });
    expect(await driver.emit('offer.accept', { offer_id })).toMatchObject(UNAVAILABLE);
    expect(await statusOf(passenger)).toBe('cancelled');
  });

  test('a repeated request or accept changes nothing', async () => {
    const { passenger, driver, ride } = await rideUntil(world, 'searching');
    expect(await requestRide(passenger, { id: ride.id })).toEqual(ride);
    const offer_id = (await offerOf(driver))?.id;
    const first = await driver.emit('offer.accept', { offer_id });
    expect(first.ok).toBe(true);
    expect(await driver.emit('offer.accept', { offer_id })).toEqual(first);
    expect(await passenger.get('/me/messages')).toHaveLength(1);
  });

  test('a passenger has one ride at a time', async () => {
    const { passenger } = await rideUntil(world, 'accepted');
    const another = { id: crypto.randomUUID(), channel: 'web', ...TRIP };
    expect(await passenger.outcome('POST', '/rides', another)).toBe('409 ride_unfinished');
  });

  test.each(['accepted', 'driver_arrived'] as const)(
    'cancelling when %s tells the driver and frees them',
    async (stage) => {
      const { passenger, driver, path } = await rideUntil(world, stage);
      await goOnline(driver);
      await passenger.post(`${path}/cancel`, { reason: 'Plans changed' });
      await driver.waitFor('message', ({ type }) => type === 'ride.cancelled');
      const next = await newRide();
      expect((await offerOf(driver))?.ride_id).toBe(next.id);
    },
  );

  test('a trip under way cannot be cancelled', async () => {
    const { passenger, driver, path } = await rideUntil(world, 'in_progress');
    for (const user of [passenger, driver]) {
      expect(await user.outcome('POST', `${path}/cancel`, {})).toBe('409 wrong_state');
    }
  });
});
